import { setImmediate } from 'node:timers/promises';

/** Waits until every promise that needs no timer has settled. */
export const settle = () => setImmediate();

export const isPending = (promise: Promise<unknown>) =>
  Promise.race([promise.then(() => false), settle().then(() => true)]);
