import { fireEvent, screen } from '@testing-library/react-native';

import { TEST_NUMBERS } from '../../dev/phone-network/testNumbers';
import { enterNumber, pastCall } from '../support/app/dialing';
import { closeApp, launchApp, launchAs } from '../support/app/phone';
import { control, find, press, showing, texts, type } from '../support/app/screen';
import { setOnline } from '../support/app/uplink';
import { newUser } from '../support/runningStack';

async function newUserEnters(number) {
  await launchAs(await newUser());
  await enterNumber(number);
}

async function enterWithNoCredit() {
  const user = await newUser();
  await pastCall(user, TEST_NUMBERS.echoInFrance, 90_000);
  await pastCall(user, TEST_NUMBERS.echo, 270_000);

  await launchAs(user);
  await enterNumber(TEST_NUMBERS.echo);
  await Promise.all([find('$0.00'), find(/^1¢ a minute/)]);
}

test('check 4: a number shows its rate, its destination and the balance', async () => {
  await newUserEnters('(202) 555-0191');

  await expect(texts).toBecome(
    showing('1¢ a minute · credit for 25 minutes', /^\+12025550191 · United States/, '$0.25')
  );
});

test('check 4: Call is enabled with credit for a minute', async () => {
  await newUserEnters(TEST_NUMBERS.echo);

  await find(/^1¢ a minute/);

  expect(control('Call')).toBeEnabled();
});

test('check 4: with $0.00, Call is disabled and Top up is offered', async () => {
  await enterWithNoCredit();

  const disabled = ['Call', 'Top up'].map(
    (name) => control(name).props.accessibilityState.disabled
  );

  expect(disabled).toEqual([true, undefined]);
});

test('an emergency number gets its notice, also offline', async () => {
  await launchAs(await newUser());
  setOnline(false);

  await press('Phone', '9', '1', '1');

  await expect(texts).toBecome(showing(/Use your phone’s own dialer/));
});

test('a premium-rate number is not supported', async () => {
  await newUserEnters('+1 900 555 0191');

  await expect(texts).toBecome(showing('Destination not supported'));
});

test('half a number is not called unsupported', async () => {
  await newUserEnters('+1 900 555');

  await expect(texts).toBecome(showing(/Enter the whole number/));
});

test('the dialer says that the caller ID is withheld', async () => {
  await newUserEnters(TEST_NUMBERS.echo);

  await expect(texts).toBecome(showing(/^1¢/, 'Your caller ID is withheld'));
});

test('holding 0 types a plus', async () => {
  await newUserEnters('');

  fireEvent(control('0'), 'longPress');

  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('+');
});

test('the picked country is remembered through a restart', async () => {
  const user = await launchAs(await newUser());
  await press('Phone', /^Country/);
  await type('Search by name or code', 'franc');
  await press(/France/);

  await closeApp();
  launchApp(user);
  await enterNumber('01 99 00 12 34');

  await expect(texts).toBecome(showing(/^\+33199001234 · France/));
});

describe('a rate last seen', () => {
  async function seeRateThenGoOffline() {
    await newUserEnters(TEST_NUMBERS.echoInFrance);
    await find(/^10¢ a minute/);

    setOnline(false);
    await find(/^You are offline/);
  }

  test('shows offline, with its date', async () => {
    await seeRateThenGoOffline();

    expect(texts()).toEqual(showing('10¢ a minute', /^Price on /));
  });

  test('does not enable Call', async () => {
    await seeRateThenGoOffline();

    expect(control('Call')).toBeDisabled();
  });
});

describe('a call in Recents', () => {
  async function openRecents() {
    const user = await newUser();
    await pastCall(user, TEST_NUMBERS.echoInFrance, 61_000);

    await launchAs(user);
    await press('Phone', 'Recents');
  }

  test('shows the arithmetic of its bill', async () => {
    await openRecents();

    await press(/^Details of the call/);

    await expect(texts).toBecome(showing('$0.20', /^1:\d\d, billed as 2 min × 10¢$/));
  });

  test('opens the filled dialer, so that the price is seen first', async () => {
    await openRecents();

    await press(/^\+33/);

    await expect(texts).toBecome(showing(/^10¢ a minute/, /^\+33199001234/));
  });
});
