import type { ProductId } from '@farline/common/api/products';

export interface VerifiedPurchase {
  /** The store's id of the purchase. A subscription keeps it through its renewals. */
  purchaseId: string;
  productId: ProductId;
  /** The end of a subscription's paid time, as the store knows it now. Null for a top-up. */
  paidUntil: number | null;
}

/** The server's side of `Billing`. */
export interface ReceiptVerifier {
  /** Null for a receipt that the store rejects. Throws when the store cannot be asked. */
  verify(receipt: string): Promise<VerifiedPurchase | null>;
}
