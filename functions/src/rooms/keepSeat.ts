import { SEAT_LEASE_MS } from '@farline/common/api/limits';

import type { Handler } from '../core/handlers';
import { changeSeating, tellEveryone, vacate } from './changeSeating';
import { leaseFor, readRoomToken } from './leases';
import { freshExpiry, mailboxAt } from './mailboxes';
import { admitSeatRequest } from './seatRequests';
import { findSeat, requireSeat } from './seats';

export const renewSeat: Handler<'renewSeat'> = async (deps, { token }) => {
  const { slug, seatId } = await admitSeatRequest(deps, token);

  return changeSeating(deps, slug, (draft, transaction) => {
    const seat = requireSeat(draft.seats, seatId);

    seat.person.renewedAt = deps.clock.now();
    seat.lapsesAt = seat.person.renewedAt + SEAT_LEASE_MS;
    transaction.update(mailboxAt(deps, seat.mailboxId), freshExpiry(deps));

    return leaseFor(deps, slug, draft, seat);
  });
};

export const leaveRoom: Handler<'leaveRoom'> = async (deps, { token, holdSeat }) => {
  const holder = readRoomToken(deps, token);
  if (!holder) return null;

  await changeSeating(deps, holder.slug, (draft) => {
    const seat = findSeat(draft.seats, holder.seatId);
    if (!seat || seat.held) return;

    if (holdSeat) {
      seat.held = true;
      tellEveryone(draft, { type: 'departed', seatId: holder.seatId, why: 'left' });
    } else {
      vacate(draft, seat, 'left');
    }
  });

  return null;
};
