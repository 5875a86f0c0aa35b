import type { Room } from '@farline/common/api/documents';
import { Refusal } from '@farline/common/api/errors';

import { roomsIn } from '../core/collections';
import type { Deps } from '../core/deps';
import type { Caller } from '../core/handlers';

/** To everyone but its two users, a private room looks like one that does not exist. */
export async function findRoom({ db }: Deps, slug: string, caller: Caller): Promise<Room> {
  const room = (await roomsIn(db).doc(slug).get()).data();
  const admitted = room?.privateTo?.some((userId) => userId === caller.identity?.userId) ?? true;

  if (!room || !admitted) throw new Refusal('room-not-found');

  return room;
}
