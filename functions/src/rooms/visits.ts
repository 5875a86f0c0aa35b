import { randomUUID } from 'node:crypto';

import type { Room } from '@farline/common/api/documents';
import { Refusal } from '@farline/common/api/errors';
import { isLive } from '@farline/common/calls/callStatus';
import type { Transaction } from 'firebase-admin/firestore';

import { displayNameOf } from '../accounts/displayName';
import { newCallRecord } from '../core/callRecord';
import { userData } from '../core/collections';
import type { Deps } from '../core/deps';
import type { Seat } from './seats';

/** Finds the record of the ring that brought the user here, or else writes one for the visit. */
export async function startVisit(
  deps: Deps,
  transaction: Transaction,
  userId: string,
  room: Room,
  ringId: string | null
): Promise<Seat['visit']> {
  const { calls } = userData(deps.db, userId);

  if (ringId) {
    const ring = (await transaction.get(calls.doc(ringId))).data();
    if (!ring || !isLive(ring) || ring.roomSlug !== room.slug) throw new Refusal('call-ended');

    return { userId, callId: ringId };
  }

  const now = deps.clock.now();
  const isOwner = room.ownerId === userId;
  const record = newCallRecord({
    id: randomUUID(),
    userId,
    type: 'room',
    direction: 'out',
    peer: room.slug,
    peerName: isOwner ? null : await displayNameOf(deps, room.ownerId),
    peerUserId: isOwner ? null : room.ownerId,
    kind: room.kind,
    roomSlug: room.slug,
    status: 'answered',
    startedAt: now,
    answeredAt: now,
  });

  transaction.create(calls.doc(record.id), record);

  return { userId, callId: record.id };
}
