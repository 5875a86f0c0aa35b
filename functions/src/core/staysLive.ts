import { Refusal } from '@farline/common/api/errors';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { userData } from './collections';

/** Reads the user inside the transaction, so that its writes cannot land after a deletion. */
export async function staysLive(db: Firestore, tx: Transaction, userId: string): Promise<boolean> {
  return (await tx.get(userData(db, userId).user)).data()?.deletedAt === null;
}

export async function requireStaysLive(db: Firestore, tx: Transaction, userId: string) {
  if (!(await staysLive(db, tx, userId))) throw new Refusal('account-deleted');
}
