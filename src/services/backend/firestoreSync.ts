import { askFirestore, watchServer } from '@farline/common/backend/firestoreRequests';
import { paths } from '@farline/common/api/paths';
import {
  collection,
  doc,
  getDocFromServer,
  query,
  runTransaction,
  serverTimestamp,
  Timestamp,
  where,
  type DocumentSnapshot,
  type Firestore,
  type Transaction,
} from 'firebase/firestore';

import type { SyncedName, SyncSource, Version } from './backend';

function versionOf<Item>(snapshot: DocumentSnapshot): Version<Item> {
  const { updatedAt, ...fields } = snapshot.data() as { updatedAt: Timestamp };

  return {
    id: snapshot.id,
    item: 'deleted' in fields ? null : (fields as Item),
    updatedAt: updatedAt.toMillis(),
  };
}

export function firestoreSync(db: Firestore, userId: string): SyncSource {
  const collectionNamed = (name: SyncedName) => collection(db, paths.user(userId), name);

  // A transaction fails while offline. A plain write would wait in a second queue, the SDK's own.
  const onServer = <Result>(work: (transaction: Transaction) => Promise<Result>) =>
    askFirestore(runTransaction(db, work, { maxAttempts: 2 }));

  return {
    watchChanges: (name, since, listener) =>
      watchServer(
        query(collectionNamed(name), where('updatedAt', '>', Timestamp.fromMillis(since))),
        (snapshot) => listener(snapshot.docs.map((changed) => versionOf(changed)))
      ),

    async write({ collection: name, id, change }) {
      const ref = doc(collectionNamed(name), id);
      const updatedAt = serverTimestamp();

      await onServer(async (transaction) => {
        if ((await transaction.get(ref)).get('deleted') === true) return;

        if (change) transaction.set(ref, { ...change, updatedAt }, { merge: true });
        else transaction.set(ref, { deleted: true, updatedAt });
      });

      return versionOf(await askFirestore(getDocFromServer(ref)));
    },
  };
}
