import fc from 'fast-check';
import { getCountries, getExampleNumber, isValidPhoneNumber } from 'libphonenumber-js/max';
import examples from 'libphonenumber-js/mobile/examples';

import { parseDialInput } from './parseDialInput';

fc.configureGlobal({ seed: 1876, numRuns: 500 });

const EXAMPLES = getCountries().map((region) => ({
  region,
  example: getExampleNumber(region, examples),
}));

const UNICODE = Array.from({ length: 0x20000 }, (_, codePoint) => String.fromCodePoint(codePoint));
const charactersIn = (category) => UNICODE.filter((character) => category.test(character));

const anyExample = fc.constantFrom(...EXAMPLES);
const anyRegion = fc.constantFrom(...getCountries());
const dialed = (example) => ({ kind: 'number', e164: example.number });

test('every country’s national format is read in that country', () => {
  const results = EXAMPLES.map(({ region, example }) =>
    parseDialInput(example.formatNational(), region)
  );

  expect(results).toEqual(EXAMPLES.map(({ example }) => dialed(example)));
});

test('the picker never changes a number that has a plus', () => {
  fc.assert(
    fc.property(anyExample, anyRegion, ({ example }, region) => {
      expect(parseDialInput(example.formatInternational(), region)).toEqual(dialed(example));
    })
  );
});

test('any country’s exit code reaches any other country', () => {
  fc.assert(
    fc.property(anyExample, anyRegion, ({ example }, fromCountry) => {
      const typed = example.format('IDD', { fromCountry });
      fc.pre(typed !== undefined);

      expect(parseDialInput(typed, fromCountry)).toEqual(dialed(example));
    })
  );
});

test('the digits of every script are read', () => {
  const digits = charactersIn(/\p{Nd}/u);
  const typedInEachScript = Array.from({ length: digits.length / 10 }, (_, script) =>
    '+1 234 567 8900'.replace(/\d/g, (digit) => digits[script * 10 + Number(digit)])
  );

  const results = typedInEachScript.map((typed) => parseDialInput(typed, 'GB').e164);

  expect(new Set(results)).toEqual(new Set(['+12345678900']));
});

test('a dash, space or invisible mark anywhere changes nothing', () => {
  const anyMark = fc.constantFrom(...charactersIn(/[\p{Dash}\p{Zs}\p{Cf}]/u));

  fc.assert(
    fc.property(anyExample, anyMark, fc.nat(12), ({ example }, mark, at) => {
      const typed = example.number.slice(0, at) + mark + example.number.slice(at);

      expect(parseDialInput(typed, 'US')).toEqual(dialed(example));
    })
  );
});

test('whatever surrounds a number, the result is a valid number and plain keys', () => {
  const junk = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 4 }),
    fc.stringMatching(/^[\d+*#,;%xpw ()/:-]{0,4}$/)
  );

  fc.assert(
    fc.property(junk, anyExample, junk, (before, { region, example }, after) => {
      const result = parseDialInput(before + example.number + after, region);
      fc.pre(result.kind === 'number');

      expect(isValidPhoneNumber(result.e164)).toBe(true);
      expect(result.postDial ?? '').toMatch(/^[\d*#,;]*$/);
    })
  );
});
