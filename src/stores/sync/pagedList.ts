import { REQUEST_DEADLINE_MS } from '@farline/common/api/limits';
import type { Cancel } from '@farline/common/cancel';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { PAGE_SIZE, type ListSource } from '@/services/backend/backend';

export interface ListState<Item> {
  /** Null until the cache or the server has given a first page. */
  items: Item[] | null;
  hasMore: boolean;
  status: 'idle' | 'loading' | 'failed';
}

/** A list whose first page is live and cached, and whose older pages are read on demand. */
export interface PagedList<Item> {
  store: StoreApi<ListState<Item>>;
  /** Starts listening if it has not yet, and starts again after a failure. */
  follow(): void;
  loadMore(): Promise<void>;
  /** Shows a change at once, also on an older page, which no listener covers. Null removes. */
  patch(id: string, change: Partial<Item> | null): void;
  stop(): void;
}

export type FirstPage<Item> = StoreApi<{ items: Item[] | null }>;

export function createPagedList<Item extends { id: string }>(
  source: ListSource<Item>,
  firstPage: FirstPage<Item> = createStore(() => ({ items: null }))
): PagedList<Item> {
  const store = createStore<ListState<Item>>(() => ({
    items: null,
    hasMore: false,
    status: 'idle',
  }));

  let stopWatching: Cancel | null = null;
  let deadline: ReturnType<typeof setTimeout> | undefined;

  /** Older pages are kept only where they still join up with the new first page. */
  function showFirstPage(page: Item[]): void {
    const { items: shown, hasMore } = store.getState();
    const isFull = page.length === PAGE_SIZE;
    const seam = shown?.findIndex(({ id }) => id === page.at(-1)?.id) ?? -1;

    const after = shown && isFull && seam >= 0 ? shown.slice(seam + 1) : [];
    const older = after.filter(({ id }) => !page.some((item) => item.id === id));

    store.setState({ items: [...page, ...older], hasMore: older.length > 0 ? hasMore : isFull });
  }

  function stop(): void {
    clearTimeout(deadline);
    stopWatching?.();
    stopWatching = null;
  }

  const fail = () => store.setState({ status: 'failed' });

  firstPage.subscribe(({ items }) => items && showFirstPage(items));

  return {
    store,
    stop,

    follow() {
      if (stopWatching && store.getState().status !== 'failed') return;

      stop();
      store.setState({ status: 'idle' });
      deadline = setTimeout(() => store.getState().items ?? fail(), REQUEST_DEADLINE_MS);

      stopWatching = source.watchFirstPage((items) => {
        clearTimeout(deadline);
        firstPage.setState({ items });
        store.setState({ status: 'idle' });
      }, fail);
    },

    async loadMore() {
      const { items, hasMore, status } = store.getState();
      const last = items?.at(-1);
      if (!last || !hasMore || status !== 'idle') return;

      store.setState({ status: 'loading' });

      await source.readPageAfter(last).then((page) => {
        const shown = store.getState().items ?? [];
        const stillJoins = shown.at(-1)?.id === last.id;

        if (stillJoins)
          store.setState({ items: [...shown, ...page], hasMore: page.length === PAGE_SIZE });
        store.setState({ status: 'idle' });
      }, fail);
    },

    patch(id, change) {
      const patched = (item: Item) => (change ? [{ ...item, ...change }] : []);

      store.setState(({ items }) => ({
        items: items && items.flatMap((item) => (item.id === id ? patched(item) : [item])),
      }));
    },
  };
}
