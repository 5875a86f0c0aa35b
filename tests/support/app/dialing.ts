import { randomUUID } from 'node:crypto';

import { NO_MEDIA } from '../../../dev/phone-network/testNumbers';
import { eventually } from '../eventually';
import { advance, newUser, outside } from '../runningStack';
import { launchAs } from './phone';
import { find, press, type } from './screen';

export async function enterNumber(number) {
  await press('Phone');
  await type('Phone number', number);
}

export async function callFromDialer(number) {
  await enterNumber(number);
  await press('Call');
  await find(/^0:\d\d · /);
}

export async function newUserCalls(number) {
  const user = await launchAs(await newUser());
  await callFromDialer(number);

  return user;
}

/** A call that the user made earlier, from another device. */
export async function pastCall(user, number, ms) {
  const dialed = { number, region: 'US' };
  const { centsPerMinute } = await user.call('quoteRate', dialed);
  const request = { ...dialed, centsPerMinute, requestId: randomUUID(), offer: NO_MEDIA };

  const { callId } = await user.call('placeCall', request);
  await eventually('an answer', async () => (await outside.callerHears(callId)) === 'talking');
  await outside.eventsDelivered();

  await advance(ms);
  await user.call('endPhoneCall', { callId, deviceId: 'tablet' });
  await outside.eventsDelivered();
}
