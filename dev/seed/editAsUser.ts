import { paths } from '@farline/common/api/paths';
import { doc, serverTimestamp, setDoc } from 'firebase/firestore/lite';

import type { Edit } from '@/services/backend/backend';

import type { TestUser } from './testUser';

/** Writes a contact, blocklist entry or setting through the rules, as another device would. */
export function editAsUser(user: TestUser, { collection, id, change }: Edit): Promise<void> {
  const document = doc(user.db, paths.user(user.id), collection, id);

  return setDoc(document, { ...change, updatedAt: serverTimestamp() }, { merge: true });
}
