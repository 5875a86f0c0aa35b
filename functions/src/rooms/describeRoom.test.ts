import { createHmac } from 'node:crypto';

import { createRoomServer, repeat } from '../../../tests/support/roomServer';
import { refusal, START } from '../../../tests/support/testServer';
import { LINK_OPENINGS } from './describeRoom';

test('a guest learns the owner’s display name, and nothing else about them', async () => {
  const { describeRoom } = await createRoomServer();

  expect(await describeRoom()).toEqual({
    ownerName: 'Grandma',
    state: 'open',
    kind: 'video',
    guestsMayRing: false,
    iceServers: expect.any(Array),
    mailboxId: expect.stringMatching(/^[0-9a-f]{32}$/),
  });
});

test('opening a link contacts nobody in the room', async () => {
  const room = await createRoomServer();
  const owner = await room.seatOwner();

  await room.describeRoom();

  expect(await owner.signals()).toEqual([]);
});

test('relay credentials before Join last five minutes', async () => {
  const { describeRoom, deps } = await createRoomServer();
  const username = `${START / 1000 + 300}:farline`;
  const signature = createHmac('sha1', deps.settings().turnSecret).update(username);

  const { iceServers } = await describeRoom();

  expect(iceServers).toMatchObject([{ username, credential: signature.digest('base64') }]);
});

test('a locked room gives no relay credentials', async () => {
  const room = await createRoomServer();
  const owner = await room.seatOwner();

  await owner.ask('lockRoom', { locked: true });

  expect(await room.describeRoom()).toMatchObject({ state: 'locked', iceServers: [] });
});

test('a full room gives no relay credentials', async () => {
  const room = await createRoomServer();

  await repeat(8, () => room.seatGuest());

  expect(await room.describeRoom()).toMatchObject({ state: 'full', iceServers: [] });
});

test('one address cannot open links without limit', async () => {
  const { visitor, slug } = await createRoomServer();
  const { call } = visitor();

  const openings = repeat(LINK_OPENINGS.most + 1, () => call('describeRoom', { slug }));

  await expect(openings).rejects.toEqual(refusal('too-many-requests'));
});
