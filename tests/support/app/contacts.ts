import { find, press, type } from './screen';

export async function fillContact(fields) {
  await press('Contacts', 'Add contact');

  for (const [label, text] of Object.entries(fields)) await type(label, text);
}

export async function addContact(name, phone = '(202) 555-0199') {
  await fillContact({ Name: name, 'Phone number': phone });
  await press('Save');
  await find('Search by name or number');
}
