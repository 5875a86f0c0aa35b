import { Refusal } from '@farline/common/api/errors';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import { collectionOf } from './collections';
import type { Deps } from './deps';
import { keyedHash } from './hashes';

export interface RateLimit {
  name: string;
  most: number;
  windowMs: number;
}

/** A user's counters live under the user and go with the account. Other subjects are hashed. */
export type Limited = { userId: string } | { subject: string };

interface Counter {
  count: number;
  expiresAt: Timestamp;
}

function counterFor(deps: Deps, limit: RateLimit, who: Limited, window: number) {
  const id = `${limit.name}-${window}`;

  return 'userId' in who
    ? collectionOf<Counter>(deps.db, `users/${who.userId}/rateLimits`).doc(id)
    : collectionOf<Counter>(deps.db, 'rateLimits').doc(
        keyedHash(deps.settings().signingKey, id, who.subject)
      );
}

/** It takes no lock, so refusal stays quick. */
export function rateLimiter(deps: Deps, limit: RateLimit, who: Limited) {
  const window = Math.floor(deps.clock.now() / limit.windowMs);
  const counter = counterFor(deps, limit, who, window);
  const expiresAt = Timestamp.fromMillis((window + 1) * limit.windowMs);

  return {
    countUse: () => counter.set({ count: FieldValue.increment(1), expiresAt }, { merge: true }),

    async refuseIfExceeded(): Promise<void> {
      const count = (await counter.get()).data()?.count ?? 0;

      if (count > limit.most) throw new Refusal('too-many-requests');
    },
  };
}

/** Counts one use, and refuses those past the limit. */
export async function enforceRateLimit(deps: Deps, limit: RateLimit, who: Limited): Promise<void> {
  const limiter = rateLimiter(deps, limit, who);

  await limiter.countUse();
  await limiter.refuseIfExceeded();
}
