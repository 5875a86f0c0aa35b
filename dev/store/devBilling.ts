import { Refusal } from '@farline/common/api/errors';

import type { Billing } from '@/services/billing/billing';

import { commandsAt } from '../stand-ins/commandClient';
import type { StoreCommands } from './storeCommands';

/** `storeAccount` plays the part of the Apple or Google account that the device is signed in to. */
export function createDevBilling(origin: string, storeAccount: string): Billing {
  const ask = commandsAt<StoreCommands>(`${origin}/store`);

  return {
    listProducts: () => ask('listProducts', {}),

    purchase: (productId) =>
      ask('purchase', { storeAccount, productId }).catch((error: unknown) => {
        throw new Refusal('purchase-failed', String(error));
      }),

    restore: () => ask('restore', { storeAccount }),
    manageUrl: () => Promise.resolve(`${origin}/`),
  };
}
