import type { CallRecord, Room } from '@farline/common/api/documents';
import { Refusal } from '@farline/common/api/errors';
import { APP_RING_MS } from '@farline/common/api/limits';

import { newCallRecord } from '../core/callRecord';
import { roomsIn, userData } from '../core/collections';
import type { Deps } from '../core/deps';
import type { Handler } from '../core/handlers';
import { keyedUuid } from '../core/hashes';
import { requireLiveUser } from '../core/liveUser';
import { enforceRateLimit } from '../core/rateLimit';
import { newRoom } from '../rooms/newRoom';
import { isBlocked } from './blocklist';
import { changeFreeCall } from './changeFreeCall';
import { findParty, type Party } from './parties';
import { liveCallsOf, startRinging } from './startRinging';
import { answered, notAnswered } from './transitions';

// Counted before the look-up, so that nobody can test a list of addresses.
export const RINGS = { name: 'ringByEmail', most: 20, windowMs: 10 * 60 * 1000 };

interface Ring {
  room: Room;
  outgoing: CallRecord;
  incoming: CallRecord;
}

function newRing(id: string, room: Room, from: Party, to: Party): Ring {
  const shared = {
    id,
    type: 'app',
    kind: room.kind,
    roomSlug: room.slug,
    startedAt: room.createdAt,
    deadlineAt: room.createdAt + APP_RING_MS,
  } as const;

  return {
    room,
    outgoing: newCallRecord({ ...shared, ...to, userId: from.peerUserId, direction: 'out' }),
    incoming: newCallRecord({ ...shared, ...from, userId: to.peerUserId, direction: 'in' }),
  };
}

/** A blocked caller sees the same as for any busy person. */
function turnedAway(ring: Ring, blocked: boolean): Ring {
  const busy = notAnswered(ring.room.createdAt, 'busy');
  const incoming = busy(ring.incoming);

  return {
    room: ring.room,
    outgoing: busy(ring.outgoing),
    incoming: blocked ? { ...incoming, status: 'blocked', seen: true } : incoming,
  };
}

/** Writes the ring, unless the caller already has this call or is being rung by the callee. */
function saveRing(deps: Deps, ring: Ring, blocked: boolean) {
  const refOf = (call: CallRecord) => userData(deps.db, call.userId).calls.doc(call.id);

  return deps.db.runTransaction(async (transaction): Promise<Ring | { existing: CallRecord }> => {
    const [repeated, callerLive, calleeLive] = await Promise.all([
      transaction.get(refOf(ring.outgoing)),
      transaction.get(liveCallsOf(deps, ring.outgoing.userId)),
      transaction.get(liveCallsOf(deps, ring.incoming.userId)),
    ]);

    const crossing = callerLive.docs
      .map((call) => call.data())
      .filter((call) => call.direction === 'in' && call.status === 'ringing')
      .find((call) => call.peerUserId === ring.incoming.userId);

    const existing = repeated.data() ?? crossing;
    if (existing) return { existing };

    const rings = !blocked && calleeLive.empty;
    const saved = rings ? ring : turnedAway(ring, blocked);

    if (rings) transaction.create(roomsIn(deps.db).doc(ring.room.slug), ring.room);
    transaction.create(refOf(saved.outgoing), saved.outgoing);
    transaction.create(refOf(saved.incoming), saved.incoming);

    return saved;
  });
}

/** Two people who ring each other both want the call, so the second ring answers the first. */
async function joinExisting(deps: Deps, existing: CallRecord): Promise<CallRecord> {
  const changed = await changeFreeCall(deps, existing.userId, existing.id, (call) =>
    call.direction === 'in' && call.status === 'ringing' ? answered(deps.clock.now(), null) : null
  );

  return changed ?? existing;
}

export const ringByEmail: Handler<'ringByEmail'> = async (deps, request, caller) => {
  const user = await requireLiveUser(deps, caller);
  await enforceRateLimit(deps, RINGS, { userId: user.id });

  const [from, to] = await Promise.all([
    findParty(deps, { uid: user.id }),
    findParty(deps, { email: request.email }),
  ]);
  if (to.peerUserId === user.id) throw new Refusal('cannot-ring-self');

  const blocked = await isBlocked(deps.db, to.peerUserId, 'blockedUserId', user.id);

  const callId = keyedUuid(deps.settings().signingKey, 'ring', user.id, request.requestId);
  const room = {
    ...newRoom(user.id, request.kind, deps.clock.now()),
    privateTo: [user.id, to.peerUserId],
  };

  const saved = await saveRing(deps, newRing(callId, room, from, to), blocked);
  if ('existing' in saved) return joinExisting(deps, saved.existing);

  await startRinging(deps, saved.incoming);

  return saved.outgoing;
};
