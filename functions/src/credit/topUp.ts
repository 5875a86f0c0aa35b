import { Refusal } from '@farline/common/api/errors';
import { isTopUp, TOP_UP_CENTS } from '@farline/common/api/products';

import type { Handler } from '../core/handlers';
import { requireLiveUser } from '../core/liveUser';
import { requireStaysLive } from '../core/staysLive';
import { extendLiveCall } from '../phone-calls/deadline';
import { entryFor, postEntry, readBalance } from './ledger';
import { countedReceipts, verifyPurchase } from './purchases';

export const topUp: Handler<'topUp'> = async (deps, { receipt }, caller) => {
  const { db, clock } = deps;
  const { id: userId } = await requireLiveUser(deps, caller);

  const { productId, hash } = await verifyPurchase(deps, userId, receipt);
  if (!isTopUp(productId)) throw new Refusal('receipt-invalid');

  const cause = { userId, kind: 'topup', refId: hash } as const;
  const counted = countedReceipts(db).doc(hash);
  const amountCents = TOP_UP_CENTS[productId];

  const addedCents = await db.runTransaction(async (tx) => {
    if ((await tx.get(entryFor(db, cause))).exists) return 0;
    if ((await tx.get(counted)).exists) throw new Refusal('receipt-used');
    await requireStaysLive(db, tx, userId);

    tx.create(counted, {});
    postEntry(db, tx, { ...cause, amountCents, createdAt: clock.now() });

    return amountCents;
  });

  await extendLiveCall(deps, userId);

  return { addedCents, balanceCents: await readBalance(db, userId) };
};
