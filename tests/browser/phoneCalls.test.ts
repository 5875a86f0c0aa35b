import { originOf } from '../../dev/addresses';
import { fill, press, signIn, text } from '../../dev/browser/steps';
import { OUTSIDE_NUMBER, TEST_NUMBERS } from '../../dev/phone-network/testNumbers';
import { editAsUser } from '../../dev/seed/editAsUser';
import { receivedBy } from '../support/browser/media';
import { openApp, openTab } from '../support/browser/tabs';
import { latestOutsideCall, newRenter, newUser, outside, ports } from '../support/runningStack';

const hears = async (page) => (await receivedBy(page)).voices === 1;

async function openAnswerPage({ browserAnswer = true } = {}) {
  const renter = await newRenter();
  await editAsUser(renter, { collection: 'settings', id: 'main', change: { browserAnswer } });

  const page = await openTab(`${originOf(ports.web)}/answer`);
  await signIn(page, renter.email);

  return { page, number: renter.number };
}

async function answerOutsidePhoneInBrowser() {
  const { page, number } = await openAnswerPage();
  const phone = await openTab(`${originOf(ports.standIns)}/phone`);

  await phone.getByLabel('Number to call').selectOption(number);
  await press(phone, 'Call');
  await press(page, 'Answer');
  await page.getByRole('timer').waitFor();

  return { page, phone };
}

test('a call to the echo number sends the caller’s sound back', async () => {
  const app = await openApp(await newUser());
  await press(app, 'Phone');

  await fill(app, 'Phone number', TEST_NUMBERS.echo);
  await press(app, 'Call');

  await expect(() => hears(app)).toBecome(true);
});

describe('the answer page', () => {
  test('and the outside phone hear each other', async () => {
    const { page, phone } = await answerOutsidePhoneInBrowser();

    await expect(() => Promise.all([hears(page), hears(phone)])).toBecome([true, true]);
  });

  test('still hears the caller while it is muted, and is not heard', async () => {
    const { page, phone } = await answerOutsidePhoneInBrowser();

    await press(page, 'Mute');

    await expect(() => Promise.all([hears(page), hears(phone)])).toBecome([true, false]);
  });

  test('sends its keypad’s digits in order', async () => {
    const { page } = await answerOutsidePhoneInBrowser();

    await press(page, 'Keypad', '4', '2', 'Hash');

    await expect(latestOutsideCall).toBecome(expect.objectContaining({ digits: '42#' }));
  });

  test('hangs up the caller too', async () => {
    const { page } = await answerOutsidePhoneInBrowser();

    await press(page, 'Hang up');

    await expect(latestOutsideCall).toBecome(expect.objectContaining({ state: 'ended' }));
  });

  test('sends a declined caller to voicemail', async () => {
    const { page, number } = await openAnswerPage();
    const callId = await outside.dial({ from: OUTSIDE_NUMBER, to: number });

    await press(page, 'Decline');

    await expect(() => outside.callerHears(callId)).toBecome('voicemail');
  });

  test('says that it will not ring while the setting is off', async () => {
    const { page } = await openAnswerPage({ browserAnswer: false });

    await expect(text(page, 'This page will not ring')).toAppear();
  });
});
