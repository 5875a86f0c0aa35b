import { fiftyAtOnce } from '../../../tests/support/fiftyAtOnce';
import { createPaidServer } from '../../../tests/support/paidServer';
import { START } from '../../../tests/support/testServer';
import { DIAL_TIMEOUT_MS } from './placeCall';

let server, user;
beforeEach(async () => {
  server = createPaidServer();
  user = await server.addCustomer({ cents: 25 });
});

test.each([
  [400, 1, 10],
  [60_000, 60, 10],
  [61_000, 61, 20],
])('%d ms of talk are billed as %d s and cost %d cents', async (ms, billedSeconds, costCents) => {
  const callId = await user.connect();
  await server.skip(ms);

  await user.hangUp(callId);

  expect(await user.record(callId)).toMatchObject({ status: 'ended', billedSeconds, costCents });
  expect(await user.debits()).toMatchObject([
    { kind: 'outbound_call', refId: callId, amountCents: -costCents },
  ]);
});

test.each([
  ['busy', 'unanswered', 'busy'],
  ['no-answer', 'unanswered', 'no-answer'],
  ['hung-up', 'unanswered', 'declined'],
  ['failed', 'failed', 'failed'],
  ['media-lost', 'failed', 'connection-lost'],
])('a call that ends as %s before answer is %s and free', async (reason, status, endReason) => {
  const callId = await user.dial();
  await server.advance(20_000);
  server.network.end(callId, reason);

  await server.deliver();

  expect(await user.record(callId)).toMatchObject({ status, endReason, costCents: 0 });
  expect(await user.balance()).toBe(25);
});

test('a call whose app was killed is billed up to the loss of its audio', async () => {
  const callId = await user.connect();
  await server.advance(15_000);
  server.network.end(callId, 'media-lost');

  await server.deliver();

  expect(await user.record(callId)).toMatchObject({ endReason: 'connection-lost', costCents: 10 });
});

describe('a call that rang for 20 seconds and talked for 50, with no event delivered yet', () => {
  const BILL = { status: 'ended', answeredAt: START + 20_000, billedSeconds: 50, costCents: 10 };
  let callId, events;

  beforeEach(async () => {
    callId = await user.dial();
    await server.advance(20_000);
    server.network.pickUp(callId);
    await server.advance(50_000);
    server.network.end(callId);
    events = server.network.takeEvents();
  });

  test("is billed by the carrier's times when its events come late", async () => {
    await server.advance(40_000);

    await server.deliver(events);

    expect(await user.record(callId)).toMatchObject(BILL);
  });

  test('is billed the same when its events come backwards', async () => {
    await server.deliver(events.reverse());

    expect(await user.record(callId)).toMatchObject(BILL);
  });

  test('is billed the same when only the app reports the end', async () => {
    await server.advance(15_000);

    await user.hangUp(callId);

    expect(await user.record(callId)).toMatchObject(BILL);
  });

  test('is billed the same by the sweep when every event and task is lost', async () => {
    await server.skip(DIAL_TIMEOUT_MS);

    await server.sweep();

    expect(await user.record(callId)).toMatchObject(BILL);
  });

  test('is debited once by fifty parallel copies of its end', async () => {
    await fiftyAtOnce(() => server.deliver(events.slice(-1)));

    expect(await user.debits()).toHaveLength(1);
    expect(await user.balance()).toBe(15);
  });

  test('leaves the next call alone when its events, task and hang-up are repeated', async () => {
    await server.deliver(events);
    const nextId = await user.connect();

    await server.deliver(events);
    await server.runTask({ name: 'debitCall', userId: user.id, subjectId: callId });
    await user.hangUp(callId);

    expect((await user.record(nextId)).status).toBe('answered');
    expect(await user.balance()).toBe(15);
  });
});

test('a hang-up in a carrier outage succeeds, and the call is billed once it is back', async () => {
  const callId = await user.connect();
  await server.skip(5000);
  server.network.fail('hangUp');
  await user.hangUp(callId);
  server.network.recover();

  await server.advance(10_000);

  expect(await user.record(callId)).toMatchObject({ endReason: 'hung-up', costCents: 10 });
});

test('a debit stops at zero if an operator lowered the balance during the call', async () => {
  const callId = await user.connect();
  await user.data.balance.set({ cents: 3 });
  await server.skip(61_000);

  await user.hangUp(callId);

  expect(await user.balance()).toBe(0);
  expect((await user.record(callId)).costCents).toBe(3);
});
