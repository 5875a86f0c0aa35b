import { startRing } from '../../../tests/support/ringServer';
import { takeSeat } from '../../../tests/support/roomServer';

const RANG_OUT = [{ status: 'unanswered' }, { status: 'missed', seen: false }];

test('after 45 seconds the call is unanswered and missed', async () => {
  const { advance, records } = await startRing();

  await advance(45_000);

  expect(await records()).toMatchObject(RANG_OUT);
});

test('a task that runs early leaves the call ringing', async () => {
  const { advance, runTask, scheduled, records } = await startRing();
  await advance(44_999);

  await runTask(scheduled[0].task);

  expect(await records()).toMatchObject(Array(2).fill({ status: 'ringing' }));
});

test('the sweep ends a ring whose task was lost', async () => {
  const { loseTasks, advance, sweep, records } = await startRing();
  loseTasks();
  await advance(60_000);

  await sweep();

  expect(await records()).toMatchObject(RANG_OUT);
});

test('an answered call that the callee never enters is ended', async () => {
  const server = await startRing();
  await server.answer();
  await server.advance(5000);
  await takeSeat(server, server.caller, server.roomSlug, { callId: server.callId });
  await server.advance(86_000);

  await server.sweep();

  expect(await server.records()).toMatchObject(Array(2).fill({ status: 'ended' }));
});

test('a call whose callee keeps their seat has no time limit', async () => {
  const server = await startRing();
  await server.answer();
  await server.advance(5000);
  await takeSeat(server, server.callee, server.roomSlug, { callId: server.callId });
  await server.advance(86_000);

  await server.sweep();

  expect(await server.records()).toMatchObject(
    Array(2).fill({ status: 'answered', deadlineAt: null })
  );
});
