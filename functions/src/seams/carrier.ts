import type { IncomingHttpHeaders } from 'node:http';
import type { Readable } from 'node:stream';

export type CarrierEndReason =
  'hung-up' | 'busy' | 'no-answer' | 'failed' | 'time-limit' | 'media-lost';

/** Events arrive at least once and in any order. `at` is when it happened at the carrier. */
export type CarrierEvent = { at: number } & (
  | { type: 'ringing'; callId: string }
  | { type: 'answered'; callId: string }
  | { type: 'ended'; callId: string; answeredAt: number | null; reason: CarrierEndReason }
  /** The adapter names the call with a lower-case UUID. `from` is null when withheld. */
  | { type: 'incoming'; callId: string; from: string | null; to: string }
  | {
      type: 'voicemail';
      callId: string;
      from: string | null;
      to: string;
      recordingId: string;
      durationMs: number;
    }
  | { type: 'text'; textId: string; from: string; to: string; body: string }
);

export interface OutgoingCall {
  callId: string;
  to: string;
  /** Null withholds the caller ID. */
  from: string | null;
  /** The device's WebRTC offer, with its ICE candidates inside. */
  offer: string;
  /** The carrier ends the call this long after answer, even if Farline is down. */
  limitSeconds: number;
}

/** The carrier's own account of a finished call, which is what gets billed. */
export interface CallOutcome {
  answeredAt: number | null;
  endedAt: number;
  reason: CarrierEndReason;
}

export interface Recording {
  /** WAV, MP3 or AAC, which both phones play. */
  contentType: string;
  size: number;
  /** Both ends are inclusive byte offsets, as in a Range header. */
  read(start: number, end: number): Promise<Readable>;
}

/** The phone network. Every command is safe to repeat. */
export interface Carrier {
  /** False until an operator hands in an adapter. */
  readonly available: boolean;

  placeCall(call: OutgoingCall): Promise<{ answer: string }>;
  /** Refuses with `call-ended` when the caller has gone. */
  answerCall(
    callId: string,
    offer: string,
    limitSeconds: number
  ): Promise<{ answer: string; answeredAt: number }>;
  /** Moves a live call's audio to a new connection from the device. */
  reconnect(callId: string, offer: string): Promise<{ answer: string }>;
  setLimit(callId: string, limitSeconds: number): Promise<void>;
  /** Plays each sequence number once. */
  sendDigits(callId: string, sequence: number, digits: string): Promise<void>;
  /** Ends the call if it is still live. Null for a call that the carrier never had. */
  hangUp(callId: string): Promise<CallOutcome | null>;
  rejectAsBusy(callId: string): Promise<void>;
  sendToVoicemail(callId: string, maxSeconds: number): Promise<void>;

  searchNumbers(areaCode: string): Promise<string[]>;
  /** False when the number has gone. True again for a repeat with the same rental id. */
  takeNumber(e164: string, rentalId: string): Promise<boolean>;
  /** Does nothing unless this rental still holds the number. */
  releaseNumber(e164: string, rentalId: string): Promise<void>;

  openRecording(recordingId: string): Promise<Recording | null>;
  deleteRecording(recordingId: string): Promise<void>;

  /** Null unless the request bears the carrier's signature. */
  verifyEvent(body: Buffer, headers: IncomingHttpHeaders): CarrierEvent | null;
}
