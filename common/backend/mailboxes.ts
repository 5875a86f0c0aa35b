import {
  collection,
  disableNetwork,
  enableNetwork,
  onSnapshot,
  orderBy,
  query,
  type Firestore,
} from 'firebase/firestore';

import { paths } from '../api/paths';
import type { RoomSignal } from '../api/seats';
import type { Cancel } from '../cancel';

export interface Mailboxes {
  /** Delivers each signal once. */
  watch(mailboxId: string, listener: (signal: RoomSignal) => void): Cancel;
  /** Opens a new connection, since one that died with its network takes long to say so. */
  reconnect(): Promise<void>;
}

export function createMailboxes(db: Firestore): Mailboxes {
  return {
    watch: (mailboxId, listener) =>
      onSnapshot(query(collection(db, paths.signals(mailboxId)), orderBy('order')), (snapshot) => {
        for (const change of snapshot.docChanges()) {
          if (change.type === 'added') listener(change.doc.get('signal') as RoomSignal);
        }
      }),

    async reconnect() {
      await disableNetwork(db);
      await enableNetwork(db);
    },
  };
}
