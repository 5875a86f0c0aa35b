import {
  getCountries,
  getCountryCallingCode,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from 'libphonenumber-js/max';

// Russia, Australia and China number satellite phones inside their own plans, where
// libphonenumber lists them as ordinary lines.
const NATIONAL_SATELLITE_RANGES = /^\+(?:7954|6114[1-357]|861349|86174[09])/;

function parseE164(text: string): PhoneNumber | undefined {
  return /^\+\d+$/.test(text) ? parsePhoneNumberFromString(text) : undefined;
}

/** False for premium-rate numbers, and for satellite and other services that have no country. */
export function isCallable(e164: string): boolean {
  const number = parseE164(e164);
  if (!number?.country || !number.isValid()) return false;

  return number.getType() !== 'PREMIUM_RATE' && !NATIONAL_SATELLITE_RANGES.test(e164);
}

/** Spaces out an E.164 number. Anything else, such as a short code or a name, stays as it is. */
export function formatPhoneNumber(text: string): string {
  const number = parseE164(text);

  return number?.number === text && number.isPossible() ? number.formatInternational() : text;
}

/** The ISO 3166 code, told apart also where countries share a calling code. */
export function countryOfNumber(e164: string): string | null {
  return parseE164(e164)?.country ?? null;
}

export function dialingCountries(): { code: string; callingCode: string }[] {
  return getCountries().map((code) => ({ code, callingCode: getCountryCallingCode(code) }));
}
