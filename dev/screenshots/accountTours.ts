import { originOf } from '../addresses';
import { fill, press } from '../browser/steps';
import { OUTSIDE_NUMBER, TEST_NUMBERS } from '../phone-network/testNumbers';
import { editAsUser } from '../seed/editAsUser';
import type { Studio } from './studio';

const SLUG = '0123456789abcdefABCDEF';

const CONTACTS = [
  { name: 'Grandma', phoneE164: TEST_NUMBERS.echoInFrance, roomSlug: SLUG, favourite: true },
  { name: 'Book club', phoneE164: null, roomSlug: SLUG, favourite: false },
  { name: 'Plumber', phoneE164: OUTSIDE_NUMBER, roomSlug: null, favourite: false },
  {
    name: 'Bank, lost and stolen cards',
    phoneE164: TEST_NUMBERS.echo,
    roomSlug: null,
    favourite: false,
  },
];

export async function tourNewAccount({ ports, open, openApp, newUser, shoot }: Studio) {
  const welcome = await open(originOf(ports.preview));
  await shoot(welcome, 'welcome', 'Sign in');

  await press(welcome, 'Forgot your password?');
  await shoot(welcome, 'welcome-reset', 'Send reset link');

  await press(welcome, 'I am new', 'Create account');
  await shoot(welcome, 'welcome-errors', 'Enter your name');

  const app = await openApp(await newUser('Newcomer'));
  await shoot(app, 'calls-empty', 'No rooms yet');

  const screens = [
    ['calls-new-room', 'Cameras start on', 'New room'],
    ['calls-bad-link', 'no Farline room link', 'Back', 'Join with a link', 'Continue'],
    ['dialer-empty', 'Get a US number', 'Back', 'Phone'],
    ['recents-empty', 'No calls yet', 'Recents'],
    ['voicemail-empty', 'No voicemail', 'Voicemail'],
    ['contacts-empty', 'No contacts yet', 'Contacts'],
    ['messages-empty', 'No texts', 'Messages'],
    ['settings', 'Blocklist', 'Settings'],
    ['blocklist-empty', 'Nobody is blocked', 'Blocklist'],
    ['settings-name', 'Guests see this name', 'Back', /^Newcomer/],
    ['settings-delete', 'Type DELETE', 'Back', 'Delete account'],
    ['settings-sign-out', 'Sign out?', 'Back', 'Sign out'],
  ] as const;

  for (const [name, words, ...presses] of screens) {
    await press(app, ...presses);
    await shoot(app, name, words);
  }
}

export async function tourContacts({ openApp, newUser, shoot }: Studio) {
  const user = await newUser('Cousin');

  for (const [index, contact] of CONTACTS.entries()) {
    const change = { ...contact, id: String(index), userId: user.id, postDial: '' };
    await editAsUser(user, { collection: 'contacts', id: change.id, change });
  }

  const app = await openApp(user);
  await press(app, 'Contacts');
  await shoot(app, 'contacts', 'Plumber');

  await fill(app, 'Search by name or number', 'zzz');
  await shoot(app, 'contacts-no-match', 'Nothing found');

  await fill(app, 'Search by name or number', '');
  await press(app, /^Grandma/);
  await shoot(app, 'contacts-detail', 'Call their phone');

  await press(app, 'Edit contact');
  await fill(app, 'Phone number', '');
  await fill(app, 'Room link', '');
  await press(app, 'Save');
  await shoot(app, 'contacts-form', 'Add a phone number or a room link');
}

export async function tourOffline({ ports, openApp, newUser, shoot }: Studio) {
  const app = await openApp(await newUser('Sailor'));

  await app.route(`${originOf(ports.firestore)}/**`, () => undefined);
  await press(app, 'Phone', 'Recents');
  await shoot(app, 'list-loading', 'Loading');

  await app.context().setOffline(true);
  await shoot(app, 'list-error', 'This did not load');

  await press(app, 'Calls');
  await shoot(app, 'calls-offline', 'You are offline');

  await press(app, 'Settings', 'Blocklist');
  await fill(app, 'Number to block', OUTSIDE_NUMBER);
  await press(app, 'Block');
  await shoot(app, 'blocklist-pending', 'Pending');
}
