import { OUTSIDE_NUMBER } from '../../../dev/phone-network/testNumbers';
import { showApp, wakeInBackground } from '../../support/app/phone';
import { showing, texts } from '../../support/app/screen';
import { systemScreen } from '../../support/app/systemScreen';
import { eventually } from '../../support/eventually';
import { documentsOf, newRenter, newUser, outside } from '../../support/runningStack';

const untilRinging = () => eventually('the system to ring', systemScreen.caller);

describe('a call by email to a closed app', () => {
  async function ring() {
    const callee = await wakeInBackground(await newUser());
    const caller = await newUser('Traveller');

    const request = { requestId: 'ring', email: callee.email, kind: 'video' };
    const { id: callId } = await caller.call('ringByEmail', request);
    await untilRinging();

    const callerRecord = async () => (await documentsOf(caller, 'calls'))[0];

    return { callee, caller, callId, callerRecord };
  }

  test('rings on the system’s screen with the caller’s name', async () => {
    await ring();

    expect(systemScreen.caller()).toBe('Traveller (email not verified)');
  });

  test('tells the caller that it rings', async () => {
    const { callerRecord } = await ring();

    await expect(callerRecord).toBecome(expect.objectContaining({ ringingAt: expect.any(Number) }));
  });

  test('is answered with no screen mounted', async () => {
    const { callerRecord } = await ring();

    await systemScreen.answer();

    await expect(callerRecord).toBecome(expect.objectContaining({ status: 'answered' }));
  });

  test('opens on the call’s screen after Answer', async () => {
    await ring();
    await systemScreen.answer();

    showApp();

    await expect(texts).toBecome(showing('Traveller', 'Switch camera', 'Hang up'));
  });

  test('passes Decline on to the caller', async () => {
    const { callerRecord } = await ring();

    await systemScreen.decline();

    await expect(callerRecord).toBecome(expect.objectContaining({ endReason: 'declined' }));
  });

  test('stops ringing when the caller gives up', async () => {
    const { caller, callId } = await ring();

    await caller.call('endAppCall', { callId, deviceId: 'caller' });

    await expect(systemScreen.caller).toBecome(undefined);
  });

  test('stops ringing when another device answers', async () => {
    const { callee, callId } = await ring();

    await callee.call('answerAppCall', { callId, deviceId: 'tablet' });

    await expect(systemScreen.caller).toBecome(undefined);
  });
});

describe('a call to the rented number of a closed app', () => {
  async function dial(from = OUTSIDE_NUMBER) {
    const { number } = await wakeInBackground(await newRenter());

    const callId = await outside.dial({ from, to: number });
    await untilRinging();

    return { callerHears: () => outside.callerHears(callId) };
  }

  test('check 8: the system’s full-screen call interface appears', async () => {
    await dial();

    expect(systemScreen.caller()).toBe('+1 202 555 0199');
  });

  test('rings as “No caller ID” when the number is withheld', async () => {
    await dial(null);

    expect(systemScreen.caller()).toBe('No caller ID');
  });

  test('opens on the phone call’s screen after Answer', async () => {
    await dial();
    await systemScreen.answer();

    showApp();

    await expect(texts).toBecome(showing('+1 202 555 0199', /^0:\d\d · \$0.00/, 'Hang up'));
  });

  test('goes to voicemail on Decline', async () => {
    const { callerHears } = await dial();

    await systemScreen.decline();

    await expect(callerHears).toBecome('voicemail');
  });

  test('ends with the system’s own hang-up button', async () => {
    const { callerHears } = await dial();
    await systemScreen.answer();
    await eventually('the answer', async () => (await callerHears()) === 'talking');

    await systemScreen.hangUp();

    await expect(callerHears).toBecome('ended');
  });
});
