import { askFirestore, watchServer } from '@farline/common/backend/firestoreRequests';
import type { Balance, PhoneNumber } from '@farline/common/api/documents';
import { paths } from '@farline/common/api/paths';
import { createCallRecords } from '@farline/common/backend/callRecords';
import { createFunctionCaller } from '@farline/common/backend/functionCalls';
import { createMailboxes } from '@farline/common/backend/mailboxes';
import type { FirebaseApp } from 'firebase/app';
import {
  collection,
  doc,
  getFirestore,
  limit,
  query,
  setDoc,
  where,
  type Firestore,
  type QueryConstraint,
} from 'firebase/firestore';

import type { Backend, UserRecords } from './backend';
import { firestoreList } from './firestoreList';
import { firestoreSync } from './firestoreSync';

/** The badge shows no more than this, so no more is read. */
const MOST_UNSEEN_CALLS = 99;

function recordsOf(db: Firestore, userId: string): UserRecords {
  const find = (path: string, ...filters: QueryConstraint[]) =>
    query(collection(db, path), ...filters);

  return {
    calls: createCallRecords(db, userId),
    sync: firestoreSync(db, userId),

    rooms: firestoreList(
      find(paths.rooms, where('ownerId', '==', userId), where('privateTo', '==', null)),
      'lastActiveAt'
    ),
    recents: firestoreList(find(paths.calls(userId)), 'startedAt'),
    ledger: firestoreList(find(paths.ledger(userId)), 'createdAt'),
    voicemails: firestoreList(find(paths.voicemails(userId)), 'receivedAt'),
    textThreads: firestoreList(find(paths.textThreads(userId)), 'receivedAt'),
    textsIn: (threadId) =>
      firestoreList(find(paths.texts(userId), where('threadId', '==', threadId)), 'receivedAt'),

    watchBalance: (listener) =>
      watchServer(doc(db, paths.balance(userId)).parent, ({ docs: [balance] }) =>
        listener(balance ? (balance.data() as Balance).cents : 0)
      ),

    watchNumber: (listener) =>
      watchServer(
        find(paths.numbers(userId), where('status', 'in', ['active', 'grace', 'expired'])),
        ({ docs: [number] }) => listener(number ? (number.data() as PhoneNumber) : null)
      ),

    watchUnseenCalls: (listener) =>
      watchServer(
        find(paths.calls(userId), where('seen', '==', false), limit(MOST_UNSEEN_CALLS)),
        (unseen) => listener(unseen.size)
      ),

    setDeviceToken: (deviceId, token) =>
      askFirestore(setDoc(doc(db, paths.deviceTokens(userId), deviceId), token)),
  };
}

export function createFirebaseBackend(app: FirebaseApp, webOrigin: string): Backend {
  const db = getFirestore(app);

  return {
    call: createFunctionCaller(app, webOrigin),
    mailboxes: createMailboxes(db),
    recordsOf: (userId) => recordsOf(db, userId),
  };
}
