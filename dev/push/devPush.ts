import type { Cancel } from '@farline/common/cancel';

import type { Push } from '@/services/push/push';

import { commandsAt } from '../stand-ins/commandClient';
import type { PushMessage } from './inboxes';
import type { PushCommands } from './pushCommands';

type Listener = (message: PushMessage) => void;

const RETRY_MS = 1000;

/** Hears pushes by long polling, the one way that Hermes, browsers and Node 20 all have. */
export function createDevPush(origin: string, installName: string): Push {
  const ask = commandsAt<PushCommands>(`${origin}/push`);
  const listeners = new Set<Listener>();
  let stopPolling: Cancel | undefined;

  function startPolling(): Cancel {
    const polling = new AbortController();
    let retry: ReturnType<typeof setTimeout> | undefined;

    function poll(receivedIds: string[]) {
      ask('collect', { installName, receivedIds }, polling.signal).then(
        (envelopes) => {
          if (polling.signal.aborted) return;

          poll(envelopes.map((envelope) => envelope.id));
          for (const { message } of envelopes) listeners.forEach((listener) => listener(message));
        },
        () => {
          if (!polling.signal.aborted) retry = setTimeout(() => poll(receivedIds), RETRY_MS);
        }
      );
    }

    poll([]);

    return () => {
      polling.abort();
      clearTimeout(retry);
    };
  }

  function listen(listener: Listener): Cancel {
    if (listeners.size === 0) stopPolling = startPolling();
    listeners.add(listener);

    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) stopPolling?.();
    };
  }

  return {
    register: () => ask('register', { installName }),

    onIncoming: (handler) =>
      listen((message) => {
        if (message.type === 'call') handler(message.push).catch(console.error);
      }),

    onTokenRefresh: (handler) =>
      listen((message) => {
        if (message.type === 'tokens') handler(message.tokens);
      }),
  };
}
