import { Refusal } from '@farline/common/api/errors';

import { roomsIn } from '../core/collections';
import type { Deps } from '../core/deps';
import type { Caller, Handler } from '../core/handlers';
import { requireLiveUser } from '../core/liveUser';
import { enforceRateLimit } from '../core/rateLimit';
import { closeRoom } from './closeRoom';
import { findRoom } from './findRoom';
import { newRoom } from './newRoom';

export const NEW_ROOMS = { name: 'createRoom', most: 60, windowMs: 60 * 60 * 1000 };

async function requireOwnRoom(deps: Deps, slug: string, caller: Caller): Promise<void> {
  const user = await requireLiveUser(deps, caller);
  const room = await findRoom(deps, slug, caller);

  if (room.ownerId !== user.id) throw new Refusal('not-allowed');
}

export const createRoom: Handler<'createRoom'> = async (deps, request, caller) => {
  const { requestId, kind, guestsMayRing } = request;
  const user = await requireLiveUser(deps, caller);
  await enforceRateLimit(deps, NEW_ROOMS, { userId: user.id });

  const rooms = roomsIn(deps.db);
  const sameRequest = rooms.where('ownerId', '==', user.id).where('requestId', '==', requestId);
  const repeated = (await sameRequest.limit(1).get()).docs[0];
  if (repeated) return repeated.data();

  const room = { ...newRoom(user.id, kind, deps.clock.now()), guestsMayRing, requestId };
  await rooms.doc(room.slug).create(room);

  return room;
};

export const updateRoom: Handler<'updateRoom'> = async (deps, { slug, guestsMayRing }, caller) => {
  await requireOwnRoom(deps, slug, caller);
  await roomsIn(deps.db).doc(slug).update({ guestsMayRing });

  return null;
};

export const deleteRoom: Handler<'deleteRoom'> = async (deps, { slug }, caller) => {
  await requireOwnRoom(deps, slug, caller);
  await closeRoom(deps, slug);

  return null;
};
