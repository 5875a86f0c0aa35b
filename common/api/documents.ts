// The documents that clients read. Times are milliseconds since 1970, and money is US cents.

export type MediaKind = 'voice' | 'video';

export interface User {
  id: string;
  email: string;
  authProvider: 'password' | 'google';
  createdAt: number;
  deletedAt: number | null;
}

export interface Settings {
  userId: string;
  displayName: string;
  dialTones: boolean;
  haptics: boolean;
  speakerDefault: boolean;
  openKeypad: boolean;
  browserAnswer: boolean;
}

export const DEFAULT_TOGGLES = {
  dialTones: true,
  haptics: true,
  speakerDefault: false,
  openKeypad: false,
  browserAnswer: false,
};

export interface Balance {
  cents: number;
}

export interface LedgerEntry {
  id: string;
  userId: string;
  amountCents: number;
  kind: 'signup_grant' | 'topup' | 'outbound_call' | 'overage';
  refId: string | null;
  createdAt: number;
}

export interface Room {
  /** The same as the slug. */
  id: string;
  ownerId: string;
  kind: MediaKind;
  slug: string;
  createdAt: number;
  lastActiveAt: number;
  guestsMayRing: boolean;
  /** The two users of a call by email. Null for a room that anyone with the link may join. */
  privateTo: string[] | null;
}

export type CallStatus =
  'ringing' | 'answered' | 'missed' | 'unanswered' | 'failed' | 'blocked' | 'ended';

export type EndReason =
  | 'hung-up'
  | 'declined'
  | 'cancelled'
  | 'busy'
  | 'no-answer'
  | 'out-of-credit'
  | 'connection-lost'
  | 'failed';

export interface CallRecord {
  /** A lower-case UUID, shared by both parties' records, the push and the system's call screen. */
  id: string;
  userId: string;
  type: 'app' | 'room' | 'pstn_out' | 'pstn_in';
  direction: 'in' | 'out';
  /** An email, a slug or an E.164 number. Empty when withheld, or erased with its account. */
  peer: string;
  /** The display name of the other user, of the guest who rang, or of the room's owner. */
  peerName: string | null;
  peerUserId: string | null;
  peerEmailVerified: boolean | null;
  kind: MediaKind;
  /** The room that carries a free call. */
  roomSlug: string | null;
  status: CallStatus;
  endReason: EndReason | null;
  startedAt: number;
  /** When the far end confirmed that it rings. */
  ringingAt: number | null;
  answeredAt: number | null;
  /** The device that took an incoming call. */
  answeredBy: string | null;
  endedAt: number | null;
  /** When the server will end the ringing or, once a paid call is answered, the call. */
  deadlineAt: number | null;
  lowCredit: boolean;
  centsPerMinute: number;
  /** The part of an incoming call that the number's allowance covered. */
  includedSeconds: number;
  /** The seconds that are charged, before they are rounded up to minutes. */
  billedSeconds: number;
  costCents: number;
  seen: boolean;
}

export interface Contact {
  id: string;
  userId: string;
  name: string;
  phoneE164: string | null;
  /** An extension or menu path that is sent after answer. Empty if there is none. */
  postDial: string;
  roomSlug: string | null;
  favourite: boolean;
}

/** Blocks either a phone number or a Farline user. */
export interface BlockEntry {
  id: string;
  userId: string;
  phoneE164: string | null;
  blockedUserId: string | null;
  /** The user's email or display name, for the list. */
  blockedName: string | null;
  createdAt: number;
}

export type Plan = 'monthly' | 'yearly';

export interface PhoneNumber {
  id: string;
  userId: string;
  e164: string;
  areaCode: string;
  plan: Plan;
  status: 'active' | 'grace' | 'expired' | 'released';
  /** The start of the first period. Allowance months are counted from it. */
  periodStart: number;
  periodEnd: number;
  includedUsedSeconds: number;
  allowanceResetsAt: number;
  graceEndsAt: number | null;
}

export interface Voicemail {
  /** The id of the call that left it. */
  id: string;
  numberId: string;
  /** Empty when the caller withheld their number. */
  fromE164: string;
  durationSec: number;
  /** The carrier's reference. Clients play the address that `voicemailAddress` returns. */
  audioUrl: string;
  receivedAt: number;
  listened: boolean;
}

export interface InboundText {
  id: string;
  numberId: string;
  threadId: string;
  /** An E.164 number, or a short code or sender's name as it came. */
  fromE164: string;
  body: string;
  receivedAt: number;
  read: boolean;
}

/** One sender's texts in short, so that the Messages tab reads one document a row. */
export interface TextThread {
  id: string;
  numberId: string;
  fromE164: string;
  lastBody: string;
  receivedAt: number;
  unreadCount: number;
}

export interface DeviceToken {
  userId: string;
  platform: string;
  /** Empty on a platform without VoIP pushes. */
  voipToken: string;
  pushToken: string;
}
