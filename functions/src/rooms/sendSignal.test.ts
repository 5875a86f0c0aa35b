import { MAX_SDP_LENGTH } from '@farline/common/api/limits';

import { createRoomServer } from '../../../tests/support/roomServer';
import { refusal } from '../../../tests/support/testServer';

const ANSWER = { type: 'answer', round: 1, sdp: 'v=0' };

async function seatTwo() {
  const room = await createRoomServer();
  const [sender, receiver] = [await room.seatGuest(), await room.seatGuest()];
  const send = (signal) => sender.ask('sendSignal', { to: receiver.self.seatId, signal });

  return { sender, receiver, send };
}

test('a signal arrives stamped with its sender', async () => {
  const { sender, receiver, send } = await seatTwo();

  await send({ ...ANSWER, from: 'someone else' });

  expect(await receiver.signals()).toEqual([{ type: 'peer', from: sender.self, signal: ANSWER }]);
});

test('a signal needs a live seat', async () => {
  const { sender, send } = await seatTwo();

  await sender.ask('leaveRoom', { holdSeat: false });

  await expect(send(ANSWER)).rejects.toEqual(refusal('seat-lost'));
});

test('an altered token is refused', async () => {
  const { sender, receiver } = await seatTwo();
  const request = { token: `${sender.token}A`, to: receiver.self.seatId, signal: ANSWER };

  await expect(sender.ask('sendSignal', request)).rejects.toEqual(refusal('seat-lost'));
});

test('a signal that is too large is refused', async () => {
  const { send } = await seatTwo();

  const sending = send({ ...ANSWER, sdp: 'a'.repeat(MAX_SDP_LENGTH + 1) });

  await expect(sending).rejects.toEqual(refusal('invalid-input'));
});
