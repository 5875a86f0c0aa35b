import { createRoomServer, repeat } from '../../../tests/support/roomServer';
import { readAll, refusal } from '../../../tests/support/testServer';

test('a call outlives its room token', async () => {
  const room = await createRoomServer();
  const guest = await room.seatGuest();
  let lease = guest;

  await repeat(10, async () => {
    await room.advance(80_000);
    lease = await guest.ask('renewSeat', { token: lease.token });
  });

  expect(lease.self.seatId).toBe(guest.self.seatId);
});

test('a seat cannot be renewed after 90 seconds', async () => {
  const room = await createRoomServer();
  const guest = await room.seatGuest();

  await room.advance(90_000);

  await expect(guest.ask('renewSeat')).rejects.toEqual(refusal('seat-lost'));
});

test('the seat of someone who vanished frees itself', async () => {
  const room = await createRoomServer();
  await room.seatGuest();

  await room.advance(90_000);

  expect(await room.seatGuest()).toMatchObject({ others: [] });
});

test('the sweep closes the call record of a lapsed seat', async () => {
  const room = await createRoomServer();
  await room.seatOwner();
  await room.advance(90_000);

  await room.sweep();

  expect(await readAll(room.owner.data.calls)).toMatchObject([{ status: 'ended' }]);
});

test('the sweep closes the record of someone whose leaving was cut short', async () => {
  const room = await createRoomServer();
  const owner = await room.seatOwner();
  const { db } = room.deps;
  const working = db.runTransaction.bind(db);
  jest.spyOn(db, 'runTransaction').mockImplementationOnce(working).mockRejectedValueOnce('Crash');
  await owner.ask('leaveRoom', { holdSeat: false }).catch(() => {});

  await room.sweep();

  expect(await readAll(room.owner.data.calls)).toMatchObject([{ status: 'ended' }]);
});

test('the call goes on when the owner leaves', async () => {
  const room = await createRoomServer();
  const owner = await room.seatOwner();
  const [aunt, grandson] = await repeat(2, () => room.seatGuest());

  await owner.ask('leaveRoom', { holdSeat: false });

  expect(await aunt.ask('renewSeat')).toMatchObject({ others: [grandson.self] });
});
