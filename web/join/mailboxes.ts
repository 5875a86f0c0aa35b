import { createMailboxes, type Mailboxes } from '@farline/common/backend/mailboxes';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { getFirestore } from 'firebase/firestore';

export function openMailboxes(options: FirebaseOptions): Mailboxes {
  return createMailboxes(getFirestore(initializeApp(options)));
}
