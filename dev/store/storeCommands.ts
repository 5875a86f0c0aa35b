import { randomUUID } from 'node:crypto';

import { nothing, receipt } from '@farline/common/api/fields';
import { z } from 'zod/v4';

import type { Purchase } from '@/services/billing/billing';

import type { VerifiedPurchase } from '../../functions/src/seams/receiptVerifier';
import type { Clock } from '../../functions/src/seams/scheduler';
import { command } from '../stand-ins/commandRoutes';
import type { SavedList } from '../stand-ins/savedList';
import { PURCHASE_OUTCOMES, type PurchaseOutcome } from './outcomes';
import { paidUntil, PRODUCTS, type Sale } from './sales';

const account = z.object({ storeAccount: z.string().min(1) });
const outcome = z.enum(PURCHASE_OUTCOMES);
const productId = z.enum(PRODUCTS.map((product) => product.id));

const toPurchase = (sale: Sale): Purchase => ({ productId: sale.productId, receipt: sale.receipt });

/** An app store that takes no money, and does what it is told. */
export function storeCommands(clock: Clock, sales: SavedList<Sale>) {
  const nextOutcomes = new Map<string, PurchaseOutcome>();
  let defaultOutcome: PurchaseOutcome = 'succeed';
  let isDown = false;

  const salesTo = (storeAccount: string) =>
    sales.data.filter((sale) => sale.storeAccount === storeAccount);

  const hasExpired = (sale: Sale) => (paidUntil(sale, clock.now()) ?? Infinity) <= clock.now();

  function requireUp() {
    if (isDown) throw new Error('The store is having an outage.');
  }

  return {
    listProducts: command(nothing, () => {
      requireUp();

      return PRODUCTS;
    }),

    purchase: command(account.extend({ productId }), (order) => {
      requireUp();

      const result = nextOutcomes.get(order.storeAccount) ?? defaultOutcome;
      nextOutcomes.delete(order.storeAccount);

      if (result === 'fail') throw new Error('The store declined the payment.');
      if (result === 'cancel') return null;

      const ids = { purchaseId: randomUUID(), receipt: randomUUID() };
      const sale = { ...order, ...ids, soldAt: clock.now(), lapsedAt: null };
      sales.update((all) => all.push(sale));

      return toPurchase(sale);
    }),

    // The store is never told that a top-up was counted, so it restores them all.
    restore: command(account, ({ storeAccount }) => {
      requireUp();

      return salesTo(storeAccount)
        .filter((sale) => !hasExpired(sale))
        .map(toPurchase);
    }),

    verify: command(z.object({ receipt }), (request): VerifiedPurchase | null => {
      requireUp();

      const sale = sales.data.find((other) => other.receipt === request.receipt);
      if (!sale) return null;

      return {
        purchaseId: sale.purchaseId,
        productId: sale.productId,
        paidUntil: paidUntil(sale, clock.now()),
      };
    }),

    describe: command(nothing, () => ({ defaultOutcome, isDown })),

    listSubscriptions: command(nothing, () =>
      sales.data.flatMap((sale) => {
        const until = paidUntil(sale, clock.now());

        return until === null ? [] : [{ ...sale, paidUntil: until }];
      })
    ),

    setNextOutcome: command(account.extend({ outcome }), (request) => {
      nextOutcomes.set(request.storeAccount, request.outcome);
    }),

    setDefaultOutcome: command(z.object({ outcome }), (request) => {
      defaultOutcome = request.outcome;
    }),

    setOutage: command(z.object({ isDown: z.boolean() }), (request) => {
      isDown = request.isDown;
    }),

    lapse: command(account, ({ storeAccount }) => {
      sales.update(() => {
        for (const sale of salesTo(storeAccount)) sale.lapsedAt ??= clock.now();
      });
    }),
  };
}

export type StoreCommands = ReturnType<typeof storeCommands>;
