import type { Firestore } from 'firebase-admin/firestore';

import { collectionOf, documentOf } from '../core/collections';

export interface Rate {
  /** ISO 3166, such as "JM". */
  countryCode: string;
  /** The first digits of an E.164 number, without the plus. */
  prefix: string;
  name: string;
  centsPerMinute: number;
  updatedAt: number;
}

export type NewRate = Omit<Rate, 'updatedAt'>;

/** Each load writes a table of its own. A table that is named in neither field is rubbish. */
interface TablesInUse {
  /** The table that prices calls. */
  liveId?: string;
  /** The table of the load that began last, which alone may go live. */
  newestId: string;
}

export function rateData(db: Firestore) {
  return {
    inUse: documentOf<TablesInUse>(db, 'rateSettings/tablesInUse'),
    tables: db.collection('rateTables'),
    ratesOf: (tableId: string) => collectionOf<Rate>(db, `rateTables/${tableId}/rates`),
  };
}
