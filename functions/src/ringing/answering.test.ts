import { startRing } from '../../../tests/support/ringServer';
import { refusal } from '../../../tests/support/testServer';

test('a declined call is unanswered, and missed but already seen', async () => {
  const { callee, end, records } = await startRing();

  await end(callee);

  expect(await records()).toMatchObject([
    { status: 'unanswered' },
    { status: 'missed', seen: true },
  ]);
});

test('a cancelled call is unanswered, and missed with a badge', async () => {
  const { caller, end, records } = await startRing();

  await end(caller);

  expect(await records()).toMatchObject([
    { status: 'unanswered' },
    { status: 'missed', seen: false },
  ]);
});

test('the first answer wins', async () => {
  const { answer } = await startRing();

  await answer('phone');

  await expect(answer('tablet')).rejects.toEqual(refusal('answered-elsewhere'));
});

test('one device may answer twice, from the system and from the app', async () => {
  const { answer } = await startRing();

  await answer();

  await expect(answer()).resolves.toBeNull();
});

test('a late Decline on another device leaves the call alone', async () => {
  const { callee, answer, end, records } = await startRing();
  await answer('phone');

  await end(callee, 'tablet');

  expect(await records()).toMatchObject(Array(2).fill({ status: 'answered' }));
});

test('a cancelled call cannot be answered', async () => {
  const { caller, answer, end } = await startRing();

  await end(caller);

  await expect(answer()).rejects.toEqual(refusal('call-ended'));
});

test('the caller cannot answer for the callee', async () => {
  const { caller, callId } = await startRing();

  const attempt = caller.call('answerAppCall', { callId, deviceId: 'phone' });

  await expect(attempt).rejects.toEqual(refusal('call-ended'));
});

test('hanging up ends the call for both', async () => {
  const { caller, answer, end, records } = await startRing();
  await answer();

  await end(caller);

  expect(await records()).toMatchObject(Array(2).fill({ status: 'ended', seen: true }));
});
