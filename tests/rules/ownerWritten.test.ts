import { DEFAULT_TOGGLES } from '@farline/common/api/documents';
import { deleteDoc, doc, getDoc, serverTimestamp, setDoc } from 'firebase/firestore';

import { seed, whoMay } from '../support/rulesProject';

const synced = { userId: 'owner', updatedAt: serverTimestamp() };
const TOMBSTONE = { deleted: true, updatedAt: serverTimestamp() };

const VALID = {
  contacts: {
    ...synced,
    id: 'main',
    name: 'Plumber',
    phoneE164: '+12025550199',
    postDial: ',204',
    roomSlug: null,
    favourite: false,
  },
  blocklist: {
    ...synced,
    id: 'main',
    phoneE164: '+12025550199',
    blockedUserId: null,
    blockedName: null,
    createdAt: 1,
  },
  settings: { ...synced, ...DEFAULT_TOGGLES, displayName: '👵'.repeat(40) },
  deviceTokens: { userId: 'owner', platform: 'ios', voipToken: 'voip', pushToken: 'push' },
};

const pathOf = (kind) => `users/owner/${kind}/main`;
const store = (kind, data) => seed(pathOf(kind), { ...data, updatedAt: new Date() });
const whoMayWrite = (kind, data) => whoMay((db) => setDoc(doc(db, pathOf(kind)), data));

beforeEach(() => store('settings', VALID.settings));

describe.each(Object.keys(VALID))('%s', (kind) => {
  test('only the owner reads', async () => {
    expect(await whoMay((db) => getDoc(doc(db, pathOf(kind))))).toEqual(['owner']);
  });

  test('only the owner writes', async () => {
    expect(await whoMayWrite(kind, VALID[kind])).toEqual(['owner']);
  });

  test.each([{ balanceCents: 2000 }, { role: 'admin' }, { userId: 'other' }])(
    '%j cannot ride along',
    async (extra) => {
      expect(await whoMayWrite(kind, { ...VALID[kind], ...extra })).toEqual([]);
    }
  );

  test('a deleted user’s token cannot write', async () => {
    await seed('users/owner', { deletedAt: 1 });

    expect(await whoMayWrite(kind, VALID[kind])).toEqual([]);
  });
});

test.each([
  ['contacts', 'neither phone nor room', { phoneE164: null }],
  ['contacts', 'a name that is too long', { name: 'a'.repeat(81) }],
  ['contacts', 'a blank name', { name: ' ' }],
  ['contacts', 'a number that is not E.164', { phoneE164: '202 555 0199' }],
  ['contacts', 'a broken slug', { roomSlug: 'short' }],
  ['contacts', 'a time of the device’s choosing', { updatedAt: new Date(0) }],
  ['blocklist', 'nobody to block', { phoneE164: null }],
  ['settings', 'a name that is too long', { displayName: 'a'.repeat(41) }],
  ['settings', 'a toggle that is not a boolean', { haptics: 'yes' }],
  ['deviceTokens', 'a token that is too long', { pushToken: 'a'.repeat(4097) }],
])('%s: %s is refused', async (kind, _fault, change) => {
  expect(await whoMayWrite(kind, { ...VALID[kind], ...change })).toEqual([]);
});

describe.each(['contacts', 'blocklist'])('a deleted entry of %s', (kind) => {
  test('is marked by its owner', async () => {
    await store(kind, VALID[kind]);

    expect(await whoMayWrite(kind, TOMBSTONE)).toEqual(['owner']);
  });

  test('cannot be brought back by an edit', async () => {
    await store(kind, TOMBSTONE);

    expect(await whoMayWrite(kind, VALID[kind])).toEqual([]);
  });
});

test('only the owner removes a device token', async () => {
  expect(await whoMay((db) => deleteDoc(doc(db, pathOf('deviceTokens'))))).toEqual(['owner']);
});
