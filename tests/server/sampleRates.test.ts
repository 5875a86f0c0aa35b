import { getCountries, getExampleNumber } from 'libphonenumber-js/max';
import examples from 'libphonenumber-js/mobile/examples';

import { sampleRates } from '../../dev/rates/sampleRates';
import { findRate } from '../../functions/src/rates/findRate';
import { loadRates } from '../../functions/src/rates/loadRates';
import { createTestServer, START } from '../support/testServer';

async function sampleRatesFor(numbers) {
  const { db } = createTestServer().deps;
  await loadRates(db, sampleRates(), START);

  return Promise.all(numbers.map((e164) => findRate(db, e164)));
}

test('the sample table prices a mobile in every country and territory', async () => {
  const mobiles = getCountries().map((country) => getExampleNumber(country, examples).number);

  const rates = await sampleRatesFor(mobiles);

  expect(mobiles.filter((_, index) => rates[index] === null)).toEqual([]);
});

test('the sample table has the prices that the docs give', async () => {
  const numbers = ['+13125550147', '+14165550147', '+441134960321', '+33199001234', '+18765230123'];

  const rates = await sampleRatesFor(numbers);

  expect(rates).toMatchObject([
    { name: 'United States', centsPerMinute: 1 },
    { name: 'Canada', centsPerMinute: 1 },
    { name: 'United Kingdom', centsPerMinute: 2 },
    { name: 'France', centsPerMinute: 10 },
    { name: 'Jamaica', centsPerMinute: 28 },
  ]);
});
