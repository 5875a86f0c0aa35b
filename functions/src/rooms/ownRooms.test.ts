import { createRoomServer } from '../../../tests/support/roomServer';
import { refusal } from '../../../tests/support/testServer';

const NEW_ROOM = { requestId: 'room', kind: 'video', guestsMayRing: false };

test('a slug is 22 base-62 characters', async () => {
  const { slug } = await createRoomServer();

  expect(slug).toMatch(/^[0-9A-Za-z]{22}$/);
});

test('a repeated request gives the same room', async () => {
  const { owner, slug } = await createRoomServer();

  expect(await owner.call('createRoom', NEW_ROOM)).toMatchObject({ slug });
});

test('someone who is signed out cannot make a room', async () => {
  const { visitor } = await createRoomServer();

  await expect(visitor().call('createRoom', NEW_ROOM)).rejects.toEqual(refusal('signed-out'));
});

test('a link still works after a year', async () => {
  const room = await createRoomServer();

  await room.advance(365 * 24 * 3_600_000);
  await room.sweep();

  expect(await room.describeRoom()).toMatchObject({ state: 'open' });
});

test('deleting a room kills its link', async () => {
  const { owner, slug, describeRoom } = await createRoomServer();

  await owner.call('deleteRoom', { slug });

  await expect(describeRoom()).rejects.toEqual(refusal('room-not-found'));
});

test('deleting a room ends the call in it', async () => {
  const { owner, slug, seatGuest } = await createRoomServer();
  const guest = await seatGuest();

  await owner.call('deleteRoom', { slug });

  expect(await guest.signals()).toMatchObject([{ seatId: guest.self.seatId, why: 'room-deleted' }]);
});

test.each(['deleteRoom', 'updateRoom'])('only the owner may call %s', async (name) => {
  const { addUser, slug } = await createRoomServer();
  const other = await addUser();

  const attempt = other.call(name, { slug, guestsMayRing: true });

  await expect(attempt).rejects.toEqual(refusal('not-allowed'));
});
