import fc from 'fast-check';

import { LANGUAGES } from '../locales/languages';
import { formatDollars, formatRate } from './format';

test.each([
  [0, 'en', '$0.00'],
  [25, 'en', '$0.25'],
  [-20, 'en', '-$0.20'],
  [123_456, 'en', '$1,234.56'],
  [25, 'de', '0,25\u00a0$'],
])('%d cents in %s read %s', (cents, language, text) => {
  expect(formatDollars(cents, language)).toBe(text);
});

test.each([
  [1, '1¢'],
  [99, '99¢'],
  [100, '$1.00'],
])('a rate of %d cents reads %s', (cents, text) => {
  expect(formatRate(cents, 'en')).toBe(text);
});

test('the digits shown are exactly the cents, in every language', () => {
  fc.assert(
    fc.property(fc.nat(), fc.constantFrom(...LANGUAGES), (cents, language) => {
      expect(Number(formatDollars(cents, language).replace(/\D/g, ''))).toBe(cents);
    }),
    { seed: 25 }
  );
});
