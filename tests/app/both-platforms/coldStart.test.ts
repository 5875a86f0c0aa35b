import { Platform } from 'react-native';

import { closeApp, launchApp, launchAs, startApp } from '../../support/app/phone';
import { showing, texts } from '../../support/app/screen';
import { systemScreen } from '../../support/app/systemScreen';
import { callKit } from '../../support/native/callKit';
import { notificationShade } from '../../support/native/notificationShade';
import { settle } from '../../support/native/settle';
import { newUser } from '../../support/runningStack';

const answerBeforeLaunch = Platform.select({
  android: (callId) => notificationShade.pressBeforeLaunch('answer', callId),
  ios: callKit.answer,
});

/** A call that reaches the phone while no JavaScript runs. */
async function ringStoppedApp() {
  const callee = await launchAs(await newUser());
  await closeApp();

  const caller = await newUser('Traveller');
  const request = { requestId: 'ring', email: callee.email, kind: 'voice' };
  const { id: callId } = await caller.call('ringByEmail', request);

  const push = { callId, caller: 'Traveller', kind: 'voice' };
  if (Platform.OS === 'ios') await callKit.reportPush(push);

  return { callee, caller, push };
}

test('an Answer pressed before the app has started opens the call', async () => {
  const { callee, push } = await ringStoppedApp();
  await answerBeforeLaunch(push.callId);

  launchApp(callee);

  await expect(texts).toBecome(showing('Traveller', 'Hang up'));
});

test('a push for a call that has ended leaves nothing ringing', async () => {
  const { callee, caller, push } = await ringStoppedApp();
  await caller.call('endAppCall', { callId: push.callId, deviceId: 'caller' });
  const onIncoming = jest.fn(() => () => {});
  startApp(callee, (services) => ({ push: { ...services.push, onIncoming } }));

  const [handlePush] = onIncoming.mock.lastCall;
  await handlePush(push).then(settle);

  expect(systemScreen.caller()).toBeUndefined();
});
