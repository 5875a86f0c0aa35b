import { ShortNumberInfo } from 'google-libphonenumber';
import { getCountries } from 'libphonenumber-js/max';

import { parseDialInput } from './parseDialInput';

const isEmergency = (typed, region) => parseDialInput(typed, region).kind === 'emergency';

const digitStrings = (length) =>
  Array.from({ length: 10 ** length }, (_, value) => String(value).padStart(length, '0'));

test.each(['911', '112', '999'])('%s is refused whatever the picker says', (typed) => {
  const missed = [...getCountries(), 'AQ'].filter((region) => !isEmergency(typed, region));

  expect(missed).toEqual([]);
});

test('every short emergency number that libphonenumber knows is refused in its country', () => {
  const reference = ShortNumberInfo.getInstance();
  const shortNumbers = [...digitStrings(2), ...digitStrings(3)];

  const missed = getCountries().flatMap((region) =>
    shortNumbers
      .filter((typed) => reference.isEmergencyNumber(typed, region) && !isEmergency(typed, region))
      .map((typed) => `${typed} in ${region}`)
  );

  expect(missed).toEqual([]);
});

test.each([
  ['10111', 'ZA'],
  ['9-1-1', 'US'],
  ['９１１', 'JP'],
  ['tel:112', 'US'],
  ['Call 999 now', 'GB'],
  ['911#', 'US'],
  ['911,1', 'US'],
  ['1 911', 'US'],
  ['+112', 'FR'],
  ['+44 999', 'US'],
  ['+33 15', 'US'],
  ['0049 110', 'FR'],
])('%s is still an emergency number with the picker on %s', (typed, region) => {
  expect(parseDialInput(typed, region)).toEqual({ kind: 'emergency' });
});

test('another country’s emergency number is only invalid', () => {
  expect(parseDialInput('190', 'US')).toEqual({ kind: 'invalid' });
});

test.each([
  ['911 987 654', 'ES'],
  ['99987 65432', 'IN'],
  ['11 2987-6543', 'BR'],
])('%s in %s only begins like an emergency number', (typed, region) => {
  expect(parseDialInput(typed, region).kind).toBe('number');
});
