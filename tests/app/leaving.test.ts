import AsyncStorage from '@react-native-async-storage/async-storage';

import { TEST_PASSWORD } from '../../dev/seed/testUser';
import { addContact } from '../support/app/contacts';
import { launchAs, signIn } from '../support/app/phone';
import { control, find, press, showing, texts, type } from '../support/app/screen';
import { setOnline } from '../support/app/uplink';
import { eventually } from '../support/eventually';
import { documentsOf, newRenter, newUser, outside } from '../support/runningStack';

describe('signing out', () => {
  async function signOutWithContact({ online = true } = {}) {
    const user = await launchAs(await newUser());
    await addContact('Plumber');
    await eventually('a token', async () => (await documentsOf(user, 'deviceTokens')).length);

    setOnline(online);
    await press('Settings', 'Sign out', 'Sign out now');
    await find('I am new');

    return user;
  }

  test('leaves a second user nothing of the first to see', async () => {
    await signOutWithContact();

    await signIn(await newUser());
    await press('Contacts');

    await expect(texts).toBecome(showing('No contacts yet'));
  });

  test('leaves nothing of the user on the phone', async () => {
    const user = await signOutWithContact();

    const stored = async () => String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

    await expect(stored).toBecome(expect.not.stringContaining(user.id));
  });

  test('removes this device’s push tokens', async () => {
    const user = await signOutWithContact();

    await expect(() => documentsOf(user, 'deviceTokens')).toBecome([]);
  });

  test('while offline removes them once the network is back', async () => {
    const user = await signOutWithContact({ online: false });

    setOnline(true);

    await expect(() => documentsOf(user, 'deviceTokens')).toBecome([]);
  });
});

describe('deleting an account with contacts and a number', () => {
  async function fillForm({ word = 'DELETE', password = TEST_PASSWORD } = {}) {
    const user = await launchAs(await newRenter());
    await addContact('Plumber');

    await press('Settings', 'Delete account');
    await type('Type DELETE to confirm', word);
    await type('Password', password);

    return user;
  }

  async function deleteAccount() {
    const user = await fillForm();
    await press('Delete my account');
    await find('Your account has been deleted.');

    return user;
  }

  test('check 11: the user is signed out', async () => {
    await deleteAccount();

    expect(control('Sign in')).toBeOnTheScreen();
  });

  test('check 11: signing in fails', async () => {
    await signIn(await deleteAccount());

    await expect(texts).toBecome(showing('Wrong email or password.'));
  });

  test('check 11: the number is released', async () => {
    const { number } = await deleteAccount();

    expect(await outside.listHeldNumbers()).not.toContain(number);
  });

  test('shows the credit that will be lost, and the way to cancel', async () => {
    await fillForm();

    await expect(texts).toBecome(showing('You lose your credit of $0.25.', 'Manage subscription'));
  });

  test('needs the word DELETE', async () => {
    await fillForm({ word: 'yes' });

    expect(control('Delete my account')).toBeDisabled();
  });

  test('needs the right password', async () => {
    await fillForm({ password: 'not the password' });

    await press('Delete my account');

    await expect(texts).toBecome(showing('Wrong email or password.'));
  });
});
