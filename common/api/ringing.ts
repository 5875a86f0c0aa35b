import { z } from 'zod/v4';

import type { CallRecord, CallStatus, MediaKind } from './documents';
import { deviceId, email, id, mediaKind, nothing, requestId, roomToken } from './fields';

export const ringingRequests = {
  ringByEmail: z.object({ requestId, email, kind: mediaKind }),
  /** A seated guest rings the room's owner. */
  ringOwner: z.object({ token: roomToken }),
  /** A guest has no call record to watch, so asks how their ring is going. */
  checkOwnerRing: z.object({ token: roomToken }),
  confirmRinging: z.object({ callId: id }),
  answerAppCall: z.object({ callId: id, deviceId }),
  /** Declines, cancels or hangs up, according to the call's state and who asks. */
  endAppCall: z.object({ callId: id, deviceId }),
  markCallsSeen: nothing,
  forgetDevice: z.object({ userId: id, deviceId, pushToken: z.string().max(4096) }),
};

export interface RingingReplies {
  /** The caller's record. It is already answered if the other person was ringing the caller. */
  ringByEmail: CallRecord;
  ringOwner: { status: CallStatus };
  checkOwnerRing: { status: CallStatus };
  confirmRinging: null;
  answerAppCall: null;
  endAppCall: null;
  markCallsSeen: null;
  forgetDevice: null;
}

/** What a push says of an incoming call. It is only a hint: the call record decides. */
export interface IncomingCallPush {
  callId: string;
  /** A display name or an E.164 number. Empty for a withheld number. */
  caller: string;
  kind: MediaKind;
}
