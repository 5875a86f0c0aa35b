import { z } from 'zod/v4';

import { deviceId, id, requestId, sdp } from './fields';
import { MAX_DIGITS_AT_ONCE } from './limits';

// Taken as typed, with the picked country, so that the server judges emergency numbers itself.
const dialed = { number: z.string().max(200), region: z.string().length(2) };

export const phoneCallRequests = {
  quoteRate: z.object(dialed),
  placeCall: z.object({
    ...dialed,
    requestId,
    /** The price that the caller was shown. */
    centsPerMinute: z.int().positive(),
    offer: sdp,
  }),
  answerPhoneCall: z.object({
    callId: id,
    deviceId,
    device: z.enum(['app', 'browser']),
    offer: sdp,
  }),
  /** Carries a fresh offer after the device's network changed. */
  reconnectPhoneCall: z.object({ callId: id, offer: sdp }),
  sendDigits: z.object({
    callId: id,
    /** Counts from 1 in each call, so that a retry is not played twice. */
    sequence: z.int().positive(),
    digits: z
      .string()
      .max(MAX_DIGITS_AT_ONCE)
      .regex(/^[\d*#]+$/),
  }),
  /** Hangs up, or sends a call that still rings to voicemail. */
  endPhoneCall: z.object({ callId: id, deviceId }),
};

export interface Quote {
  e164: string;
  destination: string;
  countryCode: string;
  centsPerMinute: number;
  balanceCents: number;
  /** The number that the other side will see. Null when it is withheld. */
  callerId: string | null;
}

export interface PhoneCallReplies {
  quoteRate: Quote;
  placeCall: { callId: string; answer: string };
  answerPhoneCall: { answer: string };
  reconnectPhoneCall: { answer: string };
  sendDigits: null;
  endPhoneCall: null;
}
