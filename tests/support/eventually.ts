import pRetry from 'p-retry';

export const PATIENCE_MS = 25_000;

const RETRIES = { retries: Infinity, minTimeout: 10, maxTimeout: 100, maxRetryTime: PATIENCE_MS };

/** Waits until `look` finds something, since a vendor takes its own time. */
export function eventually<Found>(what: string, look: () => Found | Promise<Found>) {
  return pRetry(async () => {
    const found = await look();
    if (!found) throw new Error(`Gave up waiting for ${what}.`);

    return found;
  }, RETRIES);
}
