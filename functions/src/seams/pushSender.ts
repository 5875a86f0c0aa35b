import type { DeviceToken } from '@farline/common/api/documents';
import type { IncomingCallPush } from '@farline/common/api/ringing';

/** The server's side of `Push`. */
export interface PushSender {
  /** `unregistered` means that the token is dead and should be forgotten. */
  send(device: DeviceToken, push: IncomingCallPush): Promise<'sent' | 'unregistered' | 'not-sent'>;
}
