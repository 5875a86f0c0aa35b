import { Refusal } from '@farline/common/api/errors';

import { createCache } from '@/stores/sync/cache';
import { createSync } from '@/stores/sync/sync';

export function createMemoryStorage(entries = {}) {
  const values = new Map(Object.entries(entries));

  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    getAllKeys: async () => [...values.keys()],
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

/** One user's contacts on a server in memory. It refuses a contact with no name, as the rules do. */
export function createContactServer() {
  const versions = new Map();
  const watchers = new Set();
  let time = 0;

  function write({ id, change }) {
    if (change?.name === '') throw new Refusal('not-allowed');

    const before = versions.get(id)?.item;
    if (before !== null) {
      versions.set(id, { id, item: change && { ...before, ...change }, updatedAt: (time += 1) });
      watchers.forEach((report) => report());
    }

    return versions.get(id);
  }

  const changedSince = (since) => [...versions.values()].filter((one) => one.updatedAt > since);

  return { watchers, write, changedSince };
}

/** The real cache and queue, on a device that can go offline and restart. */
export async function startDevice(server) {
  const storage = createMemoryStorage();
  const seen = { refused: [], documentsRead: 0 };
  let online = true;
  let sync;
  let shutDown;

  async function launch() {
    let running = true;

    const source = {
      watchChanges(collection, since, listener) {
        function report() {
          if (!online || collection !== 'contacts') return;

          seen.documentsRead += server.changedSince(since).length;
          listener(server.changedSince(since));
        }

        server.watchers.add(report);
        report();

        return () => server.watchers.delete(report);
      },

      // The network can also fail between the write and its reply.
      async write(edit) {
        const version = await (online && server.write(edit));
        if (!version || !online || !running) throw new Refusal('offline');

        return version;
      },
    };

    const cache = createCache(storage, 'user');
    sync = createSync(source, cache, ({ id }) => seen.refused.push(id));
    await cache.loaded();

    const disconnect = sync.connect();
    shutDown = () => {
      running = false;
      disconnect();
    };
  }

  await launch();

  return {
    seen,
    save: (id, name) => sync.edit({ collection: 'contacts', id, change: { name } }),
    remove: (id) => sync.edit({ collection: 'contacts', id, change: null }),
    flush: () => sync.flush(),

    names: () =>
      Object.fromEntries(
        Array.from(sync.contacts.getState().items, ([id, { name }]) => [id, name])
      ),

    setOnline(isOnline) {
      online = isOnline;
      server.watchers.forEach((report) => report());
    },

    restart() {
      shutDown();

      return launch();
    },
  };
}
