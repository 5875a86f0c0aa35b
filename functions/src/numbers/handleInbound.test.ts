import {
  createPaidServer,
  OTHER_NUMBER,
  OUTSIDE_CALLER,
  RENTED_NUMBER,
} from '../../../tests/support/paidServer';
import { readAll } from '../../../tests/support/testServer';

let server, renter;
beforeEach(async () => {
  server = createPaidServer();
  renter = await server.addRenter({ cents: 25 });
  await renter.data.deviceTokens.add({ pushToken: 'phone' });
});

const callerHears = (callId) => server.network.find(callId).state;
const blockCaller = () => renter.data.blocklist.add({ phoneE164: OUTSIDE_CALLER });

test('a call rings every device once, also when its event is repeated', async () => {
  await renter.data.deviceTokens.add({ pushToken: 'tablet' });
  const callId = server.network.dialIn(RENTED_NUMBER, OUTSIDE_CALLER);

  await server.deliver(await server.deliver());

  const push = { callId, caller: OUTSIDE_CALLER };
  expect(server.pushes).toMatchObject([{ push }, { push }]);
  expect(await readAll(renter.data.calls)).toMatchObject([{ type: 'pstn_in', status: 'ringing' }]);
});

test('a withheld caller rings with no number, whoever is on the blocklist', async () => {
  await renter.data.blocklist.add({ phoneE164: null, blockedUserId: 'someone' });

  const callId = await server.ring({ from: null });

  expect(await renter.record(callId)).toMatchObject({ status: 'ringing', peer: '' });
});

test('after 30 seconds a call is missed, and may leave 3 minutes of voicemail', async () => {
  const callId = await server.ring();

  await server.advance(30_000);

  expect(await renter.record(callId)).toMatchObject({ status: 'missed', seen: false });
  expect(server.network.find(callId)).toMatchObject({ state: 'voicemail', maxSeconds: 180 });
});

test.each([
  [29_999, 'ringing'],
  [30_000, 'voicemail'],
])('%d ms after a ring timer that ran early, the caller hears %s', async (ms, state) => {
  const callId = await server.ring();
  await server.runTask(server.loseTasks()[0].task);

  await server.advance(ms);

  expect(callerHears(callId)).toBe(state);
});

test('declining goes straight to voicemail, and the call is already seen', async () => {
  const callId = await server.ring();

  await renter.hangUp(callId);

  expect(await renter.record(callId)).toMatchObject({ status: 'missed', seen: true });
  expect(callerHears(callId)).toBe('voicemail');
});

test('a caller who gives up is a missed call', async () => {
  const callId = await server.ring();
  server.network.end(callId);

  await server.deliver();

  expect(await renter.record(callId)).toMatchObject({ status: 'missed', seen: false });
});

test('a blocked caller hears busy, with no ring or badge, even during another call', async () => {
  await blockCaller();
  await renter.connect();

  const callId = await server.ring();

  expect(server.network.find(callId).outcome.reason).toBe('busy');
  expect(await renter.record(callId)).toMatchObject({ status: 'blocked', seen: true });
  expect(server.pushes).toEqual([]);
});

test('a call during another goes to voicemail, and the other goes on', async () => {
  const outgoingId = await renter.connect();

  const callId = await server.ring();

  expect([callerHears(callId), callerHears(outgoingId)]).toEqual(['voicemail', 'talking']);
  expect(await renter.record(callId)).toMatchObject({ status: 'missed', endReason: 'busy' });
});

test('a call to a number that nobody rents hears busy', async () => {
  const callId = await server.ring({ to: OTHER_NUMBER });

  expect(server.network.find(callId).outcome.reason).toBe('busy');
});

describe('no device rings for a call', () => {
  let callId;

  beforeEach(() => {
    callId = server.network.dialIn(RENTED_NUMBER, OUTSIDE_CALLER);
  });

  test('whose end is announced before its start', async () => {
    server.network.end(callId);

    await server.deliver(server.network.takeEvents().reverse());

    expect((await renter.record(callId)).status).toBe('missed');
    expect(server.pushes).toEqual([]);
  });

  test('that is announced after its 30 seconds', async () => {
    await server.advance(30_000);

    await server.deliver();

    expect(callerHears(callId)).toBe('voicemail');
    expect(server.pushes).toEqual([]);
  });
});

test.each([
  ['rejectAsBusy', blockCaller, 'ended'],
  ['sendToVoicemail', () => renter.connect(), 'voicemail'],
])('when %s fails, the repeated event does it', async (command, arrange, state) => {
  await arrange();
  const callId = server.network.dialIn(RENTED_NUMBER, OUTSIDE_CALLER);
  const events = server.network.takeEvents();
  server.network.fail(command);
  await expect(server.deliver(events)).rejects.toThrow('down');
  server.network.recover();

  await server.deliver(events);

  expect(callerHears(callId)).toBe(state);
});

test('the sweep sends a call to voicemail that an outage left ringing', async () => {
  const callId = await server.ring();
  server.network.fail('sendToVoicemail');
  await expect(server.advance(30_000)).rejects.toThrow('down');
  server.network.recover();

  await server.sweep();

  expect(callerHears(callId)).toBe('voicemail');
});
