import { Refusal } from '@farline/common/api/errors';

import type { Billing } from './billing';

const refuse = () => Promise.reject(new Refusal('billing-unavailable'));

export const unavailableBilling: Billing = {
  listProducts: refuse,
  purchase: refuse,
  restore: refuse,
  manageUrl: refuse,
};
