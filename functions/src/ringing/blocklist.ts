import type { Firestore } from 'firebase-admin/firestore';

import { userData } from '../core/collections';

export async function isBlocked(
  db: Firestore,
  userId: string,
  field: 'phoneE164' | 'blockedUserId',
  caller: string
): Promise<boolean> {
  const entries = await userData(db, userId).blocklist.where(field, '==', caller).limit(1).get();

  return !entries.empty;
}
