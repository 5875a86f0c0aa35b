import { setMaxListeners } from 'node:events';

import pRetry from 'p-retry';

import type { CarrierEvent } from '../../functions/src/seams/carrier';
import { SIGNATURE_HEADER, signatureOf } from './eventSignature';

// About a minute in all, which outlasts a restart of the emulators.
const RETRIES = { retries: 16, minTimeout: 100, maxTimeout: 5000 };

/**
 * Posts signed events in the background. A command's reply must never wait for one, since the
 * Functions emulator runs one call at a time and may be inside the call that sent the command.
 */
export function createEventOutbox(url: string, retries = RETRIES) {
  const pending = new Set<Promise<void>>();
  const stopping = new AbortController();
  const { signal } = stopping;
  setMaxListeners(Infinity, signal);

  async function post(body: string) {
    const headers = { 'content-type': 'application/json', [SIGNATURE_HEADER]: signatureOf(body) };
    const response = await fetch(url, { method: 'POST', headers, body, signal });
    const reply = await response.text();

    if (!response.ok) throw new Error(`${url} answered ${response.status}: ${reply}`);
  }

  return {
    send(event: CarrierEvent) {
      const delivery = pRetry(() => post(JSON.stringify(event)), { ...retries, signal }).finally(
        () => pending.delete(delivery)
      );

      pending.add(delivery);
      delivery.catch((error: unknown) => {
        if (!signal.aborted) console.error(`Gave up a "${event.type}" event. ${String(error)}`);
      });
    },

    /** Also waits for the events that these ones cause. Fails if one of them is given up. */
    async delivered() {
      while (pending.size > 0) await Promise.all(pending);
    },

    stop: () => stopping.abort(),
  };
}

export type EventOutbox = ReturnType<typeof createEventOutbox>;
