import type { RoomDescription, RoomSignal } from '../../api/seats';
import { createPeerLink, type PeerLink } from './peerLink';
import type { RoomServices } from './seatedCall';

/** A little under the life of the relay credentials that come with a description. */
const FRESH_MS = 4 * 60 * 1000;

/** All that can be made ready before Join without contacting anyone in the room. */
export interface Entrance {
  room: RoomDescription;
  /** Null for a locked or full room, whose description has no relay to gather from. */
  link: PeerLink | null;
  isFresh(): boolean;
  /** Hands over the mailbox, starting with any signal that outran the reply to Join. */
  enter(seat: { iceServers(): RoomDescription['iceServers']; deliver: Deliver }): void;
  close(): void;
}

type Deliver = (signal: RoomSignal) => void;

export function prepareEntrance(services: RoomServices, room: RoomDescription): Entrance {
  const preparedAt = Date.now();
  const early: RoomSignal[] = [];

  let deliver: Deliver = (signal) => early.push(signal);
  let iceServers = () => room.iceServers;

  const stopListening = services.mailboxes.watch(room.mailboxId, (signal) => deliver(signal));
  const link =
    room.state === 'open' ? createPeerLink(services.platform, 'offerer', () => iceServers()) : null;

  return {
    room,
    link,
    isFresh: () => Date.now() - preparedAt < FRESH_MS,

    enter(seat) {
      ({ deliver, iceServers } = seat);
      early.splice(0).forEach(deliver);
    },

    close() {
      stopListening();
      link?.close();
    },
  };
}
