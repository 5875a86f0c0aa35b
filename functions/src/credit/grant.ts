import type { User } from '@farline/common/api/documents';
import { errorCodeOf } from '@farline/common/api/errors';
import { SIGNUP_GRANT_CENTS } from '@farline/common/api/limits';

import type { Deps } from '../core/deps';
import { keyedHash } from '../core/hashes';
import { enforceRateLimit } from '../core/rateLimit';
import { staysLive } from '../core/staysLive';
import { postEntry } from './ledger';

export const GRANTS_PER_ADDRESS = { name: 'grant', most: 50, windowMs: 24 * 60 * 60 * 1000 };

/** Gives the starting credit once per email, also across deleted accounts. */
export async function grantSignupCredit(deps: Deps, user: User, address: string): Promise<void> {
  const { db, clock } = deps;
  const emailHash = keyedHash(deps.settings().hashKey, 'email', user.email.trim().toLowerCase());
  const grant = db.collection('grants').doc(emailHash);

  if ((await grant.get()).exists) return;

  try {
    await enforceRateLimit(deps, GRANTS_PER_ADDRESS, { subject: address });
  } catch (error) {
    // The account opens without its credit, and a later launch asks again.
    if (errorCodeOf(error) === 'too-many-requests') return;
    throw error;
  }

  await db.runTransaction(async (tx) => {
    if ((await tx.get(grant)).exists || !(await staysLive(db, tx, user.id))) return;

    tx.create(grant, {});
    postEntry(db, tx, {
      userId: user.id,
      kind: 'signup_grant',
      refId: null,
      amountCents: SIGNUP_GRANT_CENTS,
      createdAt: clock.now(),
    });
  });
}
