import { joinPrefixes, readPrefixes } from './prefixes';

test.each([
  '1876',
  '+1876',
  '001876',
  '0111876',
  '+1 (876)',
  '1-876',
  '1876*',
  '="1876"',
  "'1876",
  '1876.0',
  '１８７６',
])('%s is the prefix 1876', (cell) => {
  expect(readPrefixes(cell)).toEqual(['1876']);
});

test.each([
  '4915, 4916, 4917',
  '4915;4916;4917;',
  '4915 4916 4917',
  '4915\n4916\n4917',
  '4915-4917',
  '+4915 – +4917',
  '4915, 4916-4917',
])('%j holds three prefixes', (cell) => {
  expect(readPrefixes(cell)).toEqual(['4915', '4916', '4917']);
});

test.each([
  ['', 'the prefix is missing'],
  ['4.47912E+11', 'Export that column as text'],
  ['1,876', 'may be one prefix or a list'],
  ['212-213', 'not a clear prefix'],
  ['32 33 49', 'not a clear prefix'],
  ['4915-17', 'not a clear prefix'],
  ['4917-4915', 'not a clear prefix'],
  ['030', 'not a clear prefix'],
  ['1234567890123456', 'not a clear prefix'],
  ['49100000-49999999', 'spans over 10000 prefixes'],
])('"%s" is refused: %s', (cell, message) => {
  expect(() => readPrefixes(cell)).toThrow(message);
});

test.each([
  ['49', '', ['49']],
  ['+49', '171,172', ['49171', '49172']],
  ['49', '15-17', ['4915', '4916', '4917']],
  ['49', '030', ['4930']],
  ['39', '06', ['3906']],
])('the country code %s and the area "%s" give %j', (country, area, prefixes) => {
  expect(joinPrefixes(country, area)).toEqual(prefixes);
});
