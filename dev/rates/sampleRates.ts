// Every price here is made up. Real ones come from a carrier, through `npm run rates:import`.
import { countriesWithCallingCode } from '@farline/common/dialing/callingCodes';
import { getCountries, getCountryCallingCode, type CountryCode } from 'libphonenumber-js/max';
import exampleMobiles from 'libphonenumber-js/mobile/examples';

import { countryName } from '../../functions/src/rates/destinationName';
import type { NewRate } from '../../functions/src/rates/rateTables';

/** Prices that the docs and the tests rely on. Canada shares the prefix 1 with the US. */
const FIXED_CENTS: Partial<Record<CountryCode, number>> = { US: 1, GB: 2, FR: 10, JM: 28 };

/** Where one example number does not show all of a country's prefixes. */
const LISTED_PREFIXES: Partial<Record<CountryCode, string[]>> = {
  CA: [],
  DO: ['1809', '1829', '1849'],
  JM: ['1876', '1658'],
  KZ: ['77'],
  PR: ['1787', '1939'],
};

/** A few dearer ranges, so that the longest prefix has something to win. */
const DEARER_RANGES: NewRate[] = [
  { countryCode: 'US', prefix: '1907', name: 'United States - Alaska', centsPerMinute: 7 },
  { countryCode: 'GB', prefix: '447', name: 'United Kingdom - Mobile', centsPerMinute: 5 },
  { countryCode: 'FR', prefix: '336', name: 'France - Mobile', centsPerMinute: 15 },
  { countryCode: 'FR', prefix: '337', name: 'France - Mobile', centsPerMinute: 15 },
];

function prefixesOf(country: CountryCode): string[] {
  const callingCode = getCountryCallingCode(country);
  if (countriesWithCallingCode(callingCode)[0] === country) return [callingCode];

  // Outside North America, a territory takes the price of the country whose code it shares.
  const areaCodes = callingCode === '1' ? [`1${exampleMobiles[country].slice(0, 3)}`] : [];

  return LISTED_PREFIXES[country] ?? areaCodes;
}

/** From 3 to 24 cents, and the same on every run. */
function madeUpCents(country: CountryCode): number {
  return 3 + (parseInt(country, 36) % 22);
}

/** A made-up price for every country and territory that has a numbering plan. */
export function sampleRates(): NewRate[] {
  const countryRates = getCountries().flatMap((countryCode) =>
    prefixesOf(countryCode).map((prefix) => ({
      countryCode,
      prefix,
      name: countryName(countryCode),
      centsPerMinute: FIXED_CENTS[countryCode] ?? madeUpCents(countryCode),
    }))
  );

  return [...countryRates, ...DEARER_RANGES];
}
