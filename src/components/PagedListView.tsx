import { Refusal } from '@farline/common/api/errors';
import { useEffect, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useOnline } from '@/hooks/useApp';
import type { PagedList } from '@/stores/sync/pagedList';

import { column } from './Layout';
import { ErrorState, LoadingState } from './States';

interface PagedListViewProps<Item> {
  list: PagedList<Item>;
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
  header?: ReactElement;
}

export function PagedListView<Item extends { id: string }>(props: PagedListViewProps<Item>) {
  const { list, renderItem, empty, header } = props;
  const { items, status } = useStore(list.store);
  const online = useOnline();

  useEffect(() => list.follow(), [list, online]);

  function retry(): void {
    list.follow();
    void list.loadMore();
  }

  function ending(): ReactElement | null {
    if (status === 'failed' || (!items && !online)) {
      return <ErrorState error={new Refusal(online ? 'timeout' : 'offline')} onRetry={retry} />;
    }

    if (!items || status === 'loading') return <LoadingState />;

    return items.length === 0 ? empty : null;
  }

  return (
    <FlatList
      data={items}
      renderItem={({ item }) => renderItem(item)}
      onEndReached={() => void list.loadMore()}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListFooterComponent={ending()}
      ListFooterComponentStyle={styles.grow}
      contentContainerStyle={[column, styles.grow]}
    />
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
});
