import { useStore } from 'zustand';

import type { PagedList } from '@/stores/sync/pagedList';

export function useListItem<Item extends { id: string }>(list: PagedList<Item>, id: string) {
  return useStore(list.store, ({ items }) => items?.find((item) => item.id === id));
}
