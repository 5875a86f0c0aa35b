import pRetry from 'p-retry';

import { errorCodeOf } from '../api/errors';
import { RECONNECT_MS } from '../api/limits';

export function isNetworkFailure(error: unknown): boolean {
  return ['offline', 'timeout'].includes(errorCodeOf(error));
}

/** Repeats a request that is safe to repeat, for as long as a call waits for its network. */
export function retryWhileOffline<Reply>(request: () => Promise<Reply>): Promise<Reply> {
  return pRetry(request, {
    retries: Infinity,
    minTimeout: 100,
    maxTimeout: 1000,
    maxRetryTime: RECONNECT_MS,
    shouldRetry: ({ error }) => isNetworkFailure(error),
  });
}
