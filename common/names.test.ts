import { cleanName, initialsOf, isValidName } from './names';

test.each([
  ['  Great \n Aunt ', 'Great Aunt'],
  ['Me\u0301me\u0301', 'Mémé'],
  ['\u202eAunt\u200b', 'Aunt'],
])('%j is cleaned to %j', (typed, name) => {
  expect(cleanName(typed)).toBe(name);
});

test.each([
  ['one ideograph', '奶', true],
  ['40 emoji', '👵'.repeat(40), true],
  ['41 letters', 'a'.repeat(41), false],
  ['nothing', '', false],
])('a name of %s (%s) is valid: %s', (_title, name, valid) => {
  expect(isValidName(name)).toBe(valid);
});

test.each([
  ['great great aunt', 'GA'],
  ['бабушка', 'Б'],
  ['+1 202 555 0199', ''],
])('%j has the initials %j', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});
