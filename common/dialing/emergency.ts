import { getCountryCallingCode, type CountryCode } from 'libphonenumber-js/max';

import { callingCodeOf, countriesWithCallingCode } from './callingCodes';
import emergencyNumbers from './emergencyNumbers.json';

const REFUSED_EVERYWHERE = ['911', '112', '999'];
const PATTERNS: Partial<Record<CountryCode, string>> = emergencyNumbers;

function isEmergencyIn(countries: CountryCode[], digits: string): boolean {
  const patterns = countries.flatMap((country) => PATTERNS[country] ?? []);

  return new RegExp(`^(?:${[...REFUSED_EVERYWHERE, ...patterns].join('|')})$`).test(digits);
}

/** "+1 911", "0044 999", or the picked country's code without its plus. */
function isEmergencyAfterCallingCode(keys: string, picked: CountryCode | undefined): boolean {
  const digits = keys.replace(/^\+?(?:00|011)?/, '');
  const callingCode = callingCodeOf(digits);
  if (!callingCode) return false;

  const isInternational = digits !== keys;
  const isPickedCode = picked !== undefined && getCountryCallingCode(picked) === callingCode;

  return (
    (isInternational || isPickedCode) &&
    isEmergencyIn(countriesWithCallingCode(callingCode), digits.slice(callingCode.length))
  );
}

/** Judges the whole number, since many ordinary numbers begin with 911 or 999. */
export function isEmergencyNumber(number: string, picked: CountryCode | undefined): boolean {
  const keys = number.replace(/[^\p{L}\d+]/gu, '');

  return (
    isEmergencyIn(picked ? [picked] : [], keys.replace(/^\+/, '')) ||
    isEmergencyAfterCallingCode(keys, picked)
  );
}
