import { callingCodeOf, countriesWithCallingCode } from '@farline/common/dialing/callingCodes';

import type { NewRate } from './rateTables';

const countryNames = new Intl.DisplayNames('en', { type: 'region' });

export function countryName(countryCode: string): string {
  return countryNames.of(countryCode) ?? countryCode;
}

/**
 * The carrier's name for the rate, if it is right for a number in this country. Carriers file
 * Canada under "USA" and Jersey under "UK Mobile", since they share a calling code.
 */
export function destinationName(rate: NewRate, countryCode: string): string {
  const isNamed = (code: string) =>
    rate.name.toLowerCase().includes(countryName(code).toLowerCase());
  if (isNamed(countryCode)) return rate.name;

  const [mainCountry, ...others] = countriesWithCallingCode(callingCodeOf(rate.prefix) ?? '');
  const isMeantForCountry =
    countryCode === mainCountry && countryCode === rate.countryCode && !others.some(isNamed);

  return isMeantForCountry ? rate.name : countryName(countryCode);
}
