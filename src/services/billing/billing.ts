import type { ProductId } from '@farline/common/api/products';

export interface Product {
  id: ProductId;
  /** As the store shows it, in the user's currency. */
  price: string;
}

export interface Purchase {
  productId: ProductId;
  receipt: string;
}

/** The app store. Without an adapter, every method refuses with `billing-unavailable`. */
export interface Billing {
  listProducts(): Promise<Product[]>;
  /** Null when the user cancels. Refuses with `purchase-failed` when the store does. */
  purchase(productId: ProductId): Promise<Purchase | null>;
  /** Every purchase that the server may not have counted yet, and every live subscription. */
  restore(): Promise<Purchase[]>;
  manageUrl(): Promise<string>;
}
