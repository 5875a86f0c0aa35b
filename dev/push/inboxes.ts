import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';

import { APP_RING_MS } from '@farline/common/api/limits';
import type { IncomingCallPush } from '@farline/common/api/ringing';

import type { PushTokens } from '@/services/push/push';

import type { Clock } from '../../functions/src/seams/scheduler';

export type PushMessage =
  { type: 'call'; push: IncomingCallPush } | { type: 'tokens'; tokens: PushTokens };

interface Envelope {
  id: string;
  installName: string;
  expiresAt: number;
  message: PushMessage;
}

// Well under the minute after which iOS gives up on a request.
const LONGEST_WAIT_MS = 20_000;

/** Keeps each message until its install confirms it, or until no call could still be ringing. */
export function createInboxes(clock: Clock) {
  let envelopes: Envelope[] = [];
  const arrivals = new EventEmitter().setMaxListeners(Infinity);

  const waitingFor = (installName: string) =>
    envelopes.filter((envelope) => envelope.installName === installName);

  return {
    add(installName: string, message: PushMessage) {
      const expiresAt = clock.now() + APP_RING_MS;

      envelopes.push({ id: randomUUID(), installName, expiresAt, message });
      arrivals.emit(`for ${installName}`);
    },

    /** Drops the messages that were received, then waits a while for others. */
    async collect({ installName, receivedIds }: { installName: string; receivedIds: string[] }) {
      envelopes = envelopes.filter(
        ({ id, expiresAt }) => !receivedIds.includes(id) && expiresAt > clock.now()
      );

      if (waitingFor(installName).length === 0) {
        const signal = AbortSignal.timeout(LONGEST_WAIT_MS);
        await Promise.allSettled([once(arrivals, `for ${installName}`, { signal })]);
      }

      return waitingFor(installName);
    },
  };
}
