import type { PhoneNumber } from '@farline/common/api/documents';
import { Refusal } from '@farline/common/api/errors';
import { isTopUp, PLANS } from '@farline/common/api/products';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { userData } from '../core/collections';
import type { Deps } from '../core/deps';
import type { Handler } from '../core/handlers';
import { requireLiveUser } from '../core/liveUser';
import { refuseAs } from '../core/outage';
import { requireStaysLive } from '../core/staysLive';
import { countedReceipts, subscriptionsOf, verifyPurchase } from '../credit/purchases';
import type { VerifiedPurchase } from '../seams/receiptVerifier';
import { readHeldNumber, rentalsIn, type PaidTime } from './rental';

const MOST_SUBSCRIPTIONS = 10;

function paidTimeOf({ productId, paidUntil }: VerifiedPurchase): PaidTime | null {
  return isTopUp(productId) || paidUntil === null ? null : { plan: PLANS[productId], paidUntil };
}

export function renewed(number: PhoneNumber, { plan, paidUntil }: PaidTime): PhoneNumber {
  return { ...number, plan, status: 'active', periodEnd: paidUntil, graceEndsAt: null };
}

/** Saves a working number, and tells the sweep when its period, grace or month next ends. */
export function saveHeldNumber(db: Firestore, tx: Transaction, number: PhoneNumber): void {
  const dueAt = Math.min(number.graceEndsAt ?? number.periodEnd, number.allowanceResetsAt);

  tx.set(userData(db, number.userId).numbers.doc(number.id), number);
  tx.update(rentalsIn(db).doc(number.userId), { state: 'held', dueAt });
}

/** The user's subscription that is paid furthest ahead, as the store says now. Null if none is. */
export async function askStoreForPaidTime(deps: Deps, userId: string): Promise<PaidTime | null> {
  const latest = subscriptionsOf(deps.db, userId).orderBy('paidUntil', 'desc');
  let best: PaidTime | null = null;

  for (const subscription of (await latest.limit(MOST_SUBSCRIPTIONS).get()).docs) {
    const { receipt, paidUntil } = subscription.data();
    const purchase = await deps.receipts.verify(receipt).catch(refuseAs('billing-unavailable'));
    const paid = purchase && paidTimeOf(purchase);
    if (!paid) continue;

    if (paid.paidUntil > paidUntil) await subscription.ref.update({ paidUntil: paid.paidUntil });
    if (!best || paid.paidUntil > best.paidUntil) best = paid;
  }

  return best && best.paidUntil > deps.clock.now() ? best : null;
}

/** Ties a subscription to this account, and renews the account's number if it pays for longer. */
export async function recordSubscription(deps: Deps, userId: string, receipt: string) {
  const { db, clock } = deps;

  const purchase = await verifyPurchase(deps, userId, receipt);
  const paid = paidTimeOf(purchase);
  if (!paid) throw new Refusal('receipt-invalid');

  const subscription = subscriptionsOf(db, userId).doc(purchase.hash);
  const counted = countedReceipts(db).doc(purchase.hash);

  await db.runTransaction(async (tx) => {
    const own = (await tx.get(subscription)).data();
    const mark = (await tx.get(counted)).data();
    const isUnclaimed = !mark || paid.paidUntil > (mark.abandonedUntil ?? Infinity);
    if (!own && !isUnclaimed) throw new Refusal('receipt-used');

    await requireStaysLive(db, tx, userId);
    const number = await readHeldNumber(db, tx, userId);

    if (!own) tx.set(counted, {});
    if (own?.paidUntil !== paid.paidUntil)
      tx.set(subscription, { receipt, paidUntil: paid.paidUntil });

    if (number && paid.paidUntil > Math.max(number.periodEnd, clock.now())) {
      saveHeldNumber(db, tx, renewed(number, paid));
    }
  });
}

export const recordPlan: Handler<'recordPlan'> = async (deps, { receipt }, caller) => {
  const { id: userId } = await requireLiveUser(deps, caller);
  await recordSubscription(deps, userId, receipt);

  return null;
};
