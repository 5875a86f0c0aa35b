import { createRoomServer, repeat, takeSeat } from '../../../tests/support/roomServer';
import { readAll, refusal } from '../../../tests/support/testServer';
import { GUEST_RINGS } from './ringOwner';

async function guestRings() {
  const room = await createRoomServer({ guestsMayRing: true });
  const guest = await room.seatGuest({ name: 'Grandson' });
  await guest.ask('ringOwner');

  return { room, guest, ownerCalls: () => readAll(room.owner.data.calls) };
}

test('a guest cannot ring unless the owner has turned that on', async () => {
  const guest = await (await createRoomServer()).seatGuest();

  await expect(guest.ask('ringOwner')).rejects.toEqual(refusal('ringing-off'));
});

test('an unanswered ring leaves a missed call with the guest’s name', async () => {
  const { room, ownerCalls } = await guestRings();

  await room.advance(45_000);

  expect(await ownerCalls()).toMatchObject([
    { status: 'missed', peerName: 'Grandson', seen: false },
  ]);
});

test('a signed-in visitor’s ring says who they are, so that they can be blocked', async () => {
  const room = await createRoomServer({ guestsMayRing: true });
  const visitor = await room.addUser();

  await (await takeSeat(room, visitor, room.slug)).ask('ringOwner');

  expect(await readAll(room.owner.data.calls)).toMatchObject([{ peerUserId: visitor.id }]);
});

test('a repeated request makes one call', async () => {
  const { guest, ownerCalls } = await guestRings();

  await guest.ask('ringOwner');

  expect(await ownerCalls()).toMatchObject([{ status: 'ringing' }]);
});

test('the guest learns that nobody answered', async () => {
  const { room, guest } = await guestRings();

  await room.advance(45_000);

  expect(await guest.ask('checkOwnerRing')).toEqual({ status: 'missed' });
});

test('the ring stops when the guest leaves', async () => {
  const { guest, ownerCalls } = await guestRings();

  await guest.ask('leaveRoom', { holdSeat: false });

  expect(await ownerCalls()).toMatchObject([{ status: 'missed', endReason: 'cancelled' }]);
});

test('the ring stops when the guest closes the page', async () => {
  const { guest, ownerCalls } = await guestRings();

  await guest.ask('leaveRoom', { holdSeat: true });

  expect(await ownerCalls()).toMatchObject([{ status: 'missed', endReason: 'cancelled' }]);
});

test('taking a new seat does not get round the limit on rings', async () => {
  const room = await createRoomServer({ guestsMayRing: true });

  const rings = repeat(GUEST_RINGS.most + 1, async () => (await room.seatGuest()).ask('ringOwner'));

  await expect(rings).rejects.toEqual(refusal('too-many-requests'));
});
