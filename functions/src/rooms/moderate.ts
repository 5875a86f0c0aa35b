import { Refusal } from '@farline/common/api/errors';

import type { Deps } from '../core/deps';
import type { Handler } from '../core/handlers';
import { changeSeating, tellEveryone, vacate, type SeatingDraft } from './changeSeating';
import { admitSeatRequest } from './seatRequests';
import { findSeat, requireSeat } from './seats';

async function changeAsOwner(deps: Deps, token: string, change: (draft: SeatingDraft) => void) {
  const { slug, seatId } = await admitSeatRequest(deps, token);

  await changeSeating(deps, slug, (draft) => {
    if (requireSeat(draft.seats, seatId).person.role !== 'owner') throw new Refusal('not-allowed');

    change(draft);
  });

  return null;
}

function setLocked(draft: SeatingDraft, locked: boolean): void {
  draft.locked = locked;
  tellEveryone(draft, { type: 'lock', locked });
}

export const lockRoom: Handler<'lockRoom'> = (deps, { token, locked }) =>
  changeAsOwner(deps, token, (draft) => setLocked(draft, locked));

/** The room locks too, because the removed person still has the link. */
export const removeFromRoom: Handler<'removeFromRoom'> = (deps, { token, seatId }) =>
  changeAsOwner(deps, token, (draft) => {
    const seat = findSeat(draft.seats, seatId);

    if (seat) vacate(draft, seat, 'removed');
    setLocked(draft, true);
  });
