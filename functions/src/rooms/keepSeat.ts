import { SEAT_LEASE_MS } from '@farline/common/api/limits';

import type { Handler } from '../core/handlers';
import { stopRinging } from '../ringing/finishFreeCall';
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

  const ring = await changeSeating(deps, holder.slug, (draft) => {
    const seat = findSeat(draft.seats, holder.seatId);
    if (!seat || seat.held) return null;

    if (holdSeat) {
      seat.held = true;
      tellEveryone(draft, { type: 'departed', seatId: holder.seatId, why: 'left' });
    } else {
      vacate(draft, seat, 'left');
    }

    return seat.ring;
  });

  // A held seat waits for its page to come back, but the owner's phone must not.
  if (ring) await stopRinging(deps, ring.userId, ring.callId, 'cancelled');

  return null;
};
