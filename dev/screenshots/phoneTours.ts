import { originOf } from '../addresses';
import { fill, press, signIn } from '../browser/steps';
import { OUTSIDE_NUMBER, TEST_NUMBERS } from '../phone-network/testNumbers';
import { rentNumber } from '../seed/rentNumber';
import { createStandInControls } from '../stand-ins/controls';
import type { Studio } from './studio';

/** At 28 cents a minute, more than a new account has. */
const JAMAICA = '+1 876 555 0142';

export async function tourPhoneCalls({ ports, openApp, newUser, shoot }: Studio) {
  const app = await openApp(await newUser('Traveller'));

  await press(app, 'Phone', /^Country/);
  await shoot(app, 'dialer-countries', 'Albania');

  await press(app, 'Back', '9', '1', '1');
  await shoot(app, 'dialer-emergency', 'emergency services');

  await fill(app, 'Phone number', JAMAICA);
  await shoot(app, 'dialer-no-credit', 'not enough credit');

  await fill(app, 'Phone number', TEST_NUMBERS.busy);
  await press(app, 'Call');
  await shoot(app, 'phone-call-busy', 'Busy');

  await press(app, 'Close');
  await fill(app, 'Phone number', '+33 1 99 00 12 34');
  await shoot(app, 'dialer', '10¢ a minute');

  await press(app, 'Call');
  await shoot(app, 'phone-call', '$0.10');

  await press(app, 'Hang up');
  await shoot(app, 'phone-call-ended', 'billed as');

  await press(app, 'Close', 'Call');
  await app.getByRole('switch', { name: 'Keypad' }).click();
  await shoot(app, 'phone-call-keypad', 'Less than a minute');

  await press(app, 'Add credit');
  await shoot(app, 'phone-call-add-credit', 'Add $5.00');

  await press(app, 'Add $5.00', 'Hang up', 'Close', /^Balance/);
  await shoot(app, 'top-up', 'Starting credit');

  await app.route(`${originOf(ports.standIns)}/store/**`, (route) => route.abort());
  await press(app, 'Add $10.00');
  await shoot(app, 'top-up-error', 'did not go through');

  await press(app, 'Back', 'Recents');
  await shoot(app, 'recents', 'Answered');

  await press(app, /^Details of the call/);
  await shoot(app, 'recents-detail', 'billed as');
}

export async function tourRentedNumber({ ports, open, openApp, newUser, shoot }: Studio) {
  const outside = createStandInControls(originOf(ports.standIns));
  const user = await newUser('Freelancer');
  const app = await openApp(user);

  await press(app, 'Settings', 'Answer in a browser', /^Your number/);
  await shoot(app, 'number-search', 'Area code');

  await fill(app, 'Area code', '212');
  await press(app, 'Find numbers', /^\+1 212/, /^Yearly/);
  await shoot(app, 'number-offer', 'Before you pay');

  const { e164: to } = await rentNumber(ports, user);
  await shoot(app, 'number', 'minutes used');

  const page = await open(`${originOf(ports.web)}/answer`);
  await shoot(page, 'web-answer-sign-in', 'Sign in');

  await signIn(page, user.email);
  await shoot(page, 'web-answer-ready', 'Ready for calls');

  await outside.dial({ from: OUTSIDE_NUMBER, to, messageSeconds: 20 });
  await shoot(page, 'web-answer-ringing', 'Incoming call');
  await press(app, 'Decline', 'Back', /^Phone/, 'Voicemail');
  await shoot(app, 'voicemail', '0:20');

  await outside.dial({ from: OUTSIDE_NUMBER, to });
  await press(page, 'Answer', 'Keypad');
  await shoot(page, 'web-answer-call', /^0:\d\d/);

  await outside.sendText({ from: OUTSIDE_NUMBER, to, body: 'Can we move our call to Thursday?' });
  await outside.sendText({ from: '72975', to, body: 'Your verification code is 481516.' });
  await press(app, /0:20/);
  await shoot(app, 'voicemail-detail', 'Play');

  const inbox = await openApp(user);
  await press(inbox, 'Messages');
  await shoot(inbox, 'messages', '72975');

  await press(inbox, /^72975/);
  await shoot(inbox, 'messages-thread', 'Copy 481516');
}
