import { inspect } from 'node:util';

import { createPaidServer } from '../../../tests/support/paidServer';
import { refusal } from '../../../tests/support/testServer';

let server, user;
beforeEach(async () => {
  server = createPaidServer();
  user = await server.addCustomer({ cents: 25 });
});

const press = (person, callId) =>
  person.call('sendDigits', { callId, sequence: 3, digits: '4242#' });
const reconnect = (person, callId) => person.call('reconnectPhoneCall', { callId, offer: 'again' });

test('digits reach the carrier with their sequence number', async () => {
  const callId = await user.connect();

  await press(user, callId);

  expect(server.carrier.sendDigits.mock.calls).toEqual([[callId, 3, '4242#']]);
});

test("digits that a carrier's error quotes are neither logged nor passed on", async () => {
  const logger = jest.requireMock('firebase-functions/logger');
  const callId = await user.connect();
  server.network.fail('sendDigits');

  const error = await press(user, callId).catch((thrown) => thrown);

  expect(error).toEqual(refusal('carrier-unavailable'));
  expect(inspect([error, logger.error.mock.calls], { depth: null })).not.toContain('4242#');
});

test("a reconnect returns the carrier's new answer", async () => {
  const callId = await user.connect();

  expect(await reconnect(user, callId)).toEqual({ answer: 'answer to again' });
});

test('a reconnect in a carrier outage is refused, and the call goes on', async () => {
  const callId = await user.connect();
  server.network.fail('reconnect');

  await expect(reconnect(user, callId)).rejects.toEqual(refusal('carrier-unavailable'));
  expect((await user.record(callId)).status).toBe('answered');
});

test('a call that still rings in cannot be picked up by reconnecting', async () => {
  await user.rent();
  const callId = await server.ring();

  await expect(reconnect(user, callId)).rejects.toEqual(refusal('call-ended'));
});

test('an ended call takes no digits', async () => {
  const callId = await user.connect();
  await user.hangUp(callId);

  await expect(press(user, callId)).rejects.toEqual(refusal('call-ended'));
});

test('another user can neither key into, take over nor end a call', async () => {
  const callId = await user.connect();
  const other = await server.addCustomer();

  await other.hangUp(callId);

  await expect(press(other, callId)).rejects.toEqual(refusal('call-ended'));
  await expect(reconnect(other, callId)).rejects.toEqual(refusal('call-ended'));
  expect(server.network.find(callId).state).toBe('talking');
});
