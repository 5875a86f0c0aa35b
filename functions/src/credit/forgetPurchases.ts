import type { Deps } from '../core/deps';
import { countedReceipts, subscriptionsOf } from './purchases';

/**
 * Drops a deleted user's receipts. Deleting cancels nothing at the store, so time that a
 * subscription pays for later is left for a new account to claim.
 */
export async function forgetPurchasesOf({ db }: Deps, userId: string): Promise<void> {
  await db.runTransaction(async (tx) => {
    const subscriptions = await tx.get(subscriptionsOf(db, userId));

    for (const subscription of subscriptions.docs) {
      const abandonedUntil = subscription.data().paidUntil;

      tx.set(countedReceipts(db).doc(subscription.id), { abandonedUntil });
      tx.delete(subscription.ref);
    }
  });
}
