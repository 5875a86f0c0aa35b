import { ignore } from '@farline/common/ignore';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Storage } from '@/services/storage/storage';

/** Stored with every value. Raising it needs a `migrate` step below, and a test of that step. */
export const FORMAT_VERSION = 1;

/** State that survives a restart. */
export interface Cache {
  store<State extends object>(name: string, initial: State): StoreApi<State>;
  /** Resolves once every store made so far holds what was saved. */
  loaded(): Promise<unknown>;
  /** Resolves once every change so far is saved, and rejects if the latest could not be. */
  saved(): Promise<unknown>;
  /** Erases everything, and saves nothing afterwards. */
  clear(): Promise<void>;
}

export function createCache(storage: Storage, owner: string): Cache {
  const prefix = `farline/${owner}/`;
  const loading: Promise<void>[] = [];

  let saving: Promise<unknown> = Promise.resolve();
  let cleared = false;

  const backing = {
    getItem: (key: string) => storage.getItem(key),
    removeItem: (key: string) => storage.multiRemove([key]),

    setItem(key: string, value: string): void {
      if (cleared) return;

      saving = storage.setItem(key, value);

      // What came from the server can be read again. An edit awaits `saved`, and so sees this.
      saving.catch(ignore);
    },
  };

  return {
    store(name, initial) {
      const store = createStore(
        persist(() => initial, {
          name: prefix + name,
          version: FORMAT_VERSION,
          storage: createJSONStorage(() => backing),
          skipHydration: true,
        })
      );

      loading.push(Promise.resolve(store.persist.rehydrate()));

      return store;
    },

    loaded: () => Promise.all(loading),

    saved: () => saving,

    async clear() {
      cleared = true;
      await saving.catch(ignore);

      const keys = await storage.getAllKeys();
      await storage.multiRemove(keys.filter((key) => key.startsWith(prefix)));
    },
  };
}
