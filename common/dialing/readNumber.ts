import type { CountryCode, NumberType, PhoneNumber } from 'libphonenumber-js/max';

import { keysOf, readDigits } from './readDigits';

const KEYPAD = ['', '', 'ABC', 'DEF', 'GHI', 'JKL', 'MNO', 'PQRS', 'TUV', 'WXYZ'];
const SPELLED_TYPES: NumberType[] = ['TOLL_FREE', 'SHARED_COST', 'PREMIUM_RATE', 'UAN'];

// Fewer letters are likelier to be slips, such as O for 0.
const MIN_SPELLED_LETTERS = 3;

// North American exchanges ignore letters past the last digit, and 1-800-MATTRESS counts on it.
const OVERLONG_TOLL_FREE = /^(\+?18(\d)\2[\dA-Z]{6}[A-Z])[A-Z]{1,4}$/;

const keyOf = (letter: string) => String(KEYPAD.findIndex((key) => key.includes(letter)));

/** Letters stand for keys only in the kinds of number that are advertised that way. */
function readSpelledNumber(text: string, picked: CountryCode | undefined): PhoneNumber | null {
  const spelled = keysOf(text).toUpperCase().replace(OVERLONG_TOLL_FREE, '$1');
  const letters = spelled.replace(/[^A-Z]/g, '');
  const isMaskOrSlip = letters.length < MIN_SPELLED_LETTERS || /^(?:X+|O+)$/.test(letters);
  if (isMaskOrSlip || !/^\+?\d\d/.test(spelled)) return null;

  const number = readDigits(spelled.replace(/[A-Z]/g, keyOf), picked);
  if (!number || SPELLED_TYPES.includes(number.getType())) return number;

  // Local businesses in North America spell theirs too, but "234 5678 MOM" is a number and a name.
  const endsInLooseWord = /\d{4}[\s-]+[a-z]+$/i.test(text);

  return number.countryCallingCode === '1' && !endsInLooseWord ? number : null;
}

/** A slash may follow an area code. After a whole number, it starts another one. */
function listsSeveralNumbers(text: string, picked: CountryCode | undefined): boolean {
  return Array.from(text.matchAll(/[/\n~]/g)).some(
    ({ index }) => readDigits(text.slice(0, index), picked) !== null
  );
}

/** In "Room 5 030 123456", the 5 is not part of the number, though it would make a valid one. */
function startsWithStrayFigure(
  text: string,
  whole: PhoneNumber,
  picked: CountryCode | undefined
): boolean {
  const fromTrunkZero = /^[1-9]\d{0,2}\s(\(?0.*)$/.exec(text)?.[1];
  const number = fromTrunkZero ? readDigits(fromTrunkZero, picked) : null;

  return number !== null && !number.isEqual(whole);
}

/** Null unless the text is one whole, valid number and nothing else. */
export function readNumber(text: string, picked: CountryCode | undefined): PhoneNumber | null {
  const isCutShort = text.endsWith('..');
  if (isCutShort || listsSeveralNumbers(text, picked)) return null;

  const number = /[a-z]/i.test(text) ? readSpelledNumber(text, picked) : readDigits(text, picked);

  return number && !startsWithStrayFigure(text, number, picked) ? number : null;
}
