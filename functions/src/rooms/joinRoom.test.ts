import { createRoomServer, repeat } from '../../../tests/support/roomServer';
import { readAll, refusal, START } from '../../../tests/support/testServer';

const OFFER = { type: 'offer', round: 1, firstRound: 1, sdp: 'v=0' };

test('a guest is marked as one, whatever name they take', async () => {
  const room = await createRoomServer();
  await room.seatOwner();

  const guest = await room.seatGuest({ name: 'Grandma', role: 'owner' });

  expect(guest).toMatchObject({ self: { role: 'guest' }, others: [{ role: 'owner' }] });
});

test('a guest gets no Auth user', async () => {
  const room = await createRoomServer();

  await room.seatGuest();

  expect((await room.deps.auth.listUsers()).users).toMatchObject([{ uid: room.owner.id }]);
});

test('the offer goes to the longest seated, and the others are told of the join', async () => {
  const room = await createRoomServer();
  const seated = await repeat(2, () => room.seatGuest());

  const { self: from } = await room.seatGuest({ offer: OFFER });

  expect(await Promise.all(seated.map(async (seat) => (await seat.signals()).at(-1)))).toEqual([
    { type: 'peer', from, signal: OFFER },
    { type: 'joined', from },
  ]);
});

test.each([null, ' ', 'a'.repeat(41)])('the name %j is refused', async (name) => {
  const room = await createRoomServer();

  await expect(room.seatGuest({ name })).rejects.toEqual(refusal('invalid-input'));
});

test('a user joins under their display name, also from a device that has not synced it', async () => {
  const room = await createRoomServer();

  expect((await room.seatOwner({ name: null })).self.name).toBe('Grandma');
});

test('a repeated request takes no second seat', async () => {
  const guest = await (await createRoomServer()).seatGuest();

  expect(await guest.repeatJoin()).toMatchObject({ self: guest.self, others: [] });
});

test('a mailbox that the server never gave out is refused', async () => {
  const room = await createRoomServer();

  await expect(room.seatGuest({ mailboxId: 'mine' })).rejects.toEqual(refusal('seat-lost'));
});

test('the ninth person is told that the room is full', async () => {
  const room = await createRoomServer();
  await repeat(8, () => room.seatGuest());

  await expect(room.seatGuest()).rejects.toEqual(refusal('room-full'));
});

test('of two people who race for the last seat, one gets it', async () => {
  const room = await createRoomServer();
  await repeat(7, () => room.seatGuest());

  const results = await Promise.allSettled([room.seatGuest(), room.seatGuest()]);

  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('a reload takes back its own seat in a full room', async () => {
  const room = await createRoomServer();
  const [first] = await repeat(8, () => room.seatGuest());
  await first.ask('leaveRoom', { holdSeat: true });

  const again = await room.seatGuest({ previousToken: first.token });

  expect(again.others).toHaveLength(7);
});

test('the owner can enter a full room, in place of the last to come', async () => {
  const room = await createRoomServer();
  const guests = await repeat(8, () => room.seatGuest());

  const owner = await room.seatOwner();

  expect(owner.others).toEqual(guests.slice(0, 7).map(({ self }) => self));
});

test('a signed-in user’s visit gets a call record', async () => {
  const room = await createRoomServer();
  const owner = await room.seatOwner();
  await room.advance(20_000);

  await owner.ask('leaveRoom', { holdSeat: false });

  expect(await readAll(room.owner.data.calls)).toMatchObject([
    { type: 'room', status: 'ended', answeredAt: START, endedAt: START + 20_000, costCents: 0 },
  ]);
});
