export const PURCHASE_OUTCOMES = ['succeed', 'fail', 'cancel'] as const;

export type PurchaseOutcome = (typeof PURCHASE_OUTCOMES)[number];
