import type { CountryCode } from 'libphonenumber-js/max';
import metadata from 'libphonenumber-js/max/metadata';

/** The main country comes first. Satellite and other worldwide codes have none. */
export function countriesWithCallingCode(callingCode: string): CountryCode[] {
  return metadata.country_calling_codes[callingCode] ?? [];
}

export function isCallingCode(digits: string): boolean {
  return digits in metadata.country_calling_codes || digits in metadata.nonGeographic;
}

/** The calling code that these international digits start with. No code starts another. */
export function callingCodeOf(digits: string): string | null {
  return [1, 2, 3].map((length) => digits.slice(0, length)).find(isCallingCode) ?? null;
}
