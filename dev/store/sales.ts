import { isTopUp, PLANS, type ProductId } from '@farline/common/api/products';
import { addMonths } from 'date-fns/addMonths';

import type { Product } from '@/services/billing/billing';

/** The plans' prices are made up. */
export const PRODUCTS: Product[] = [
  { id: 'credit_500', price: '$5.00' },
  { id: 'credit_1000', price: '$10.00' },
  { id: 'credit_2000', price: '$20.00' },
  { id: 'number_monthly', price: '$3.99' },
  { id: 'number_yearly', price: '$39.99' },
];

const MONTHS_OF_PLAN = { monthly: 1, yearly: 12 };

export interface Sale {
  purchaseId: string;
  receipt: string;
  storeAccount: string;
  productId: ProductId;
  soldAt: number;
  /** When a subscription was told to stop renewing. */
  lapsedAt: number | null;
}

/** The end of the period that a subscription is in, or was in when it lapsed. Null for a top-up. */
export function paidUntil({ productId, soldAt, lapsedAt }: Sale, now: number): number | null {
  if (isTopUp(productId)) return null;

  const endOfPeriod = (period: number) =>
    addMonths(soldAt, period * MONTHS_OF_PLAN[PLANS[productId]]).getTime();

  let period = 1;
  while (endOfPeriod(period) <= (lapsedAt ?? now)) period += 1;

  return endOfPeriod(period);
}
