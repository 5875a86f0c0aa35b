import { roomsIn } from '../core/collections';
import type { Deps } from '../core/deps';
import { settleAll } from '../core/settleAll';
import { changeSeating, vacate } from './changeSeating';
import { senderTag } from './mailboxes';
import { seatingsIn } from './seats';

/** Kills the link, and ends the call for everyone in the room. */
export async function closeRoom(deps: Deps, slug: string): Promise<void> {
  await changeSeating(deps, slug, (draft, transaction) => {
    for (const seat of draft.seats) vacate(draft, seat, 'room-deleted');

    transaction.delete(roomsIn(deps.db).doc(slug));
  });
}

/** Closes a deleted user's rooms, unseats them from other rooms, and erases their signals. */
export async function removeFromAllRooms(deps: Deps, userId: string): Promise<void> {
  const owned = await roomsIn(deps.db).where('ownerId', '==', userId).get();
  await settleAll(owned.docs, (room) => closeRoom(deps, room.id));

  const visited = await seatingsIn(deps).where('userIds', 'array-contains', userId).get();
  await settleAll(visited.docs, (seating) =>
    changeSeating(deps, seating.id, (draft) => {
      for (const seat of draft.seats) {
        if (seat.visit?.userId === userId) vacate(draft, seat, 'left');
      }
    })
  );

  const signals = deps.db.collectionGroup('signals').where('sender', '==', senderTag(deps, userId));
  await settleAll((await signals.get()).docs, (signal) => signal.ref.delete());
}
