import { Refusal } from '@farline/common/api/errors';

import type { Carrier } from './carrier';
import type { PushSender } from './pushSender';
import type { ReceiptVerifier } from './receiptVerifier';

const refuse = () => Promise.reject(new Refusal('carrier-unavailable'));

export const unavailableCarrier: Carrier = {
  available: false,

  placeCall: refuse,
  answerCall: refuse,
  reconnect: refuse,
  setLimit: refuse,
  sendDigits: refuse,
  rejectAsBusy: refuse,
  sendToVoicemail: refuse,
  searchNumbers: refuse,
  takeNumber: refuse,

  // It holds no call, number or recording, so clearing up succeeds and an account can be deleted.
  hangUp: () => Promise.resolve(null),
  releaseNumber: () => Promise.resolve(),
  openRecording: () => Promise.resolve(null),
  deleteRecording: () => Promise.resolve(),

  verifyEvent: () => null,
};

export const unavailableReceiptVerifier: ReceiptVerifier = {
  // Null would mean that the store rejected the receipt, which ends a subscription.
  verify: () => Promise.reject(new Refusal('billing-unavailable')),
};

export const unavailablePushSender: PushSender = {
  send: () => Promise.resolve('not-sent'),
};
