import { parseDialInput } from '@farline/common/dialing/parseDialInput';

import { sampleRates } from '../rates/sampleRates';
import { OUTSIDE_NUMBER, TEST_NUMBERS } from './testNumbers';

test.each([...Object.values(TEST_NUMBERS), OUTSIDE_NUMBER])('the dialer accepts %s', (e164) => {
  expect(parseDialInput(e164, 'US')).toEqual({ kind: 'number', e164 });
});

test('the echo in France costs 10 cents a minute', () => {
  const number = TEST_NUMBERS.echoInFrance;

  const rates = sampleRates().filter(({ prefix }) => number.startsWith(`+${prefix}`));

  expect(rates).toMatchObject([{ centsPerMinute: 10 }]);
});
