import type { Plan } from './documents';

export const TOP_UP_CENTS = { credit_500: 500, credit_1000: 1000, credit_2000: 2000 } as const;

export const PLANS = {
  number_monthly: 'monthly',
  number_yearly: 'yearly',
} as const satisfies Record<string, Plan>;

export type TopUpProductId = keyof typeof TOP_UP_CENTS;
export type PlanProductId = keyof typeof PLANS;
export type ProductId = TopUpProductId | PlanProductId;

export function isTopUp(productId: ProductId): productId is TopUpProductId {
  return productId in TOP_UP_CENTS;
}
