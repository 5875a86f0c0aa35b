import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Edit, Synced, SyncedName, Version } from '@/services/backend/backend';

import type { Cache } from './cache';

export interface ReplicaState<Item> {
  /** What the server has, with this device's queued edits on top. */
  items: Map<string, Item>;
  pendingIds: Set<string>;
  /** False until the server has answered once, on any launch. */
  loaded: boolean;
}

/** This device's copy of one synced collection. */
export interface Replica<Item> {
  store: StoreApi<ReplicaState<Item>>;
  /** Everything up to this time is in the copy. */
  syncedUpTo(): number;
  catchUp(versions: Version<Item>[]): void;
  /** Takes one document ahead of its turn, which says nothing about the others. */
  confirm(version: Version<Item>): void;
}

interface Saved<Item> {
  versions: Record<string, Version<Item>>;
  upTo: number | null;
}

export function createReplica<Name extends SyncedName>(
  name: Name,
  cache: Cache,
  queue: StoreApi<{ edits: Edit[] }>
): Replica<Synced[Name]> {
  type Item = Synced[Name];

  const saved = cache.store<Saved<Item>>(name, { versions: {}, upTo: null });
  const ownEdits = ({ edits } = queue.getState()) =>
    edits.filter((edit) => edit.collection === name);

  function combine(): ReplicaState<Item> {
    const { versions, upTo } = saved.getState();
    const items = new Map<string, Item>();
    const edits = ownEdits();

    for (const { id, item } of Object.values(versions)) {
      if (item) items.set(id, item);
    }

    for (const { id, change } of edits) {
      const isDeleted = change === null || versions[id]?.item === null;

      if (isDeleted) items.delete(id);
      else items.set(id, { ...items.get(id), ...change } as Item);
    }

    return { items, pendingIds: new Set(edits.map(({ id }) => id)), loaded: upTo !== null };
  }

  function save(arrived: Version<Item>[], upTo: number | null): void {
    const { versions, upTo: before } = saved.getState();
    const newer = arrived.filter(({ id, updatedAt }) => updatedAt > (versions[id]?.updatedAt ?? 0));
    if (newer.length === 0 && upTo === before) return;

    const byId = Object.fromEntries(newer.map((version) => [version.id, version]));
    saved.setState({ versions: { ...versions, ...byId }, upTo });
  }

  const store = createStore(combine);
  const syncedUpTo = () => saved.getState().upTo ?? 0;

  saved.subscribe(() => store.setState(combine()));

  queue.subscribe((now, before) => {
    if (!shallow(ownEdits(now), ownEdits(before))) store.setState(combine());
  });

  return {
    store,
    syncedUpTo,

    catchUp: (versions) =>
      save(
        versions,
        versions.reduce((latest, { updatedAt }) => Math.max(latest, updatedAt), syncedUpTo())
      ),

    confirm: (version) => save([version], saved.getState().upTo),
  };
}
