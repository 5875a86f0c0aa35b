import { runningCostCents } from './runningCost';

const twoMinutes = {
  answeredAt: 1000,
  deadlineAt: 121_000,
  includedSeconds: 0,
  centsPerMinute: 10,
};

test.each([
  [60, 10],
  [61, 20],
])('%i seconds have cost %i cents', (seconds, cents) => {
  expect(runningCostCents(twoMinutes, seconds)).toBe(cents);
});

test('the cost stops at the deadline, as the bill does', () => {
  expect(runningCostCents(twoMinutes, 125)).toBe(20);
});

test('included seconds are free', () => {
  expect(runningCostCents({ ...twoMinutes, includedSeconds: 90 }, 90)).toBe(0);
});
