import { LowSync } from 'lowdb';
import { JSONFileSync } from 'lowdb/node';

/** A list that survives a restart. Change it through `update`, which saves it. */
export type SavedList<Item> = LowSync<Item[]>;

export function openSavedList<Item>(file: string): SavedList<Item> {
  const list = new LowSync(new JSONFileSync<Item[]>(file), []);
  list.read();

  return list;
}
