import { createContactSearch, sortContacts } from './contactSearch';

const CONTACTS = [
  { name: 'Plumber', phoneE164: '+12025550199' },
  { name: 'École', phoneE164: '+33199001234' },
  { name: 'dentist', phoneE164: null },
  { name: 'Бабушка', phoneE164: null, favourite: true },
];

const namesOf = (contacts) => contacts.map(({ name }) => name);

test('favourites come first, then everyone in alphabetical order', () => {
  expect(namesOf(sortContacts(CONTACTS))).toEqual(['Бабушка', 'dentist', 'École', 'Plumber']);
});

test.each([
  ['a typo', 'plumer', ['Plumber']],
  ['no accent', 'ECOLE', ['École']],
  ['another script', 'баб', ['Бабушка']],
  ['part of a number', '555-01', ['Plumber']],
  ['a whole number', '(202) 555-0199', ['Plumber']],
  ['a number with its home zero', '01 99 00', ['École']],
  ['a number that is one digit off', '(202) 555-0198', []],
])('a search with %s, %j, finds %j', (_title, search, names) => {
  expect(namesOf(createContactSearch(CONTACTS, 'US')(search))).toEqual(names);
});
