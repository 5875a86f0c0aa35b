import { paths } from '@farline/common/api/paths';
import type { FirebaseAuthError } from 'firebase-admin/auth';
import { FieldValue } from 'firebase-admin/firestore';

import { userData } from '../core/collections';
import type { Deps } from '../core/deps';
import type { Sweep, TaskHandler } from '../core/handlers';
import { settleAll } from '../core/settleAll';
import { forgetPurchasesOf } from '../credit/forgetPurchases';
import { cutOff } from './cutOff';

const PURGES_PER_SWEEP = 20;

const NOBODY = {
  peer: '',
  peerName: null,
  peerUserId: null,
  peerEmailVerified: null,
  roomSlug: null,
};

/** Other people keep their call history, but not the deleted user's name, email or links. */
async function eraseFromOthers({ db }: Deps, userId: string): Promise<void> {
  const calls = await db.collectionGroup('calls').where('peerUserId', '==', userId).get();
  await settleAll(calls.docs, (call) => call.ref.update(NOBODY));

  const blocks = await db.collectionGroup('blocklist').where('blockedUserId', '==', userId).get();
  await settleAll(blocks.docs, (block) =>
    block.ref.set({ deleted: true, updatedAt: FieldValue.serverTimestamp() })
  );
}

async function purge(deps: Deps, userId: string): Promise<void> {
  const { user } = userData(deps.db, userId);
  if (!(await user.get()).data()?.deletedAt) return;

  await deps.auth.deleteUser(userId).catch((error: FirebaseAuthError) => {
    // The app has usually deleted the Auth user already.
    if (error.code !== 'auth/user-not-found') throw error;
  });

  await cutOff(deps, userId);
  await forgetPurchasesOf(deps, userId);
  await eraseFromOthers(deps, userId);
  await settleAll(await user.listCollections(), (owned) => deps.db.recursiveDelete(owned));

  // Last, because this document is how the sweep finds a purge that did not finish.
  await user.delete();
}

export const purgeAccount: TaskHandler = (deps, { userId }) => purge(deps, userId);

export const sweepDeletedAccounts: Sweep = async (deps) => {
  const deleted = deps.db.collection(paths.users).where('deletedAt', '<=', deps.clock.now());
  const { docs } = await deleted.limit(PURGES_PER_SWEEP).get();

  await settleAll(docs, (user) => purge(deps, user.id));
};
