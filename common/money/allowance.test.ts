import fc from 'fast-check';

import { allowanceAt, includedSecondsLeft, nextAllowanceReset } from './allowance';

const DAY = 86_400_000;
const at = (day) => Date.parse(`${day}T23:30:00Z`);
const starts = fc.integer({ min: at('2027-01-01'), max: at('2037-01-01') });

const NUMBER = {
  periodStart: at('2030-01-31'),
  allowanceResetsAt: at('2030-02-28'),
  includedUsedSeconds: 500,
};

test.each([
  ['2030-01-31', '2030-01-31', '2030-02-28'],
  ['2030-01-31', '2030-02-28', '2030-03-31'],
  ['2030-01-31', '2030-03-31', '2030-04-30'],
  ['2032-01-31', '2032-02-01', '2032-02-29'],
  ['2032-02-29', '2033-02-01', '2033-02-28'],
  ['2030-12-15', '2030-12-31', '2031-01-15'],
])('from %s, the reset after %s is on %s', (start, now, reset) => {
  expect(nextAllowanceReset(at(start), at(now))).toBe(at(reset));
});

test('used seconds count until the last moment of the month', () => {
  expect(includedSecondsLeft(NUMBER, NUMBER.allowanceResetsAt - 1)).toBe(11_500);
});

test('nothing rolls over into a new month', () => {
  expect(includedSecondsLeft(NUMBER, NUMBER.allowanceResetsAt)).toBe(12_000);
});

test('an allowance stored months ago moves to the present month', () => {
  expect(allowanceAt(NUMBER, at('2030-06-10'))).toEqual({
    includedUsedSeconds: 0,
    allowanceResetsAt: at('2030-06-30'),
  });
});

test('the next reset always lies ahead, by 31 days at most', () => {
  fc.assert(
    fc.property(starts, fc.integer({ min: 0, max: 2000 * DAY }), (start, elapsed) => {
      const wait = nextAllowanceReset(start, start + elapsed) - (start + elapsed);

      expect(wait).toBeGreaterThan(0);
      expect(wait).toBeLessThanOrEqual(31 * DAY);
    }),
    { seed: 25 }
  );
});

test('twelve allowances make a year', () => {
  fc.assert(
    fc.property(starts, (start) => {
      let reset = start;
      for (let month = 0; month < 12; month++) reset = nextAllowanceReset(start, reset);

      expect([365, 366]).toContain((reset - start) / DAY);
    }),
    { seed: 25 }
  );
});
