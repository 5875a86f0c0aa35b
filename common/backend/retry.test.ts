import { Refusal } from '../api/errors';
import { withDeadline } from './deadline';
import { retryWhileOffline } from './retry';

jest.useFakeTimers();

test('a request that hangs until its deadline is tried again', async () => {
  const hang = () => withDeadline(new Promise(() => {}));
  const reply = retryWhileOffline(jest.fn(async () => 'reply').mockImplementationOnce(hang));

  await jest.advanceTimersByTimeAsync(16_000);

  expect(await reply).toBe('reply');
});

test('a refusal is not tried again', async () => {
  const request = jest.fn(async () => 'reply').mockRejectedValueOnce(new Refusal('room-full'));

  await expect(retryWhileOffline(request)).rejects.toMatchObject({ code: 'room-full' });
});
