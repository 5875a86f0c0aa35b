import type { LedgerEntry } from '@farline/common/api/documents';
import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';

import { userData } from '../core/collections';
import { readDocument } from '../core/readDocument';

export async function readBalance(db: Firestore, userId: string, tx?: Transaction) {
  return (await readDocument(userData(db, userId).balance, tx))?.cents ?? 0;
}

/** An entry's id comes from its cause, so one cause can never have two entries. */
export function entryFor(db: Firestore, cause: Pick<LedgerEntry, 'userId' | 'kind' | 'refId'>) {
  const id = cause.refId ? `${cause.kind}-${cause.refId}` : cause.kind;

  return userData(db, cause.userId).ledger.doc(id);
}

/** The only way that credit changes. Posting a cause again fails the whole transaction. */
export function postEntry(db: Firestore, tx: Transaction, entry: Omit<LedgerEntry, 'id'>): void {
  const document = entryFor(db, entry);
  const cents = FieldValue.increment(entry.amountCents);

  tx.create(document, { id: document.id, ...entry });
  tx.set(userData(db, entry.userId).balance, { cents }, { merge: true });
}
