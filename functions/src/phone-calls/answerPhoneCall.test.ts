import { createPaidServer } from '../../../tests/support/paidServer';
import { refusal, START } from '../../../tests/support/testServer';

let server, renter, callId;
beforeEach(async () => {
  server = createPaidServer();
  renter = await server.addRenter();
  callId = await server.ring();
});

test("answering connects the device and starts the call's clock", async () => {
  const reply = await renter.answer(callId);

  expect(reply).toEqual({ answer: 'answer to offer' });
  expect(await renter.record(callId)).toMatchObject({
    status: 'answered',
    answeredAt: START,
    answeredBy: 'phone',
  });
});

test('the first answer wins', async () => {
  await renter.answer(callId, { deviceId: 'tablet' });

  await expect(renter.answer(callId)).rejects.toEqual(refusal('answered-elsewhere'));
});

test('a late decline on another device leaves the call alone', async () => {
  await renter.answer(callId);

  await renter.hangUp(callId, 'tablet');

  expect(server.network.find(callId).state).toBe('talking');
});

test('a browser cannot answer while the setting is off', async () => {
  const answer = renter.answer(callId, { device: 'browser' });

  await expect(answer).rejects.toEqual(refusal('browser-answer-off'));
});

test('a browser can answer once the setting is on', async () => {
  await renter.data.settings.update({ browserAnswer: true });

  await renter.answer(callId, { device: 'browser' });

  expect((await renter.record(callId)).status).toBe('answered');
});

test('another user cannot answer', async () => {
  const other = await server.addCustomer();

  await expect(other.answer(callId)).rejects.toEqual(refusal('call-ended'));
});

test('a call that has gone to voicemail cannot be answered', async () => {
  await server.advance(30_000);

  await expect(renter.answer(callId)).rejects.toEqual(refusal('call-ended'));
  expect(server.network.find(callId).state).toBe('voicemail');
});

test('an answer in the last second beats the ring timer', async () => {
  await server.advance(29_500);
  server.network.before('answerCall', () => server.advance(2000));

  await renter.answer(callId);

  expect((await renter.record(callId)).status).toBe('answered');
});

test('answering a caller who has just gone makes a missed call', async () => {
  server.network.end(callId);

  await expect(renter.answer(callId)).rejects.toEqual(refusal('call-ended'));
  expect(await renter.record(callId)).toMatchObject({ status: 'missed', seen: false });
});

test("a retry connects after the carrier's reply was lost", async () => {
  server.network.loseReply('answerCall');
  await expect(renter.answer(callId)).rejects.toEqual(refusal('carrier-unavailable'));

  await renter.answer(callId);

  expect((await renter.record(callId)).status).toBe('answered');
});

test('a call that the carrier cannot connect still reaches voicemail', async () => {
  server.network.fail('answerCall');
  await expect(renter.answer(callId)).rejects.toEqual(refusal('carrier-unavailable'));

  await server.advance(30_000);

  expect(server.network.find(callId).state).toBe('voicemail');
});

test('an answer that the carrier also reports starts one chain of checks', async () => {
  await renter.answer(callId);

  await server.deliver();

  expect(server.scheduled.filter(({ task }) => task.name === 'checkBalance')).toHaveLength(1);
});
