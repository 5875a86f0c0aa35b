import { Refusal } from '../api/errors';
import { withDeadline } from './deadline';
import type { Cancel } from '../cancel';
import { ignore } from '../ignore';
import { FirebaseError } from 'firebase/app';
import { onSnapshot, type Query, type QuerySnapshot } from 'firebase/firestore';

const FINAL_REFUSALS = ['permission-denied', 'invalid-argument'];

/** Gives a request to Firestore our deadline and our error codes. */
export function askFirestore<Result>(request: Promise<Result>): Promise<Result> {
  return withDeadline(request).catch((error: unknown) => {
    if (!(error instanceof FirebaseError)) throw error;

    throw new Refusal(
      FINAL_REFUSALS.includes(error.code) ? 'not-allowed' : 'offline',
      error.message
    );
  });
}

/**
 * Offline, the SDK reports an empty result, which must not replace what the app has stored.
 * It retries by itself, and fails only once the account is gone, which Auth then reports.
 */
export function watchServer(
  query: Query,
  listener: (snapshot: QuerySnapshot) => void,
  onError: () => void = ignore
): Cancel {
  return onSnapshot(
    query,
    { includeMetadataChanges: true },
    (snapshot) => {
      if (!snapshot.metadata.fromCache) listener(snapshot);
    },
    onError
  );
}
