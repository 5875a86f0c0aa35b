import type { CallOutcome } from '../../functions/src/seams/carrier';

/** Also what the caller hears. */
export type CallState = 'ringing' | 'talking' | 'voicemail' | 'busy' | 'ended';

export interface CallSummary {
  callId: string;
  /** As Farline sees it: `out` is placed by the app, and `in` goes to a rented number. */
  direction: 'in' | 'out';
  /** The caller ID. Null when it is withheld. */
  from: string | null;
  to: string;
  farEnd: 'test-number' | 'outside-phone' | 'script';
  state: CallState;
  /** The keypad digits that the far end has received. */
  digits: string;
  answeredAt: number | null;
  /** How long the talk, or the voicemail, may last. */
  limitSeconds: number | null;
  /** Null while the call is live. */
  outcome: CallOutcome | null;
}

export interface ScriptedCall {
  /** Null withholds the caller ID. */
  from: string | null;
  /** A rented number. Any other is refused with `not-found`. */
  to: string;
  /** If sent to voicemail, the caller leaves this much sound at once, and hangs up. */
  messageSeconds?: number;
}

export interface OutsideText {
  /** A number, a short code or a name. */
  from: string;
  to: string;
  body: string;
}
