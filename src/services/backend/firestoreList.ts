import { askFirestore, watchServer } from '@farline/common/backend/firestoreRequests';
import {
  documentId,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  type Query,
  type QuerySnapshot,
} from 'firebase/firestore';

import { PAGE_SIZE, type ListSource } from './backend';

export function firestoreList<Item extends { id: string }>(
  all: Query,
  timeField: keyof Item & string
): ListSource<Item> {
  const page = query(
    all,
    orderBy(timeField, 'desc'),
    orderBy(documentId(), 'desc'),
    limit(PAGE_SIZE)
  );
  const itemsOf = (snapshot: QuerySnapshot) => snapshot.docs.map((found) => found.data() as Item);

  return {
    watchFirstPage: (listener, onError) =>
      watchServer(page, (snapshot) => listener(itemsOf(snapshot)), onError),

    readPageAfter: (last) =>
      askFirestore(getDocsFromServer(query(page, startAfter(last[timeField], last.id)))).then(
        itemsOf
      ),
  };
}
