import { createMailboxes, type Mailboxes } from '@farline/common/backend/mailboxes';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';

import { portsWith } from '../addresses';

export function openMailboxes(options: FirebaseOptions): Mailboxes {
  const db = getFirestore(initializeApp(options));
  connectFirestoreEmulator(db, 'localhost', portsWith('web', location.port).firestore);

  return createMailboxes(db);
}
