import { randomUUID } from 'node:crypto';

import { Refusal } from '@farline/common/api/errors';
import { APP_RING_MS } from '@farline/common/api/limits';

import { newCallRecord } from '../core/callRecord';
import { userData } from '../core/collections';
import type { Handler } from '../core/handlers';
import { enforceRateLimit } from '../core/rateLimit';
import { changeSeating } from '../rooms/changeSeating';
import { findRoom } from '../rooms/findRoom';
import { admitSeatRequest } from '../rooms/seatRequests';
import { readSeating, requireSeat } from '../rooms/seats';
import { isBlocked } from './blocklist';
import { liveCallsOf, startRinging } from './startRinging';
import { notAnswered } from './transitions';

// Counted for the room, because a guest can take a new seat at will.
export const GUEST_RINGS = { name: 'ringOwner', most: 5, windowMs: 10 * 60 * 1000 };

export const ringOwner: Handler<'ringOwner'> = async (deps, { token }, caller) => {
  const { slug, seatId } = await admitSeatRequest(deps, token);
  const { ownerId, kind, guestsMayRing } = await findRoom(deps, slug, caller);

  const { identity } = caller;
  const blocked = identity && (await isBlocked(deps.db, ownerId, 'blockedUserId', identity.userId));
  if (!guestsMayRing || blocked) throw new Refusal('ringing-off');

  await enforceRateLimit(deps, GUEST_RINGS, { subject: slug });

  const incoming = await changeSeating(deps, slug, async (draft, transaction) => {
    const seat = requireSeat(draft.seats, seatId);
    const live = await transaction.get(liveCallsOf(deps, ownerId));

    const repeated = live.docs.find((call) => call.id === seat.ring?.callId);
    if (repeated) return repeated.data();

    const ownerIsFree = live.empty;
    const now = deps.clock.now();

    const ringing = newCallRecord({
      id: randomUUID(),
      userId: ownerId,
      type: 'room',
      direction: 'in',
      peer: slug,
      peerName: seat.person.name,
      peerUserId: seat.visit?.userId ?? null,
      kind,
      roomSlug: slug,
      startedAt: now,
      deadlineAt: now + APP_RING_MS,
    });
    const record = ownerIsFree ? ringing : notAnswered(now, 'busy')(ringing);

    transaction.create(userData(deps.db, ownerId).calls.doc(record.id), record);
    if (ownerIsFree) seat.ring = { userId: ownerId, callId: record.id };

    return record;
  });

  await startRinging(deps, incoming);

  return { status: incoming.status };
};

export const checkOwnerRing: Handler<'checkOwnerRing'> = async (deps, { token }) => {
  const { slug, seatId } = await admitSeatRequest(deps, token);
  const { ring } = requireSeat((await readSeating(deps, slug)).seats, seatId);

  const record = ring && (await userData(deps.db, ring.userId).calls.doc(ring.callId).get()).data();
  if (!record) throw new Refusal('not-found');

  return { status: record.status };
};
