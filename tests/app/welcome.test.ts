import AsyncStorage from '@react-native-async-storage/async-storage';

import { originOf, PROJECT_ID } from '../../dev/addresses';
import { TEST_PASSWORD } from '../../dev/seed/testUser';
import { hardware } from '../support/app/hardware';
import { launchApp, launchAs, signIn } from '../support/app/phone';
import { find, press, showing, texts, type } from '../support/app/screen';
import { setOnline } from '../support/app/uplink';
import { newEmail, newUser, ports } from '../support/runningStack';

async function signUp(email = newEmail()) {
  launchApp();

  await press('I am new');
  await type('Your name', 'Grandma');
  await type('Email', email);
  await type('Password', TEST_PASSWORD);
  await press('Create account');

  return email;
}

async function emailsSentTo(email) {
  const outbox = `${originOf(ports.auth)}/emulator/v1/projects/${PROJECT_ID}/oobCodes`;
  const { oobCodes } = await (await fetch(outbox)).json();

  return oobCodes.filter((sent) => sent.email === email).map((sent) => sent.requestType);
}

test('check 1: a new account’s Top up screen shows $0.25', async () => {
  await signUp();

  await press('Settings', /^Top up/);

  await expect(texts).toBecome(showing('Your balance', '$0.25'));
});

test('signing up sends a verification email', async () => {
  const email = await signUp();

  await expect(() => emailsSentTo(email)).toBecome(['VERIFY_EMAIL']);
});

test('the name given at sign-up becomes the display name', async () => {
  await signUp();

  await press('Settings');

  await expect(texts).toBecome(showing('Grandma', '$0.25'));
});

test('an email that is in use is named inline', async () => {
  await signUp((await newUser()).email);

  await expect(texts).toBecome(showing(/That email already has an account/));
});

test('a wrong password is named inline', async () => {
  launchApp();

  await signIn(await newUser(), 'not the password');

  await expect(texts).toBecome(showing('Wrong email or password.'));
});

test('being offline is named inline', async () => {
  launchApp();
  setOnline(false);

  await signIn({ email: newEmail() });

  await expect(texts).toBecome(showing(/You are offline/));
});

test('an email typed with capitals and a trailing space signs in', async () => {
  const { email } = await newUser();
  launchApp();

  await signIn({ email: `${email.toUpperCase()} ` });

  await expect(texts).toBecome(showing('New room'));
});

test('a Google ID token signs in', async () => {
  launchApp();

  await press('Continue with Google', 'Settings');

  await expect(texts).toBecome(showing('google@example.com'));
});

test('a forgotten password gets a reset email', async () => {
  const { email } = await newUser();
  launchApp();
  await type('Email', email);

  await press('Forgot your password?', 'Send reset link');

  await expect(() => emailsSentTo(email)).toBecome(['PASSWORD_RESET']);
});

test('the refresh token is in the keychain, and not in plain storage', async () => {
  await launchAs(await newUser());
  await find('No rooms yet');

  const plain = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const holdsToken = (store) => JSON.stringify([...store]).includes('refreshToken');

  expect([hardware.keychain, plain].map(holdsToken)).toEqual([true, false]);
});

test('the app speaks the phone’s language', async () => {
  hardware.language = 'de';

  launchApp();

  await expect(texts).toBecome(showing('Anmelden'));
});
