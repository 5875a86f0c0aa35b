/** Every reason for which Farline refuses something. Each has a translation under `errors`. */
export const ERROR_CODES = [
  'unknown',
  'offline',
  'timeout',
  'invalid-input',
  'too-many-requests',
  'signed-out',
  'account-deleted',
  'not-allowed',
  'not-found',

  'wrong-credentials',
  'email-in-use',
  'invalid-email',
  'weak-password',

  'room-not-found',
  'room-full',
  'room-locked',
  'seat-lost',
  'ringing-off',

  'no-such-user',
  'cannot-ring-self',
  'call-ended',
  'answered-elsewhere',
  'browser-answer-off',

  'carrier-unavailable',
  'invalid-number',
  'emergency-number',
  'destination-not-supported',
  'rate-changed',
  'not-enough-credit',
  'already-on-a-call',
  'microphone-needed',

  'billing-unavailable',
  'purchase-failed',
  'receipt-invalid',
  'receipt-used',

  'invalid-area-code',
  'number-taken',
  'already-has-number',
  'payment-needed',

  'push-unavailable',
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];

export class Refusal extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string = code) {
    super(message);
    this.name = 'Refusal';
    this.code = code;
  }
}

export function errorCodeOf(error: unknown): ErrorCode {
  return error instanceof Refusal ? error.code : 'unknown';
}

/** Our functions always give a reason, so a failed call without one never reached them. */
export function refusalFromDetails(failure: { details?: unknown; message: string }): Refusal {
  const code = ERROR_CODES.find((known) => known === failure.details) ?? 'offline';

  return new Refusal(code, failure.message);
}
