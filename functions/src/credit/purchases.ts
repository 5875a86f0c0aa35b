import { Refusal } from '@farline/common/api/errors';
import { paths } from '@farline/common/api/paths';
import type { Firestore } from 'firebase-admin/firestore';

import { collectionOf } from '../core/collections';
import type { Deps } from '../core/deps';
import { keyedHash } from '../core/hashes';
import { refuseAs } from '../core/outage';
import { enforceRateLimit } from '../core/rateLimit';

// Roomy, because the app replays its receipts at every launch.
const RECEIPTS_PER_MINUTE = { name: 'receipt', most: 100, windowMs: 60_000 };

/** Marks a purchase as counted. It outlives the account, so it names nobody. */
interface CountedReceipt {
  /** Set on a subscription whose account is deleted: the end of the time that the account had. */
  abandonedUntil?: number;
}

/** A subscription's receipt, kept so that the store can be asked while the app is closed. */
interface Subscription {
  receipt: string;
  paidUntil: number;
}

export function countedReceipts(db: Firestore) {
  return collectionOf<CountedReceipt>(db, 'receipts');
}

export function subscriptionsOf(db: Firestore, userId: string) {
  return collectionOf<Subscription>(db, `${paths.user(userId)}/subscriptions`);
}

/** Asks the store about a receipt that a user sent. `hash` is the purchase's id in Firestore. */
export async function verifyPurchase(deps: Deps, userId: string, receipt: string) {
  await enforceRateLimit(deps, RECEIPTS_PER_MINUTE, { userId });

  const purchase = await deps.receipts.verify(receipt).catch(refuseAs('billing-unavailable'));
  if (!purchase) throw new Refusal('receipt-invalid');

  return { ...purchase, hash: keyedHash(deps.settings().hashKey, 'purchase', purchase.purchaseId) };
}
