import { DEFAULT_TOGGLES, type User } from '@farline/common/api/documents';
import { Refusal } from '@farline/common/api/errors';
import { FieldValue } from 'firebase-admin/firestore';

import { userData } from '../core/collections';
import type { Deps } from '../core/deps';
import type { Handler } from '../core/handlers';
import { requireIdentity } from '../core/liveUser';
import { grantSignupCredit } from '../credit/grant';

/** A token outlives its Auth user, so only Auth itself can say that the user still exists. */
async function newUser({ auth, clock }: Deps, userId: string): Promise<User> {
  const [login] = (await auth.getUsers([{ uid: userId }])).users;
  if (!login?.email) throw new Refusal('account-deleted');

  const usesGoogle = login.providerData.some(({ providerId }) => providerId === 'google.com');

  return {
    id: userId,
    email: login.email.trim().toLowerCase(),
    authProvider: usesGoogle ? 'google' : 'password',
    createdAt: clock.now(),
    deletedAt: null,
  };
}

export const openAccount: Handler<'openAccount'> = async (deps, { displayName }, caller) => {
  const { userId } = requireIdentity(caller);
  const data = userData(deps.db, userId);

  const user = await deps.db.runTransaction(async (transaction) => {
    const existing = (await transaction.get(data.user)).data();
    if (existing) return existing;

    const created = await newUser(deps, userId);
    const updatedAt = FieldValue.serverTimestamp();
    const settings = { userId, displayName, ...DEFAULT_TOGGLES, updatedAt };

    transaction.create(data.user, created);
    transaction.set(data.settings, settings);

    return created;
  });

  if (user.deletedAt !== null) throw new Refusal('account-deleted');
  await grantSignupCredit(deps, user, caller.address);

  return null;
};
