import { PAGE_SIZE } from '@/services/backend/backend';

import { createPagedList } from './pagedList';

function followList(length) {
  const all = Array.from({ length }, (_item, index) => ({ id: `old-${index}` }));
  const readPageAfter = jest.fn(async (last) =>
    all.slice(all.indexOf(last) + 1).slice(0, PAGE_SIZE)
  );
  let publish;

  const list = createPagedList({
    readPageAfter,

    watchFirstPage(listener) {
      publish = () => listener(all.slice(0, PAGE_SIZE));
      publish();

      return () => {};
    },
  });
  list.follow();

  return { list, all, publish, readPageAfter, state: list.store.getState };
}

test('only the first page is read at first', () => {
  const { state } = followList(1000);

  expect(state().items).toHaveLength(PAGE_SIZE);
});

test('older pages are read until the list ends', async () => {
  const { list, all, state } = followList(PAGE_SIZE + 5);

  await list.loadMore();

  expect(state()).toMatchObject({ items: all, hasMore: false });
});

test('a new item leaves no gap before the older pages', async () => {
  const { list, all, publish, state } = followList(PAGE_SIZE + 5);
  await list.loadMore();

  all.unshift({ id: 'new' });
  publish();

  expect(state().items).toEqual(all);
});

test('a deleted item leaves nothing doubled', async () => {
  const { list, all, publish, state } = followList(PAGE_SIZE + 5);
  await list.loadMore();

  all.shift();
  publish();

  expect(state().items).toEqual(all);
});

test('a page that fails to load keeps what is shown', async () => {
  const { list, all, readPageAfter, state } = followList(100);
  readPageAfter.mockRejectedValue(new Error('Offline'));

  await list.loadMore();

  expect(state()).toMatchObject({ status: 'failed', items: all.slice(0, PAGE_SIZE) });
});
