import { createRingServer, ring, startRing } from '../../../tests/support/ringServer';
import { repeat } from '../../../tests/support/roomServer';
import { read, readAll, refusal } from '../../../tests/support/testServer';
import { RINGS } from './ringByEmail';

jest.mock('firebase-functions/logger');

const addDevice = (user, name) => user.data.deviceTokens.doc(name).set({ pushToken: name });

test('an email is trimmed, and compared without case', async () => {
  const { caller, callee } = await createRingServer();

  const record = await ring(caller, ` ${callee.email.toUpperCase()} `);

  expect(record).toMatchObject({ status: 'ringing', peerName: 'Grandma' });
});

test('an unknown email is refused', async () => {
  const { caller } = await createRingServer();

  await expect(ring(caller, 'nobody@example.com')).rejects.toEqual(refusal('no-such-user'));
});

test('ringing yourself is refused', async () => {
  const { caller } = await createRingServer();

  await expect(ring(caller, caller.email)).rejects.toEqual(refusal('cannot-ring-self'));
});

test('look-ups count against the limit on rings', async () => {
  const { caller, callee } = await createRingServer();

  await repeat(RINGS.most, (index) => ring(caller, `${index}@example.com`).catch(() => {}));

  await expect(ring(caller, callee.email)).rejects.toEqual(refusal('too-many-requests'));
});

test('each party learns whether the other’s email is verified', async () => {
  const { records } = await startRing();

  expect(await records()).toMatchObject([
    { peerEmailVerified: true },
    { peerEmailVerified: false },
  ]);
});

test('every device is pushed, with the record’s own id', async () => {
  const { caller, callee, pushes } = await createRingServer();
  await Promise.all([addDevice(callee, 'phone'), addDevice(callee, 'tablet')]);

  const { id: callId } = await ring(caller, callee.email);

  const push = { callId, caller: 'Traveller', kind: 'video' };
  expect(pushes).toEqual([
    { device: { pushToken: 'phone' }, push },
    { device: { pushToken: 'tablet' }, push },
  ]);
});

test('a dead push token is forgotten', async () => {
  const push = { send: async () => 'unregistered' };
  const { caller, callee } = await createRingServer(() => ({ push }));
  await addDevice(callee, 'phone');

  await ring(caller, callee.email);

  expect(await readAll(callee.data.deviceTokens)).toEqual([]);
});

test('the call still rings when pushes fail', async () => {
  const push = { send: () => Promise.reject(new Error('Outage')) };
  const { caller, callee } = await createRingServer(() => ({ push }));
  await addDevice(callee, 'phone');

  expect(await ring(caller, callee.email)).toMatchObject({ status: 'ringing' });
});

test('the call still rings when the task queue is down', async () => {
  const scheduler = { schedule: () => Promise.reject(new Error('Outage')) };
  const { caller, callee } = await createRingServer(() => ({ scheduler }));

  expect(await ring(caller, callee.email)).toMatchObject({ status: 'ringing' });
});

test('a caller who changed their email is shown with the one that is verified', async () => {
  const { caller, callee, deps } = await createRingServer();
  await deps.auth.updateUser(caller.id, { email: 'new@example.com', emailVerified: true });

  await ring(caller, callee.email);

  expect(await readAll(callee.data.calls)).toMatchObject([{ peer: 'new@example.com' }]);
});

test('a repeated request makes one call', async () => {
  const { caller, callee, records } = await createRingServer();

  await repeat(2, () => ring(caller, callee.email, { requestId: 'same' }));

  expect(await records()).toMatchObject([{ status: 'ringing' }, { status: 'ringing' }]);
});

test('two people who ring each other at once get one call', async () => {
  const { caller, callee, records } = await createRingServer();

  const [{ id }] = await Promise.all([ring(caller, callee.email), ring(callee, caller.email)]);

  expect(await records()).toMatchObject(Array(2).fill({ id, status: 'answered' }));
});

test('a second caller finds the callee busy, and leaves a missed call', async () => {
  const { addUser, callee } = await startRing();

  const second = await ring(await addUser(), callee.email);

  expect([second, await read(callee.data.calls.doc(second.id))]).toMatchObject([
    { status: 'unanswered', endReason: 'busy' },
    { status: 'missed', seen: false },
  ]);
});

test('a blocked caller sees only busy, and leaves no badge', async () => {
  const { caller, callee, records } = await createRingServer();
  await callee.data.blocklist.add({ blockedUserId: caller.id });

  await ring(caller, callee.email);

  expect(await records()).toMatchObject([
    { status: 'unanswered', endReason: 'busy' },
    { status: 'blocked', seen: true },
  ]);
});

test('the call’s room is private to the two', async () => {
  const { addUser, roomSlug: slug } = await startRing();
  const third = await addUser();

  await expect(third.call('describeRoom', { slug })).rejects.toEqual(refusal('room-not-found'));
});
