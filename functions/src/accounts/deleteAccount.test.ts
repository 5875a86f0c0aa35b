import {
  createPaidServer,
  OUTSIDE_CALLER,
  PARIS,
  RENTED_NUMBER,
} from '../../../tests/support/paidServer';
import { ring } from '../../../tests/support/ringServer';
import { takeSeat } from '../../../tests/support/roomServer';
import { read, refusal } from '../../../tests/support/testServer';
import { RECENT_SIGN_IN_MS } from './deleteAccount';

const NAME = 'Freelancer';
const NEW_ROOM = { requestId: 'room', kind: 'video', guestsMayRing: true };

async function addUserWithEverything() {
  const server = createPaidServer();
  const user = await server.addRenter({ name: NAME });
  const friend = await server.addUser({ name: 'Friend' });

  await user.call('openAccount', { displayName: NAME });
  await user.topUp();
  await user.data.user.collection('contacts').add({ name: 'Plumber' });
  await user.data.blocklist.add({ phoneE164: '+12025550100' });
  await user.data.deviceTokens.add({ pushToken: 'token' });
  await server.leaveVoicemail();
  await server.sendText('A private text');

  await friend.data.blocklist.add({ blockedUserId: user.id, blockedName: user.email });
  await ring(user, friend.email);

  const { slug } = await user.call('createRoom', NEW_ROOM);
  const friendsRoom = await friend.call('createRoom', NEW_ROOM);

  for (const room of [slug, friendsRoom.slug]) {
    await takeSeat(server, friend, room);
    await takeSeat(server, user, room, { name: NAME });
  }

  const liveCallId = await user.connect();

  return { server, user, slug, liveCallId };
}

async function deleteAndPurge(server, user) {
  await user.call('deleteAccount');
  await server.advance(0);
  await server.deliver();
}

/** Every document beneath a database or a document, as its path followed by its content. */
async function everythingUnder(parent) {
  const found = [];

  for (const collection of await parent.listCollections()) {
    for (const document of await collection.listDocuments()) {
      const content = await read(document);

      if (content) found.push(`${document.path} ${JSON.stringify(content)}`);
      found.push(...(await everythingUnder(document)));
    }
  }

  return found;
}

describe('a user with one of everything', () => {
  test('leaves no trace in the whole database', async () => {
    const { server, user, slug } = await addUserWithEverything();
    const traces = [user.id, user.email, NAME, slug, RENTED_NUMBER, OUTSIDE_CALLER, PARIS];

    await deleteAndPurge(server, user);

    const left = await everythingUnder(server.deps.db);
    expect(left.filter((entry) => traces.some((trace) => entry.includes(trace)))).toEqual([]);
  });

  test('leaves only the two kinds of hash, once what expires has gone', async () => {
    const { server, user } = await addUserWithEverything();
    const ofOthers = /^(users|rooms|seatings|rateTables|rateSettings)\//;

    await deleteAndPurge(server, user);

    const lasting = (await everythingUnder(server.deps.db))
      .filter((entry) => !ofOthers.test(entry) && !entry.includes('"expiresAt"'))
      .map((entry) => entry.replace(/\/[0-9a-f]{64} .*/, ''));
    expect(new Set(lasting)).toEqual(new Set(['grants', 'receipts']));
  });

  test('leaves no recording and no number at the carrier', async () => {
    const { server, user } = await addUserWithEverything();

    await deleteAndPurge(server, user);

    expect([...server.network.recordings, ...server.network.rentals]).toEqual([]);
  });

  test('has their link killed before the purge runs', async () => {
    const { server, user, slug } = await addUserWithEverything();

    await user.call('deleteAccount');

    const opening = server.visitor().call('describeRoom', { slug });
    await expect(opening).rejects.toEqual(refusal('room-not-found'));
  });

  test('has their live call ended before the purge runs', async () => {
    const { server, user, liveCallId } = await addUserWithEverything();

    await user.call('deleteAccount');

    expect(server.network.takeEvents()).toMatchObject([{ type: 'ended', callId: liveCallId }]);
  });
});

test('deleting needs a recent sign-in', async () => {
  const user = await createPaidServer().addUser();

  user.caller.identity.signInAgeMs = RECENT_SIGN_IN_MS + 1;

  await expect(user.call('deleteAccount')).rejects.toEqual(refusal('signed-out'));
});

test('the sweep finishes a purge whose task was lost', async () => {
  const server = createPaidServer();
  const user = await server.addUser();
  await user.call('deleteAccount');
  server.loseTasks();

  await server.sweep();

  const { users } = await server.deps.auth.listUsers();
  expect([...users, ...(await everythingUnder(server.deps.db))]).toEqual([]);
});

test('signing up again with the same email gets no grant', async () => {
  const server = createPaidServer();
  const first = await server.signUp();
  await first.call('openAccount', { displayName: NAME });
  await deleteAndPurge(server, first);
  const again = await server.signUp({ email: first.email.toUpperCase() });

  await again.call('openAccount', { displayName: NAME });

  expect((await again.data.ledger.get()).size).toBe(0);
});

describe.each([
  ['before the purge', (_server, user) => user.call('deleteAccount')],
  ['after the purge', deleteAndPurge],
])('the old token, %s,', (_when, remove) => {
  test.each([
    ['openAccount', { displayName: NAME }],
    ['createRoom', NEW_ROOM],
    ['ringByEmail', { requestId: 'ring', email: 'friend@example.com', kind: 'voice' }],
    ['quoteRate', { number: PARIS, region: 'US' }],
    ['topUp', { receipt: 'receipt' }],
    ['searchNumbers', { areaCode: '212' }],
  ])('cannot call %s', async (name, request) => {
    const server = createPaidServer();
    const user = await server.addUser();

    await remove(server, user);

    await expect(user.call(name, request)).rejects.toEqual(refusal('account-deleted'));
  });
});
