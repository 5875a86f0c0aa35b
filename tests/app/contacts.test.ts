import { Dimensions } from 'react-native';

import { OUTSIDE_NUMBER } from '../../dev/phone-network/testNumbers';
import { addContact, fillContact } from '../support/app/contacts';
import { launchAs } from '../support/app/phone';
import { press, showing, texts, type } from '../support/app/screen';
import { documentsOf, newRenter, newRoom, newUser, outside } from '../support/runningStack';

test('check 12: a contact with only a name is refused', async () => {
  await launchAs(await newUser());
  await fillContact({ Name: 'Plumber' });

  await press('Save');

  await expect(texts).toBecome(showing('Add a phone number or a room link.'));
});

test('a saved contact reaches the server with its number in E.164', async () => {
  const user = await launchAs(await newUser());

  await addContact('Plumber', '202.555.0199 ext 7');

  await expect(() => documentsOf(user, 'contacts')).toBecome([
    expect.objectContaining({ name: 'Plumber', phoneE164: OUTSIDE_NUMBER }),
  ]);
});

test('an edit shows in the list', async () => {
  await launchAs(await newUser());
  await addContact('Plumber');
  await press(/^Plumber/, 'Edit contact');

  await type('Name', 'Electrician');
  await press('Save');

  await expect(texts).toBecome(showing('Electrician', 'Call their phone'));
});

test('a contact is deleted after a confirmation', async () => {
  await launchAs(await newUser());
  await addContact('Plumber');

  await press(/^Plumber/, 'Delete contact', 'Delete');

  await expect(texts).toBecome(showing('No contacts yet'));
});

test('leaving a half-filled form asks first', async () => {
  await launchAs(await newUser());
  await fillContact({ Name: 'Plumber' });

  await press('Back');

  await expect(texts).toBecome(showing('Leave without saving?'));
});

test('one tap opens the dialer with the contact’s number and its price', async () => {
  await launchAs(await newUser());
  await addContact('Plumber');

  await press('Call Plumber');

  await expect(texts).toBecome(showing(/^1¢ a minute/, /^\+12025550199/));
});

test('one tap joins the contact’s room', async () => {
  const { link } = await newRoom();
  await launchAs(await newUser('Aunt'));
  await fillContact({ Name: 'Mum', 'Room link': link });

  await press('Save', 'Join Mum’s room');

  await expect(texts).toBecome(showing('Waiting for Grandma'));
});

test('an incoming call shows the contact’s name', async () => {
  const { number } = await launchAs(await newRenter());
  await addContact('Plumber');

  await outside.dial({ from: OUTSIDE_NUMBER, to: number });

  await expect(texts).toBecome(showing('Plumber', 'Incoming call'));
});

test('a tablet shows the list and the contact side by side', async () => {
  Dimensions.set({ window: { width: 960, height: 600, scale: 2, fontScale: 1 } });
  await launchAs(await newUser());
  await addContact('Plumber');

  await press(/^Plumber/);

  await expect(texts).toBecome(showing('Search by name or number', 'Edit contact'));
});
