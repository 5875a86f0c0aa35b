import type { IncomingSystemCall, OngoingSystemCall } from '@/services/system-calls/systemCalls';

export const callId = '0b9f3c1e-5a4d-4c7b-9e2f-6d8a1b3c5e7f';
export const otherCallId = 'c4e6a8b0-2d1f-4e3a-8b5c-7f9d0a2c4e6b';

export const incoming: IncomingSystemCall = {
  callId,
  caller: 'Grandma',
  kind: 'video',
  ringForMs: 45_000,
  texts: { channel: 'Incoming calls', body: 'Video call', answer: 'Answer', decline: 'Decline' },
};

export const ongoing: OngoingSystemCall = {
  callId,
  title: 'Grandma',
  microphone: true,
  camera: false,
  muted: false,
  texts: { channel: 'Ongoing calls', body: 'Call in progress', hangUp: 'Hang up' },
};
