import {
  isValidPhoneNumber,
  parsePhoneNumberFromString,
  type CountryCode,
  type PhoneNumber,
} from 'libphonenumber-js/max';

const MAX_E164_LENGTH = '+'.length + 15;
const MIN_FOREIGN_DIGITS = 10;

const PLUS_WITH_EXIT_CODE = /^(?:00|011)?\++(?:00|011)?/;

// Many area codes start with 011, so it is an exit code only before a full-length number.
const HABITUAL_EXIT_CODE = new RegExp(`^(?:0?011(?=\\d{${MIN_FOREIGN_DIGITS}})|00)`);

// Mexico dropped these prefixes in 2019, and they linger in address books.
const OLD_MEXICAN_FORM = /(?:521|(?:^|52)(?:01|044|045))(\d{10})$/;

function validNumber(keys: string, picked?: CountryCode): PhoneNumber | null {
  const number = parsePhoneNumberFromString(keys, { defaultCountry: picked, extract: false });
  if (number?.isValid()) return number.number.length <= MAX_E164_LENGTH ? number : null;

  const oldForm = number?.countryCallingCode === '52' && OLD_MEXICAN_FORM.exec(keys);

  return oldForm ? validNumber(`+52${oldForm[1]}`) : null;
}

/**
 * Where landlines have no fixed length, as in Germany, a foreign number that lost its plus also
 * passes for a local one that lost its trunk zero.
 */
function mayBeForeign(keys: string, local: PhoneNumber): boolean {
  return (
    keys === local.nationalNumber &&
    keys.length >= MIN_FOREIGN_DIGITS &&
    local.getType() !== 'MOBILE' &&
    isValidPhoneNumber(local.number.slice(0, -1)) &&
    isValidPhoneNumber(`+${keys}`)
  );
}

/**
 * In Hong Kong, 0091 8… is India by the common 00 and America by the local 009. Only the typed
 * spacing can settle that, by setting the calling code apart.
 */
function settleBySpacing(readings: PhoneNumber[], text: string): PhoneNumber | null {
  const groups = text.match(/\d+/g)?.slice(0, 3) ?? [];
  const [reading = null, rival] = readings.filter((number) =>
    groups.includes(number.countryCallingCode)
  );

  return rival ? null : reading;
}

export const keysOf = (text: string) => text.replace(/[\s()[\]./~-]/g, '');

/** Reads a number that is written in digits, with or without a plus or an exit code. */
export function readDigits(text: string, picked: CountryCode | undefined): PhoneNumber | null {
  const keys = keysOf(text).replace(PLUS_WITH_EXIT_CODE, '+');
  if (!/^\+?\d{1,25}$/.test(keys)) return null;

  const local = validNumber(keys, picked);
  if (!local) return validNumber(keys.replace(HABITUAL_EXIT_CODE, '+'));

  const after00 = validNumber(keys.replace(/^00/, '+'));
  if (after00 && !after00.isEqual(local)) return settleBySpacing([local, after00], text);

  return mayBeForeign(keys, local) ? null : local;
}
