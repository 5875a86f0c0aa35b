import { createPaidServer, FRANCE, PARIS, RENTED_NUMBER } from '../../../tests/support/paidServer';
import { readAll, refusal, START } from '../../../tests/support/testServer';
import { enforceRateLimit } from '../core/rateLimit';
import { loadRates } from '../rates/loadRates';
import { CALLS_PER_HOUR, DIAL_TIMEOUT_MS } from './placeCall';

let server, user;
beforeEach(async () => {
  server = createPaidServer();
  user = await server.addCustomer({ cents: 25 });
});

const raisePrice = () => loadRates(server.deps.db, [{ ...FRANCE, centsPerMinute: 12 }], START);

test('the carrier dials with no caller ID and a limit of the whole minutes of credit', async () => {
  const callId = await user.dial();

  expect(server.network.find(callId)).toMatchObject({ to: PARIS, from: null, limitSeconds: 120 });
});

test('a rented number is the caller ID of the next call', async () => {
  await user.rent();

  const callId = await user.dial();

  expect(server.network.find(callId).from).toBe(RENTED_NUMBER);
});

test('the record says when the far end began to ring', async () => {
  const callId = await user.dial();

  await server.deliver();

  expect(await user.record(callId)).toMatchObject({ status: 'ringing', ringingAt: START });
});

test('digits typed after the number are not saved', async () => {
  const callId = await user.dial({ number: `${PARIS},,4242#` });

  expect((await user.record(callId)).peer).toBe(PARIS);
});

test('credit below one minute places no call', async () => {
  const short = await server.addCustomer({ cents: 9 });

  await expect(short.dial()).rejects.toEqual(refusal('not-enough-credit'));
  expect(server.carrier.placeCall).not.toHaveBeenCalled();
});

test.each([9, 11])('a shown price of %d cents is refused when the rate is 10', async (shown) => {
  await expect(user.dial({ centsPerMinute: shown })).rejects.toEqual(refusal('rate-changed'));
});

test('the rate is frozen for the call', async () => {
  const callId = await user.connect();
  await raisePrice();
  await server.advance(5000);

  await user.hangUp(callId);

  expect(await user.balance()).toBe(15);
});

test('of two calls placed at the same moment, one is refused', async () => {
  const results = await Promise.allSettled([user.dial(), user.dial()]);

  expect(results.flatMap((result) => result.reason ?? [])).toEqual([refusal('already-on-a-call')]);
  expect(server.network.calls.size).toBe(1);
});

test('a retry gets the same call, even after the rate has changed', async () => {
  const callId = await user.dial({ requestId: 'once' });
  await raisePrice();

  expect(await user.dial({ requestId: 'once' })).toBe(callId);
  expect(server.network.calls.size).toBe(1);
});

test('a retry that comes after the end dials nothing', async () => {
  await user.hangUp(await user.dial({ requestId: 'once' }));

  await expect(user.dial({ requestId: 'once' })).rejects.toEqual(refusal('call-ended'));
});

test('a hang-up that overtakes the dialing still ends the call at the carrier', async () => {
  server.network.before('placeCall', ({ callId }) => user.hangUp(callId));

  const callId = await user.dial();

  expect(server.network.find(callId).state).toBe('ended');
  expect(await user.record(callId)).toMatchObject({ status: 'unanswered', endReason: 'cancelled' });
});

test('a call that the carrier cannot place fails at no cost and frees the line', async () => {
  server.network.fail('placeCall');

  await expect(user.dial()).rejects.toEqual(refusal('carrier-unavailable'));

  expect(await readAll(user.data.calls)).toMatchObject([{ status: 'failed', costCents: 0 }]);
  expect(await readAll(server.deps.db.collection('lines'))).toEqual([]);
});

test("a call is hung up when the carrier's reply to it is lost", async () => {
  server.network.loseReply('placeCall');

  await expect(user.dial()).rejects.toEqual(refusal('carrier-unavailable'));

  expect([...server.network.calls.values()]).toMatchObject([{ state: 'ended' }]);
});

test('a call connects while the task queue is down', async () => {
  jest.spyOn(server.deps.scheduler, 'schedule').mockRejectedValue(new Error('The queue is down'));

  const callId = await user.connect();

  expect((await user.record(callId)).status).toBe('answered');
});

test('a call that rings on and on is given up', async () => {
  const callId = await user.dial();

  await server.advance(DIAL_TIMEOUT_MS);

  expect(await user.record(callId)).toMatchObject({ status: 'unanswered', endReason: 'no-answer' });
});

test('calls past the hourly limit are refused', async () => {
  for (let call = 0; call < CALLS_PER_HOUR.most; call++) {
    await enforceRateLimit(server.deps, CALLS_PER_HOUR, { userId: user.id });
  }

  await expect(user.dial()).rejects.toEqual(refusal('too-many-requests'));
});
