import { createPaidServer } from '../../../tests/support/paidServer';
import { START } from '../../../tests/support/testServer';

const OUT_OF_CREDIT = { endReason: 'out-of-credit', billedSeconds: 120, costCents: 20 };
const minutes = (count) => count * 60_000;

let server, user;
beforeEach(async () => {
  server = createPaidServer();
  user = await server.addCustomer({ cents: 25 });
});

test('25 cents at 10 a minute give 120 seconds, cost 20 and leave 5', async () => {
  const callId = await user.connect();

  await server.advance(minutes(2));

  expect(await user.record(callId)).toMatchObject(OUT_OF_CREDIT);
  expect(await user.balance()).toBe(5);
});

test('the balance is checked every ten seconds', async () => {
  await user.connect();

  await server.advance(20_000);

  const checks = server.scheduled.filter(({ task }) => task.name === 'checkBalance');
  expect(checks).toMatchObject([{ at: START + 30_000 }]);
});

test('the checks stop with the call', async () => {
  await user.hangUp(await user.connect());

  await server.advance(minutes(2));

  expect(server.scheduled).toEqual([]);
});

test.each([
  [59_999, false],
  [60_000, true],
])('%d ms into a two-minute call, the warning is %s', async (elapsed, lowCredit) => {
  const callId = await user.dial();
  server.network.pickUp(callId);
  await server.advance(3000);
  await server.deliver();

  await server.advance(elapsed - 3000);

  expect(await user.record(callId)).toMatchObject({ lowCredit, deadlineAt: START + minutes(2) });
});

test('with one minute of credit the warning comes at answer', async () => {
  const short = await server.addCustomer({ cents: 10 });

  const callId = await short.connect();

  expect((await short.record(callId)).lowCredit).toBe(true);
});

test("a top-up moves the deadline and the carrier's limit, and clears the warning", async () => {
  const short = await server.addCustomer({ cents: 10 });
  const callId = await short.connect();

  await short.topUp();

  expect(await short.record(callId)).toMatchObject({
    lowCredit: false,
    deadlineAt: START + minutes(51),
  });
  expect(server.network.find(callId).limitSeconds).toBe(51 * 60);
});

test('a topped-up call outlives its first deadline and is billed in full', async () => {
  const callId = await user.connect();
  await user.topUp();
  await server.advance(125_000);

  await user.hangUp(callId);

  expect(await user.record(callId)).toMatchObject({ endReason: 'hung-up', costCents: 30 });
});

test('a top-up made while the call rings counts from the answer', async () => {
  const callId = await user.dial();
  await user.topUp();
  server.network.pickUp(callId);

  await server.deliver();

  expect((await user.record(callId)).deadlineAt).toBe(START + minutes(52));
});

test('when the limits of two top-ups pass each other, the carrier keeps the larger', async () => {
  const callId = await user.connect();
  server.network.before('setLimit', () => user.topUp());

  await user.topUp();

  expect(server.network.find(callId).limitSeconds).toBe(102 * 60);
  expect((await user.record(callId)).deadlineAt).toBe(START + minutes(102));
});

test('a limit that the carrier could not take is raised by the next check', async () => {
  const callId = await user.connect();
  server.network.fail('setLimit');
  await user.topUp();
  server.network.recover();

  await server.advance(10_000);

  expect(server.network.find(callId).limitSeconds).toBe(52 * 60);
});

test('the deadline stays where it is while the carrier will not raise its limit', async () => {
  const callId = await user.connect();
  server.network.fail('setLimit');

  await user.topUp();

  expect((await user.record(callId)).deadlineAt).toBe(START + minutes(2));
  expect(await user.balance()).toBe(525);
});

test.each(['checkBalance', 'debitCall'])('%s run early leaves the call alone', async (name) => {
  const callId = await user.connect();

  await server.runTask({ name, userId: user.id, subjectId: callId });

  expect(await user.record(callId)).toMatchObject({ status: 'answered', lowCredit: false });
});

test('the sweep gives the warning when the checks are lost', async () => {
  const callId = await user.connect();
  await server.skip(70_000);

  await server.sweep();

  expect(await user.record(callId)).toMatchObject({ status: 'answered', lowCredit: true });
});

describe("without the carrier's hard limit", () => {
  let callId;

  beforeEach(async () => {
    server.network.dropHardLimit();
    callId = await user.connect();
  });

  test('the server hangs up at the deadline', async () => {
    await server.advance(minutes(3));

    expect(server.network.find(callId).outcome.endedAt).toBe(START + minutes(2));
  });

  test('a call that the sweep ends late is billed only to its deadline', async () => {
    await server.skip(minutes(3));

    await server.sweep();

    expect(server.network.find(callId).state).toBe('ended');
    expect(await user.record(callId)).toMatchObject(OUT_OF_CREDIT);
  });

  test('a top-up after the deadline pays for none of the overrun', async () => {
    await server.skip(minutes(2) + 500);
    await user.topUp();

    await server.sweep();

    expect(await user.record(callId)).toMatchObject(OUT_OF_CREDIT);
  });
});
