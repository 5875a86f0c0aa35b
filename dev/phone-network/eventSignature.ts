import { createHmac, timingSafeEqual } from 'node:crypto';

export const SIGNATURE_HEADER = 'x-stand-in-signature';

// Not a secret: only the dev entry's carrier accepts what it signs.
const SIGNING_KEY = 'stand-in phone network';

export function signatureOf(body: Buffer | string): string {
  return createHmac('sha256', SIGNING_KEY).update(body).digest('hex');
}

export function isSignatureOf(body: Buffer, signature: string): boolean {
  const expected = Buffer.from(signatureOf(body));
  const given = Buffer.from(signature);

  return given.length === expected.length && timingSafeEqual(given, expected);
}
