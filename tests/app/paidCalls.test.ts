import { unavailableBilling } from '@/services/billing/unavailableBilling';

import { originOf } from '../../dev/addresses';
import { TEST_NUMBERS } from '../../dev/phone-network/testNumbers';
import { createDevBilling } from '../../dev/store/devBilling';
import { callFromDialer, enterNumber, newUserCalls, pastCall } from '../support/app/dialing';
import { hardware } from '../support/app/hardware';
import { closeApp, launchApp, launchAs } from '../support/app/phone';
import { find, press, showing, texts } from '../support/app/screen';
import { setOnline } from '../support/app/uplink';
import {
  advance,
  documentsOf,
  latestOutsideCall,
  newUser,
  outside,
  ports,
} from '../support/runningStack';

const WARNING = 'Less than a minute of credit is left.';

describe('with one minute of credit left', () => {
  /** 15 cents, at 10 cents a minute. */
  async function callOnLastMinute() {
    const user = await newUser();
    await pastCall(user, TEST_NUMBERS.echoInFrance, 1000);

    await launchAs(user);
    await callFromDialer(TEST_NUMBERS.echoInFrance);

    return user;
  }

  test('check 5: a warning appears', async () => {
    await callOnLastMinute();

    await expect(texts).toBecome(showing(WARNING));
  });

  test('check 5: the warning comes with sound and vibration', async () => {
    await callOnLastMinute();

    await expect(() => [hardware.sounds.at(-1), hardware.vibrations.at(-1)]).toBecome([
      'tone_warning',
      'notificationWarning',
    ]);
  });

  test('check 5: the call ends at zero', async () => {
    await callOnLastMinute();

    await advance(60_000);

    await expect(texts).toBecome(showing('Your credit ran out', '1:00, billed as 1 min × 10¢'));
  });

  test('check 5: Recents shows a cost equal to the debit', async () => {
    const user = await newUserCalls(TEST_NUMBERS.echoInFrance);

    await advance(120_000);
    await press('Close', 'Recents');

    await expect(async () => [texts(), await documentsOf(user, 'credit')]).toBecome([
      showing('Outgoing · Answered · 2:00', / · \$0\.20$/),
      [{ cents: 25 - 20 }],
    ]);
  });
});

describe('adding $5 during a call', () => {
  async function addCreditWhileWarned() {
    await newUserCalls(TEST_NUMBERS.echoInFrance);
    await advance(70_000);
    await find(WARNING);

    await press('Add credit', 'Add $5.00');
    await find('$5.00 added to your balance.');
  }

  test('check 6: the balance increases', async () => {
    await addCreditWhileWarned();

    await press('Add credit');

    await expect(texts).toBecome(showing('$5.25'));
  });

  test('check 6: the call continues past its old deadline', async () => {
    await addCreditWhileWarned();

    await advance(120_000);

    expect(await latestOutsideCall()).toMatchObject({ state: 'talking' });
  });

  test('clears the warning', async () => {
    await addCreditWhileWarned();

    await expect(() => texts().includes(WARNING)).toBecome(false);
  });
});

test.each([
  [TEST_NUMBERS.busy, 'Busy'],
  [TEST_NUMBERS.failed, 'The call failed'],
])('a call to %s says “%s” and costs nothing', async (number, outcome) => {
  await launchAs(await newUser());
  await enterNumber(number);

  await press('Call');

  await expect(texts).toBecome(showing(outcome, 'No charge'));
});

test('the keypad works a phone menu, also with dial tones off', async () => {
  await launchAs(await newUser());
  await press('Settings', 'Dial tones');
  await callFromDialer(TEST_NUMBERS.echo);

  await press('Keypad', '1', '0', 'Hash');

  await expect(latestOutsideCall).toBecome(expect.objectContaining({ digits: '10#' }));
});

test('a pasted extension is sent after the answer', async () => {
  await newUserCalls(`${TEST_NUMBERS.echo} ext. 204`);

  await expect(latestOutsideCall).toBecome(expect.objectContaining({ digits: '204' }));
});

test('a call that outlived its app is ended at the next launch', async () => {
  const user = await newUserCalls(TEST_NUMBERS.echo);
  setOnline(false);
  await closeApp();
  setOnline(true);

  launchApp(user);

  await expect(latestOutsideCall).toBecome(expect.objectContaining({ state: 'ended' }));
});

describe('topping up', () => {
  async function buyTenDollars(outcome) {
    const { email } = await launchAs(await newUser());
    await outside.setNextOutcome(email, outcome);

    await press('Settings', /^Top up/, 'Add $10.00');
  }

  test('can be tried again after a failure', async () => {
    await buyTenDollars('fail');

    await press('Try again');

    await expect(texts).toBecome(showing('$10.25', '+$10.00'));
  });

  test('adds nothing for a purchase that was cancelled', async () => {
    await buyTenDollars('cancel');

    await press('Add $5.00');

    await expect(texts).toBecome(showing('$5.25'));
  });

  test('survives an app that was killed after paying', async () => {
    const user = await newUser();
    await createDevBilling(originOf(ports.standIns), user.email).purchase('credit_2000');

    await launchAs(user);
    await press('Settings');

    await expect(texts).toBecome(showing('$20.25'));
  });

  test('says so when the release has no store', async () => {
    await launchAs(await newUser(), () => ({ billing: unavailableBilling }));

    await press('Settings', /^Top up/);

    await expect(texts).toBecome(showing(/^Purchases are not available/));
  });
});
