import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  where,
} from 'firebase/firestore';

import { seed, whoMay } from '../support/rulesProject';

const OWNED = { userId: 'owner', ownerId: 'owner', deletedAt: null };

const READ_BY_OWNER = [
  'users/owner',
  'users/owner/credit/balance',
  'users/owner/ledger/one',
  'users/owner/calls/one',
  'users/owner/numbers/one',
  'users/owner/voicemails/one',
  'users/owner/texts/one',
  'users/owner/textThreads/one',
  'rooms/one',
];

const SERVER_ONLY = [
  'users/owner/rateLimits/one',
  'users/owner/subscriptions/one',
  'users/owner/deletedVoicemails/one',
  'lines/owner',
  'rentals/owner',
  'grants/one',
  'receipts/one',
  'abandonedCalls/one',
  'seatings/one',
  'vacatedSeats/one',
  'mailboxes/one',
  'rateLimits/one',
  'rateSettings/tablesInUse',
  'rateTables/one/rates/33',
];

describe.each([
  ...READ_BY_OWNER.map((path) => [path, ['owner']]),
  ...SERVER_ONLY.map((path) => [path, []]),
])('%s', (path, readers) => {
  beforeEach(() => seed(path, OWNED));

  test(`is read by ${readers[0] ?? 'nobody'}`, async () => {
    expect(await whoMay((db) => getDoc(doc(db, path)))).toEqual(readers);
  });

  test('is created, changed and deleted by nobody', async () => {
    const writers = [
      ...(await whoMay((db) => setDoc(doc(db, `${path}-new`), OWNED))),
      ...(await whoMay((db) => setDoc(doc(db, path), { ...OWNED, cents: 1 }))),
      ...(await whoMay((db) => deleteDoc(doc(db, path)))),
    ];

    expect(writers).toEqual([]);
  });
});

test('a deleted user’s token reads nothing', async () => {
  await seed('users/owner', { deletedAt: 1 });

  expect(await whoMay((db) => getDocs(collection(db, 'users/owner/calls')))).toEqual([]);
});

test('only the owner lists their rooms', async () => {
  const list = (db) => getDocs(query(collection(db, 'rooms'), where('ownerId', '==', 'owner')));

  expect(await whoMay(list)).toEqual(['owner']);
});

test.each(['users', 'rooms', 'mailboxes', 'signals', 'calls'])(
  'nobody lists all %s',
  async (name) => {
    expect(await whoMay((db) => getDocs(collectionGroup(db, name)))).toEqual([]);
  }
);

describe('a mailbox’s signals', () => {
  const expireIn = (ms) => seed('mailboxes/secret', { expiresAt: new Date(Date.now() + ms) });
  const signals = (db) => collection(db, 'mailboxes/secret/signals');

  test('are read by whoever holds its id', async () => {
    await expireIn(60_000);

    expect(await whoMay((db) => getDocs(signals(db)))).toEqual(['signed out', 'other', 'owner']);
  });

  test('are read by nobody once it has expired', async () => {
    await expireIn(-1);

    expect(await whoMay((db) => getDocs(signals(db)))).toEqual([]);
  });

  test('are written by nobody', async () => {
    await expireIn(60_000);

    expect(await whoMay((db) => setDoc(doc(signals(db)), {}))).toEqual([]);
  });
});
