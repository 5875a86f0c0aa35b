import Big from 'big.js';
import fc from 'fast-check';

import { centsToCharge, readDollars } from './prices';

const IN_DOLLARS = { inCents: false };

test.each([
  '0.025',
  '0,025',
  '.025',
  '$0.025',
  'US$ 0.025',
  '0.025 usd',
  '$0.025/min',
  '2.5¢',
  '2,5 US cents',
  '2.5E-02',
])('%s is two and a half cents', (cell) => {
  expect(readDollars(cell, IN_DOLLARS).toString()).toBe('0.025');
});

test.each([
  ['', 'the price is missing'],
  ['0.000', 'must be above zero'],
  ['-0.05', 'must be above zero'],
  ['4930', 'at most $100'],
  ['#N/A', 'is not a price'],
  ['0.05-0.07', 'is not a price'],
  ['HK$0.05', 'is not a price'],
  ['0.001 USD per second', 'is not a price'],
])('"%s" is refused: %s', (cell, message) => {
  expect(() => readDollars(cell, IN_DOLLARS)).toThrow(message);
});

test('1,250 is refused in a currency where it may be thousands', () => {
  const inRupiah = { inCents: false, exchangeRate: Big('0.00006') };

  expect(() => readDollars('1,250', inRupiah)).toThrow('may mark thousands or decimals');
});

test.each([
  ['0.07', 0, 7],
  ['0.0701', 0, 8],
  ['0.0001', 0, 1],
  ['0.10', 10, 11],
  ['0.08', 12.5, 9],
])('$%s with a markup of %d percent is charged at %d cents', (dollars, markup, cents) => {
  expect(centsToCharge(Big(dollars), Big(markup))).toBe(cents);
});

test('the charge is the least whole cent that covers the marked-up price', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 5000 }), fc.nat(100), (tenthsOfCent, markup) => {
      const thousandthsOwed = tenthsOfCent * (100 + markup);

      const cents = centsToCharge(Big(tenthsOfCent).div(1000), Big(markup));

      expect(cents * 1000).toBeGreaterThanOrEqual(thousandthsOwed);
      expect((cents - 1) * 1000).toBeLessThan(thousandthsOwed);
    }),
    { seed: 7, numRuns: 1000 }
  );
});
