import { MAX_DIGITS_AT_ONCE } from '../../api/limits';
import { retryWhileOffline } from '../../backend/retry';
import { createTurns } from '../../inTurn';

/** Sends digits in order. Those pressed while one request is out travel together in the next. */
export function createDigitSender(
  send: (sequence: number, digits: string) => Promise<unknown>
): (digits: string) => Promise<void> {
  const inTurn = createTurns();
  let waiting = '';
  let sent = 0;

  async function sendWaiting(): Promise<void> {
    while (waiting !== '') {
      const digits = waiting.slice(0, MAX_DIGITS_AT_ONCE);
      const sequence = (sent += 1);

      waiting = waiting.slice(digits.length);
      await retryWhileOffline(() => send(sequence, digits));
    }
  }

  return (digits) => {
    waiting += digits;

    return inTurn(sendWaiting);
  };
}
