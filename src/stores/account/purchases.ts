import { isTopUp } from '@farline/common/api/products';

import type { Services } from '@/services/services';

/** Hands the server every purchase that the store knows of. The server counts each one once. */
export async function restorePurchases({ billing, backend }: Services): Promise<void> {
  const failures: unknown[] = [];

  for (const { productId, receipt } of await billing.restore()) {
    await backend
      .call(isTopUp(productId) ? 'topUp' : 'recordPlan', { receipt })
      .catch((error: unknown) => failures.push(error));
  }

  if (failures.length > 0) throw failures[0];
}
