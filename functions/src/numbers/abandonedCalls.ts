import { Timestamp } from 'firebase-admin/firestore';

import type { Deps } from '../core/deps';
import { keyedHash } from '../core/hashes';

const REMEMBER_MS = 60 * 60 * 1000;

/** Exists for a call that ended unanswered. It is hashed, since nobody knows yet whose it is. */
export function abandonedMark(deps: Deps, callId: string) {
  const id = keyedHash(deps.settings().signingKey, 'abandoned-call', callId);

  return deps.db.collection('abandonedCalls').doc(id);
}

/** A call's end can be announced before its start, and then no device may ring for it. */
export async function markAbandoned(deps: Deps, callId: string): Promise<void> {
  const expiresAt = Timestamp.fromMillis(deps.clock.now() + REMEMBER_MS);

  await abandonedMark(deps, callId).set({ expiresAt });
}
