import { TEST_NUMBERS } from '../../dev/phone-network/testNumbers';
import { addContact } from '../support/app/contacts';
import { pastCall } from '../support/app/dialing';
import { closeApp, launchApp, launchAs } from '../support/app/phone';
import { control, find, press, showing, texts, type } from '../support/app/screen';
import { setOnline } from '../support/app/uplink';
import { documentsOf, newUser } from '../support/runningStack';

async function goOffline() {
  const user = await launchAs(await newUser());
  await find('No rooms yet');

  setOnline(false);
  await find('You are offline. Calls need a connection.');

  return user;
}

async function restartOffline(user) {
  await closeApp();
  setOnline(false);
  launchApp(user);
}

test('calling actions are disabled under the offline banner', async () => {
  await goOffline();

  const actions = ['New room', 'Join with a link', 'Voice call', 'Video call'].map(control);

  expect(actions.filter(({ props }) => !props.accessibilityState.disabled)).toEqual([]);
});

test('the app starts signed in with no network, and shows Recents', async () => {
  const user = await newUser();
  await pastCall(user, TEST_NUMBERS.echo, 1000);
  await launchAs(user);
  await press('Phone', 'Recents');
  await Promise.all([find('+1 202 555 0191'), find('$0.24')]);

  await restartOffline(user);
  await press('Phone', 'Recents');

  await expect(texts).toBecome(showing('+1 202 555 0191', '$0.24'));
});

test('a contact added offline is still there after a restart', async () => {
  const user = await goOffline();
  await addContact('Plumber');

  await restartOffline(user);
  await press('Contacts');

  await expect(texts).toBecome(showing('Plumber'));
});

test('a queued edit syncs when the network returns after a restart', async () => {
  const user = await goOffline();
  await addContact('Plumber');
  await restartOffline(user);
  await find('New room');

  setOnline(true);

  await expect(() => documentsOf(user, 'contacts')).toBecome([
    expect.objectContaining({ name: 'Plumber' }),
  ]);
});

test('a queued block shows as pending', async () => {
  await goOffline();
  await press('Settings', 'Blocklist');

  await type('Number to block', '202 555 0199');
  await press('Block');

  await expect(texts).toBecome(showing('+1 202 555 0199', /^Pending/));
});

test('signing out warns about edits that have not synced', async () => {
  await goOffline();
  await addContact('Plumber');

  await press('Settings', 'Sign out');

  await expect(texts).toBecome(showing('1 change has not synced yet, and will be lost.'));
});
