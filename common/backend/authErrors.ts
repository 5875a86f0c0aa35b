import { FirebaseError } from 'firebase/app';

import { Refusal, type ErrorCode } from '../api/errors';
import { withDeadline } from './deadline';

const CODES: Record<string, ErrorCode> = {
  // Production gives the first for both a wrong password and an unknown user.
  'auth/invalid-credential': 'wrong-credentials',
  'auth/wrong-password': 'wrong-credentials',
  'auth/user-not-found': 'wrong-credentials',
  'auth/user-mismatch': 'wrong-credentials',
  'auth/missing-password': 'wrong-credentials',
  'auth/email-already-in-use': 'email-in-use',
  'auth/account-exists-with-different-credential': 'email-in-use',
  'auth/invalid-email': 'invalid-email',
  'auth/weak-password': 'weak-password',
  'auth/too-many-requests': 'too-many-requests',
  'auth/network-request-failed': 'offline',
};

export function toAuthRefusal(error: unknown): unknown {
  return error instanceof FirebaseError
    ? new Refusal(CODES[error.code] ?? 'unknown', error.message)
    : error;
}

/** Gives a request to Firebase Auth our deadline and our error codes. */
export function askAuth<Result>(request: Promise<Result>): Promise<Result> {
  return withDeadline(request).catch((error: unknown) => {
    throw toAuthRefusal(error);
  });
}
