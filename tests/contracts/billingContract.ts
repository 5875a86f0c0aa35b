import { PLANS, TOP_UP_CENTS } from '@farline/common/api/products';

import type { Billing } from '@/services/billing/billing';

import type { ReceiptVerifier } from '../../functions/src/seams/receiptVerifier';

/** The store and the buyer, as the billing contract needs them. */
export interface StoreDriver {
  failNextPurchase(): Promise<void>;
  cancelNextPurchase(): Promise<void>;
  /** Turns off the renewal of the buyer's subscription. */
  stopRenewing(): Promise<void>;
  /** Moves the store past the end of a monthly subscription's first period. */
  passFirstPeriod(): Promise<void>;
  /** Keeps the verifier from reaching the store for the rest of the test. */
  startOutage(): Promise<void>;
}

export interface BillingUnderTest {
  billing: Billing;
  verifier: ReceiptVerifier;
  driver: StoreDriver;
}

const PRODUCT_IDS = Object.keys({ ...TOP_UP_CENTS, ...PLANS });

/** What Farline relies on from a store. `setUp` gives a buyer with no purchases for each test. */
export function describeBillingContract(setUp: () => Promise<BillingUnderTest>) {
  describe('Billing and its ReceiptVerifier', () => {
    let billing, verifier, driver;

    beforeEach(async () => {
      ({ billing, verifier, driver } = await setUp());
    });

    const buy = async (productId) => (await billing.purchase(productId)).receipt;

    test('every top-up and plan is listed with a price', async () => {
      const priced = PRODUCT_IDS.map((id) => ({ id, price: expect.stringMatching(/\d/) }));

      expect(await billing.listProducts()).toEqual(expect.arrayContaining(priced));
    });

    test.each(PRODUCT_IDS)('the receipt for %s names that product', async (productId) => {
      const receipt = await buy(productId);

      expect(await verifier.verify(receipt)).toMatchObject({ productId });
    });

    test('a top-up has no end date', async () => {
      const receipt = await buy('credit_500');

      expect(await verifier.verify(receipt)).toMatchObject({ paidUntil: null });
    });

    test('two purchases of one product have different ids', async () => {
      const first = await verifier.verify(await buy('credit_500'));

      const second = await verifier.verify(await buy('credit_500'));

      expect(second.purchaseId).not.toBe(first.purchaseId);
    });

    test('cancelling is not an error', async () => {
      await driver.cancelNextPurchase();

      expect(await billing.purchase('credit_500')).toBeNull();
    });

    test('a cancelled purchase leaves nothing to restore', async () => {
      await driver.cancelNextPurchase();

      await billing.purchase('credit_500');

      expect(await billing.restore()).toEqual([]);
    });

    test('a declined payment is refused as purchase-failed', async () => {
      await driver.failNextPurchase();

      await expect(buy('credit_500')).rejects.toMatchObject({ code: 'purchase-failed' });
    });

    // The server can fail between verifying a receipt and crediting it.
    test('a top-up that was only verified is restored as the same purchase', async () => {
      const verified = await verifier.verify(await buy('credit_1000'));

      const [restored] = await billing.restore();

      expect(await verifier.verify(restored.receipt)).toEqual(verified);
    });

    test('a live subscription is restored', async () => {
      await buy('number_yearly');

      expect(await billing.restore()).toMatchObject([{ productId: 'number_yearly' }]);
    });

    test('the first receipt shows a renewal, under the same id', async () => {
      const receipt = await buy('number_monthly');
      const before = await verifier.verify(receipt);

      await driver.passFirstPeriod();

      const after = await verifier.verify(receipt);
      expect(after.purchaseId).toBe(before.purchaseId);
      expect(after.paidUntil).toBeGreaterThan(before.paidUntil);
    });

    test('a lapsed subscription keeps the end of its paid time', async () => {
      const receipt = await buy('number_monthly');
      const { paidUntil } = await verifier.verify(receipt);

      await driver.stopRenewing();
      await driver.passFirstPeriod();

      expect(await verifier.verify(receipt)).toMatchObject({ paidUntil });
    });

    test('a made-up receipt is rejected', async () => {
      expect(await verifier.verify('made up')).toBeNull();
    });

    test('an outage is an error, and not a rejected receipt', async () => {
      const receipt = await buy('number_monthly');

      await driver.startOutage();

      await expect(verifier.verify(receipt)).rejects.toThrow();
    });

    test('the address for managing a subscription is a URL', async () => {
      expect(URL.canParse(await billing.manageUrl())).toBe(true);
    });
  });
}
