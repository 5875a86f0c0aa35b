import pRetry from 'p-retry';

const PATIENCE = { retries: Infinity, minTimeout: 10, maxTimeout: 500, maxRetryTime: 30_000 };

/** Waits until `look` finds something, since a vendor takes its own time. */
export function eventually<Found>(what: string, look: () => Found | Promise<Found>) {
  return pRetry(async () => {
    const found = await look();
    if (!found) throw new Error(`Gave up waiting for ${what}.`);

    return found;
  }, PATIENCE);
}
