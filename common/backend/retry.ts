import pRetry from 'p-retry';

import { errorCodeOf } from '../api/errors';
import { RECONNECT_MS } from '../api/limits';

const isNetworkFailure = (error: unknown) => ['offline', 'timeout'].includes(errorCodeOf(error));

/**
 * Repeats a request that is safe to repeat, for as long as a call waits for its network. A first
 * try that hangs for all of that time still gets a second.
 */
export function retryWhileOffline<Reply>(request: () => Promise<Reply>): Promise<Reply> {
  const giveUpAt = Date.now() + RECONNECT_MS;

  return pRetry(request, {
    retries: Infinity,
    minTimeout: 100,
    maxTimeout: 1000,
    shouldRetry: ({ error, attemptNumber }) =>
      isNetworkFailure(error) && (attemptNumber === 1 || Date.now() < giveUpAt),
  });
}
