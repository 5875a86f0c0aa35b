import { milliseconds } from 'date-fns/milliseconds';

import { createDevBilling } from '../../dev/store/devBilling';
import { createDevReceiptVerifier } from '../../dev/store/devReceiptVerifier';
import { describeBillingContract } from './billingContract';
import { startStandInRig } from './standInRig';

describeBillingContract(async () => {
  const { origin, controls } = await startStandInRig();

  return {
    billing: createDevBilling(origin, 'buyer'),
    verifier: createDevReceiptVerifier(origin),
    driver: {
      failNextPurchase: () => controls.setNextOutcome('buyer', 'fail'),
      cancelNextPurchase: () => controls.setNextOutcome('buyer', 'cancel'),
      stopRenewing: () => controls.lapseSubscription('buyer'),
      passFirstPeriod: () => controls.advanceClock(milliseconds({ days: 32 })),
      startOutage: () => controls.setStoreOutage(true),
    },
  };
});
