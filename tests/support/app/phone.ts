import { render } from '@testing-library/react-native';
import { deleteApp, initializeApp } from 'firebase/app';
import { createElement } from 'react';

import { createApp } from '@/app/createApp';
import { phoneAuth } from '@/services/auth/phoneAuth';
import { createPhoneServices } from '@/services/phoneServices';

import { firebaseConfig } from '../../../dev/addresses';
import { createDevServices } from '../../../dev/devServices';
import { TEST_PASSWORD } from '../../../dev/seed/testUser';
import { eventually } from '../eventually';
import { appState } from '../native/appState';
import { callKit } from '../native/callKit';
import { notificationShade } from '../native/notificationShade';
import { documentsOf, newEmail } from '../runningStack';
import { find, press, type } from './screen';
import { phonePorts } from './uplink';

let running = null;

/**
 * Starts the app as the dev entry does, with no screen. The phone is named after its user's email,
 * in the stand-in store and push service. `replace` may swap services.
 */
export function startApp({ email = newEmail() } = {}, replace = () => ({})) {
  const firebase = initializeApp(firebaseConfig);
  const services = {
    ...createPhoneServices(),
    ...createDevServices(phoneAuth(firebase), phonePorts, email),
  };

  running = { firebase, ...createApp({ ...services, ...replace(services) }) };
}

export function showApp() {
  running.view = render(createElement(running.Root));
}

export function launchApp(user?, replace?) {
  startApp(user, replace);
  showApp();
}

/** Storage and keychain stay as they are. */
export async function closeApp() {
  if (!running) return;

  running.view?.unmount();
  running.stop();
  await deleteApp(running.firebase);

  running = null;
  notificationShade.reset();
  callKit.reset();
}

afterEach(closeApp);

export async function signIn({ email }, password = TEST_PASSWORD) {
  await type('Email', email);
  await type('Password', password);
  await press('Sign in');
}

export async function launchAs(user, replace?) {
  launchApp(user, replace);
  await signIn(user);
  await find('New room');

  return user;
}

/** As after a push to a closed app: JavaScript runs with no screen, and only the push can ring. */
export async function wakeInBackground(user) {
  await launchAs(user);
  await eventually('a push token', async () => (await documentsOf(user, 'deviceTokens')).length);
  await closeApp();
  await appState.moveTo('background');

  startApp(user, ({ backend }) => {
    const records = backend.recordsOf(user.id);
    records.calls.watchIncoming = () => () => {};

    return { backend: { ...backend, recordsOf: () => records } };
  });

  return user;
}
