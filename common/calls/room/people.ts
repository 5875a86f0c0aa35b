import type { LocalMediaState } from '../localMedia';
import { presenceOf } from './outgoing';
import type { Peer, RoomState } from './roomState';

export type Participant = Pick<Peer, 'seatId' | 'name' | 'role' | 'muted' | 'video'> & {
  isSelf?: boolean;
};

export function everyoneIn({ self, peers }: RoomState, media: LocalMediaState): Participant[] {
  return self ? [{ ...self, ...presenceOf(media), isSelf: true }, ...peers] : [];
}

/** What the participant list says of a person, as keys in room.json. */
export function personNotes({ isSelf, role, muted, video }: Participant) {
  const notes = [
    isSelf && 'you',
    role !== 'user' && role,
    muted && 'muted',
    video === 'screen' && 'sharingScreen',
  ] as const;

  return notes.filter((note) => typeof note === 'string');
}
