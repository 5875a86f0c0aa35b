import type { PhoneNumber } from '@farline/common/api/documents';
import { sample } from 'lodash';

import { originOf, type Ports } from '../addresses';
import { createDevBilling } from '../store/devBilling';
import type { TestUser } from './testUser';

/** Buys a monthly plan from the stand-in store, whose account is named after the user's email. */
export async function rentNumber(ports: Ports, user: TestUser): Promise<PhoneNumber> {
  const store = createDevBilling(originOf(ports.standIns), user.email);

  const purchase = await store.purchase('number_monthly');
  const e164 = sample((await user.call('searchNumbers', { areaCode: '212' })).numbers);
  if (!purchase || !e164) throw new Error('The stand-ins gave no number to rent.');

  return user.call('buyNumber', { e164, receipt: purchase.receipt });
}
