import { TEST_NUMBERS } from '../../dev/phone-network/testNumbers';
import { callFromDialer } from '../support/app/dialing';
import { hardware } from '../support/app/hardware';
import { closeApp, launchApp, launchAs } from '../support/app/phone';
import { control, press, type } from '../support/app/screen';
import { inCallManager, ROUTE } from '../support/native/inCallManager';
import { newRoom, newUser } from '../support/runningStack';

async function flip(...toggles) {
  const user = await launchAs(await newUser());
  await press('Settings', ...toggles);

  return user;
}

async function feedbackOfKey() {
  await press('Phone');
  hardware.vibrations = [];
  await press('5');

  return [...hardware.sounds, ...hardware.vibrations];
}

test.each([
  [[], ['tone_5', 'impactLight']],
  [['Dial tones'], ['impactLight']],
  [['Vibrate on touch'], ['tone_5']],
])('with %j turned off, a key gives %j', async (toggles, feedback) => {
  await flip(...toggles);

  expect(await feedbackOfKey()).toEqual(feedback);
});

test('settings hold from launch, without opening their screen', async () => {
  const user = await flip('Dial tones', 'Vibrate on touch');

  await closeApp();
  launchApp(user);

  expect(await feedbackOfKey()).toEqual([]);
});

test('a call starts on the speaker when that is the default', async () => {
  await flip('Start calls on speaker');

  await callFromDialer(TEST_NUMBERS.echo);

  expect(inCallManager.nativeModule.setForceSpeakerphoneOn).toHaveBeenLastCalledWith(ROUTE.speaker);
});

test('the keypad opens when a call connects, if that is turned on', async () => {
  await flip('Open keypad when a call connects');

  await callFromDialer(TEST_NUMBERS.echo);

  expect(control('Hash')).toBeOnTheScreen();
});

test('guests see a changed display name', async () => {
  const { owner, slug } = await newRoom();
  await launchAs(owner);
  await press('Settings', /^Grandma/);

  await type('Your name', ' Nana ');
  await press('Save');

  await expect(async () => (await owner.call('describeRoom', { slug })).ownerName).toBecome('Nana');
});
