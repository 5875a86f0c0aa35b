import type { IncomingCallPush } from '@farline/common/api/ringing';
import type { Cancel } from '@farline/common/cancel';

export interface PushTokens {
  /** Empty on a platform without VoIP pushes. */
  voipToken: string;
  pushToken: string;
}

/** Wakes a closed app. Without an adapter, `register` refuses with `push-unavailable`. */
export interface Push {
  register(): Promise<PushTokens>;
  /** The adapter keeps the app awake until the handler's promise settles. */
  onIncoming(handler: (push: IncomingCallPush) => Promise<void>): Cancel;
  onTokenRefresh(handler: (tokens: PushTokens) => void): Cancel;
}
