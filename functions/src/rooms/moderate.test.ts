import { createRoomServer } from '../../../tests/support/roomServer';
import { refusal } from '../../../tests/support/testServer';

async function seatThree() {
  const room = await createRoomServer();

  return {
    room,
    owner: await room.seatOwner(),
    aunt: await room.seatGuest(),
    stranger: await room.seatGuest(),
  };
}

describe('removing a person', () => {
  async function removeStranger() {
    const people = await seatThree();
    await people.owner.ask('removeFromRoom', { seatId: people.stranger.self.seatId });

    return people;
  }

  test('revokes their seat', async () => {
    const { stranger } = await removeStranger();

    await expect(stranger.ask('renewSeat')).rejects.toEqual(refusal('seat-lost'));
  });

  test('locks the room, also against their old token', async () => {
    const { room, stranger } = await removeStranger();

    const again = room.seatGuest({ previousToken: stranger.token });

    await expect(again).rejects.toEqual(refusal('room-locked'));
  });

  test('tells everyone else', async () => {
    const { aunt, stranger } = await removeStranger();

    expect(await aunt.signals()).toContainEqual({
      type: 'departed',
      seatId: stranger.self.seatId,
      why: 'removed',
    });
  });
});

test.each(['removeFromRoom', 'lockRoom'])('a guest may not call %s', async (name) => {
  const { aunt, stranger } = await seatThree();

  const attempt = stranger.ask(name, { seatId: aunt.self.seatId, locked: true });

  await expect(attempt).rejects.toEqual(refusal('not-allowed'));
});

describe('a room that its owner locked and left', () => {
  async function lockAndLeave() {
    const people = await seatThree();
    await people.owner.ask('lockRoom', { locked: true });
    await people.owner.ask('leaveRoom', { holdSeat: false });

    return people;
  }

  test('lets the owner enter and unlock', async () => {
    const { room } = await lockAndLeave();

    await (await room.seatOwner()).ask('lockRoom', { locked: false });

    expect(await room.describeRoom()).toMatchObject({ state: 'open' });
  });

  test('unlocks when it empties', async () => {
    const { room, aunt, stranger } = await lockAndLeave();

    await aunt.ask('leaveRoom', { holdSeat: false });
    await stranger.ask('leaveRoom', { holdSeat: false });

    expect(await room.describeRoom()).toMatchObject({ state: 'open' });
  });
});
