import type { ErrorCode } from '../../api/errors';
import type { Departure, Person, RoomDescription } from '../../api/seats';
import type { Track } from '../webRtc';
import type { Health } from './linkHealth';
import type { Presence } from './peerMessages';

export interface Peer extends Pick<Person, 'seatId' | 'name' | 'role'>, Health {
  muted: boolean;
  /** Unknown until their first message, which may come after their first picture. */
  video: Presence['video'] | 'unknown';
  audioTrack: Track | null;
  videoTrack: Track | null;
}

export interface ChatLine {
  id: string;
  authorId: string;
  authorName: string;
  text: string;
  sentAt: number;
}

export interface Announcement {
  type: 'joined' | 'left';
  name: string;
}

export type RoomEnding = Departure | 'connection-lost';

export interface RoomState {
  phase: 'opening' | 'ready' | 'joining' | 'joined' | 'ended';
  room: RoomDescription | null;
  /** Why the last thing that was tried did not work. */
  error: ErrorCode | null;
  ending: RoomEnding | null;

  self: Person | null;
  peers: Peer[];
  /** When somebody else was first connected, by this device's clock. */
  talkingSince: number | null;
  locked: boolean;
  reconnecting: boolean;
  announcement: Announcement | null;
  ownerRing: 'idle' | 'ringing' | 'unanswered';

  chat: ChatLine[];
  unreadChat: number;
}

export const INITIAL_ROOM_STATE: RoomState = {
  phase: 'opening',
  room: null,
  error: null,
  ending: null,
  self: null,
  peers: [],
  talkingSince: null,
  locked: false,
  reconnecting: false,
  announcement: null,
  ownerRing: 'idle',
  chat: [],
  unreadChat: 0,
};
