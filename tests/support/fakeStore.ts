import { randomUUID } from 'node:crypto';

export const DAY = 24 * 60 * 60 * 1000;

const PERIODS = { number_monthly: 30 * DAY, number_yearly: 365 * DAY };

/** A receipt verifier, and the shop behind it, in memory. */
export function createFakeStore(clock) {
  const purchases = new Map();
  let isDown = false;

  return {
    async verify(receipt) {
      if (isDown) throw new Error('The store is down');

      return purchases.has(receipt) ? { ...purchases.get(receipt) } : null;
    },

    /** Returns the receipt. */
    sell(productId) {
      const receipt = `receipt-${randomUUID()}`;
      const paidUntil = productId in PERIODS ? clock.now() + PERIODS[productId] : null;
      purchases.set(receipt, { purchaseId: `purchase/${randomUUID()}`, productId, paidUntil });

      return receipt;
    },

    /** Another receipt for the same purchase, as a restore gives. */
    reissue(receipt) {
      purchases.set(`${receipt}-again`, purchases.get(receipt));

      return `${receipt}-again`;
    },

    renew(receipt) {
      const purchase = purchases.get(receipt);
      purchase.paidUntil += PERIODS[purchase.productId];
    },

    refund: (receipt) => purchases.delete(receipt),
    goDown: () => (isDown = true),
    recover: () => (isDown = false),
  };
}
