import { z } from 'zod/v4';

import type { MediaKind } from './documents';
import { displayName, id, roomToken as token, sdp, slug } from './fields';

const candidate = z.object({
  candidate: z.string().max(500),
  sdpMid: z.string().max(32).nullable(),
  sdpMLineIndex: z.int().min(0).max(8).nullable(),
});

// Each offer starts a round, so that signals which overtake each other can still be sorted out.
const round = z.int().min(0);

const peerSignal = z.discriminatedUnion('type', [
  /** `firstRound` tells an ICE restart from a new connection. */
  z.object({ type: z.literal('offer'), round, sdp, firstRound: round }),
  z.object({ type: z.literal('answer'), round, sdp }),
  z.object({ type: z.literal('candidates'), round, candidates: z.array(candidate).max(50) }),
  z.object({ type: z.literal('restart'), round }),
]);

export type Candidate = z.infer<typeof candidate>;
export type PeerSignal = z.infer<typeof peerSignal>;

export const seatRequests = {
  describeRoom: z.object({ slug }),
  joinRoom: z.object({
    slug,
    /** Null for a signed-in user's own display name. */
    name: displayName.nullable(),
    mailboxId: id,
    /** For whoever has been seated longest. */
    offer: peerSignal.nullable(),
    /** Takes back the seat that this device held before a reload. */
    previousToken: token.nullable(),
    /** The ring that led here. Without one, a signed-in user gets a new call record. */
    callId: id.nullable(),
  }),
  renewSeat: z.object({ token }),
  /** A page that closes cannot tell whether it will reload, so it asks to hold the seat. */
  leaveRoom: z.object({ token, holdSeat: z.boolean() }),
  sendSignal: z.object({ token, to: id, signal: peerSignal }),
  removeFromRoom: z.object({ token, seatId: id }),
  lockRoom: z.object({ token, locked: z.boolean() }),
};

export interface IceServer {
  urls: string[];
  username?: string;
  credential?: string;
}

export interface RoomDescription {
  state: 'open' | 'locked' | 'full';
  kind: MediaKind;
  ownerName: string;
  guestsMayRing: boolean;
  iceServers: IceServer[];
  mailboxId: string;
}

export interface Person {
  seatId: string;
  name: string;
  role: 'owner' | 'user' | 'guest';
  /** Higher for a later seat. */
  order: number;
  renewedAt: number;
}

export interface Lease {
  token: string;
  iceServers: IceServer[];
  self: Person;
  /** Longest seated first. */
  others: Person[];
  locked: boolean;
}

export interface SeatReplies {
  describeRoom: RoomDescription;
  joinRoom: Lease;
  renewSeat: Lease;
  leaveRoom: null;
  sendSignal: null;
  removeFromRoom: null;
  lockRoom: null;
}

export type Departure = 'left' | 'removed' | 'displaced' | 'room-deleted';

/** What a mailbox delivers. */
export type RoomSignal =
  | { type: 'joined'; from: Person }
  | { type: 'peer'; from: Person; signal: PeerSignal }
  | { type: 'departed'; seatId: string; why: Departure }
  | { type: 'lock'; locked: boolean };
