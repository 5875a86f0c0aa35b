import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

/** Reads inside the transaction when there is one. Null for a document that does not exist. */
export async function readDocument<Shape>(
  document: DocumentReference<Shape>,
  tx?: Transaction
): Promise<Shape | null> {
  return (await (tx ? tx.get(document) : document.get())).data() ?? null;
}
