import { errorCodeOf } from '@farline/common/api/errors';
import type { Cancel } from '@farline/common/cancel';
import { createTurns } from '@farline/common/inTurn';

import type { Edit, Synced, SyncedName, SyncSource } from '@/services/backend/backend';

import type { Cache } from './cache';
import { createReplica, type Replica } from './replica';

export const RETRY_MS = 10_000;

const NAMES = ['contacts', 'blocklist', 'settings'] as const;

type Replicas = { [Name in SyncedName]: Replica<Synced[Name]> };

/** The user's own documents: edited on the device at once, and sent in order when possible. */
export function createSync(source: SyncSource, cache: Cache, onRefused: (edit: Edit) => void) {
  const queue = cache.store<{ edits: Edit[] }>('queue', { edits: [] });
  const replicas: Replicas = {
    contacts: createReplica('contacts', cache, queue),
    blocklist: createReplica('blocklist', cache, queue),
    settings: createReplica('settings', cache, queue),
  };

  const inTurn = createTurns();
  let connected = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function send<Name extends SyncedName>(edit: Edit<Name>): Promise<void> {
    try {
      replicas[edit.collection].confirm(await source.write(edit));
    } catch (error) {
      // After a sign-out the server refuses everything, which says nothing about the edit.
      if (errorCodeOf(error) !== 'not-allowed' || !connected) throw error;

      onRefused(edit);
    }
  }

  async function sendAll(): Promise<void> {
    const [next] = queue.getState().edits;
    if (!next || !connected) return;

    await send(next);
    queue.setState(({ edits }) => ({ edits: edits.slice(1) }));

    return sendAll();
  }

  function flush(): Promise<void> {
    return inTurn(sendAll).catch(() => {
      clearTimeout(retryTimer);
      if (connected) retryTimer = setTimeout(() => void flush(), RETRY_MS);
    });
  }

  function watch<Name extends SyncedName>(name: Name): Cancel {
    return source.watchChanges(name, replicas[name].syncedUpTo(), replicas[name].catchUp);
  }

  return {
    contacts: replicas.contacts.store,
    blocklist: replicas.blocklist.store,
    settings: replicas.settings.store,
    queue,
    flush,

    /** Resolves once the edit is safe on this device. */
    async edit<Name extends SyncedName>(edit: Edit<Name>): Promise<void> {
      queue.setState(({ edits }) => ({ edits: [...edits, edit] }));
      void flush();

      await cache.saved();
    },

    connect(): Cancel {
      const subscriptions = NAMES.map(watch);

      connected = true;
      void flush();

      return () => {
        connected = false;
        clearTimeout(retryTimer);
        subscriptions.forEach((cancel) => cancel());
      };
    },
  };
}

export type Sync = ReturnType<typeof createSync>;
