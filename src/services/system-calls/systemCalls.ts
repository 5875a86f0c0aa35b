import type { MediaKind } from '@farline/common/api/documents';

/** Texts are already translated. */
export interface IncomingSystemCall {
  callId: string;
  caller: string;
  kind: MediaKind;
  ringForMs: number;
  texts: { channel: string; body: string; answer: string; decline: string };
}

export interface OngoingSystemCall {
  callId: string;
  title: string;
  /** What is being captured now. Android refuses a service type that is not granted. */
  microphone: boolean;
  camera: boolean;
  muted: boolean;
  texts: { channel: string; body: string; hangUp: string };
}

export type SystemCallAction = { callId: string } & (
  | { type: 'answer' }
  /** Decline while it rings, and hang up after. */
  | { type: 'end' }
  | { type: 'mute'; muted: boolean }
  /** Another call, such as a cellular one, took the audio or gave it back. */
  | { type: 'hold'; held: boolean }
);

export type SystemCallHandler = (action: SystemCallAction) => Promise<void>;

/** The system's own call interface: a full-screen notification on Android, CallKit on iOS. */
export interface SystemCalls {
  /** True where the system draws the ringing screen itself, so the app must not. */
  readonly drawsRingingScreen: boolean;

  /**
   * Called once at start-up, before any screen. Actions taken before then are delivered too, once
   * each, and the app stays awake until the handler's promise settles.
   */
  listen(handler: SystemCallHandler): void;
  /** Safe to repeat, and to call for a call that a push has already reported. */
  showIncoming(call: IncomingSystemCall): Promise<void>;
  /** Stops any ringing and keeps the call alive in the background. Repeated when it changes. */
  showOngoing(call: OngoingSystemCall): Promise<void>;
  /** Removes whatever is shown for the call, without reporting an `end` action. */
  dismiss(callId: string): Promise<void>;
}
