import { parseAreaCode } from './areaCode';

test.each(['212', ' (212) ', '212-', '1-212', '+1 (212)', '２１２', '\u202a٢١٢\u202c'])(
  '"%s" is the area code 212',
  (typed) => {
    expect(parseAreaCode(typed)).toBe('212');
  }
);

test.each(['907', '808'])('%s, off the mainland, is a US area code', (typed) => {
  expect(parseAreaCode(typed)).toBe(typed);
});

test.each([
  ['toll-free', '888'],
  ['premium-rate', '900'],
  ['non-geographic', '500'],
  ['Canadian', '416'],
  ['Caribbean', '876'],
  ['unassigned', '911'],
  ['short', '21'],
  ['long', '2125'],
  ['lettered', 'NYC'],
  ['blank', ''],
])('a code that is %s is refused', (_kind, typed) => {
  expect(parseAreaCode(typed)).toBeNull();
});
