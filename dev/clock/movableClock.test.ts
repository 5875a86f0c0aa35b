import { createMovableClock } from './movableClock';

const START = Date.UTC(2030, 0, 15);
const DAY = 86_400_000;

let clock;

beforeEach(() => {
  jest.useFakeTimers({ now: START });
  clock = createMovableClock();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('time goes on passing after a jump', async () => {
  await clock.advance(5000);

  jest.advanceTimersByTime(20);

  expect(clock.now()).toBe(START + 5020);
});

test('a jump runs the timers on its way in order, each at its own time', async () => {
  const times = [];
  for (const ms of [3000, 9000, 1000]) clock.at(START + ms, () => times.push(clock.now() - START));

  await clock.advance(5000);

  expect(times).toEqual([1000, 3000]);
});

test('a jump also runs the timers that its actions set', async () => {
  const tick = jest.fn(async () => {
    await Promise.resolve();
    clock.at(clock.now() + 10_000, tick);
  });
  clock.at(START + 10_000, tick);

  await clock.advance(60_000);

  expect(tick).toHaveBeenCalledTimes(6);
});

test('a jump waits for an action that was already under way', async () => {
  const followUp = jest.fn();
  clock.at(START, async () => {
    await new Promise((resolve) => setTimeout(resolve, 100));
    clock.at(START + 1000, () => followUp(clock.now()));
  });
  await jest.advanceTimersByTimeAsync(1);

  await Promise.all([clock.advance(5000), jest.advanceTimersByTimeAsync(100)]);

  expect(followUp).toHaveBeenCalledWith(START + 1000);
});

test('a jump brings a later timer closer', async () => {
  const action = jest.fn();
  clock.at(START + 5000, action);

  await clock.advance(4000);
  await jest.advanceTimersByTimeAsync(1000);

  expect(action).toHaveBeenCalledTimes(1);
});

test('two jumps at once add up', async () => {
  await Promise.all([clock.advance(1000), clock.advance(2000)]);

  expect(clock.now()).toBe(START + 3000);
});

test('a cancelled timer does not run', async () => {
  const action = jest.fn();
  const cancel = clock.at(START + 1000, action);

  cancel();
  await clock.advance(2000);

  expect(action).not.toHaveBeenCalled();
});

test('a timer a month away runs on time without a jump', async () => {
  const times = [];
  clock.at(START + 31 * DAY, () => times.push(clock.now()));

  await jest.advanceTimersByTimeAsync(32 * DAY);

  expect(times).toEqual([START + 31 * DAY]);
});

test('a failing action holds up no other', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const later = jest.fn();
  clock.at(START + 1000, () => Promise.reject(new Error('broken')));
  clock.at(START + 2000, later);

  await clock.advance(2000);

  expect(later).toHaveBeenCalledTimes(1);
});
