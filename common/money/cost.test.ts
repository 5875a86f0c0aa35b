import fc from 'fast-check';

import { affordableMinutes, affordableSeconds, billedMinutes, callCostCents } from './cost';

const SEEDED = { seed: 25 };
const balances = fc.nat(100_000);
const calls = fc.record({
  centsPerMinute: fc.integer({ min: 1, max: 900 }),
  includedSeconds: fc.nat(12_000),
});

test.each([
  [-30, 0],
  [0, 0],
  [0.2, 1],
  [60, 1],
  [61, 2],
  [3600, 60],
])('%d seconds are billed as %d minutes', (seconds, minutes) => {
  expect(billedMinutes(seconds)).toBe(minutes);
});

test('61 seconds at 10 cents cost 20 cents', () => {
  expect(callCostCents(61, 10)).toBe(20);
});

test.each([
  [9, 0],
  [10, 1],
  [25, 2],
])('%d cents buy %d minutes at 10 cents', (balance, minutes) => {
  expect(affordableMinutes(balance, 10)).toBe(minutes);
});

test('a call that runs to its limit never costs more than the balance', () => {
  fc.assert(
    fc.property(balances, calls, (balance, call) => {
      const paidSeconds = affordableSeconds(balance, call) - call.includedSeconds;

      expect(callCostCents(paidSeconds, call.centsPerMinute)).toBeLessThanOrEqual(balance);
    }),
    SEEDED
  );
});

test('one second past the limit always costs more than the balance', () => {
  fc.assert(
    fc.property(balances, calls, (balance, call) => {
      const paidSeconds = affordableSeconds(balance, call) - call.includedSeconds + 1;

      expect(callCostCents(paidSeconds, call.centsPerMinute)).toBeGreaterThan(balance);
    }),
    SEEDED
  );
});
