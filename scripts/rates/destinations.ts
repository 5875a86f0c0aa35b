import { countryOfNumber } from '@farline/common/dialing';
import { callingCodeOf, countriesWithCallingCode } from '@farline/common/dialing/callingCodes';
import { cleanName } from '@farline/common/names';
import exampleMobiles from 'libphonenumber-js/mobile/examples';
import memoize from 'lodash/memoize';

import { countryName } from '../../functions/src/rates/destinationName';
import { cellOf, type Column, type Columns } from './columns';
import type { Row } from './csvRows';

/** ISO 3166's code for "unknown", here for satellite networks and unassigned codes. */
export const NO_COUNTRY = 'ZZ';

// Enough to tell Jersey from Britain, and few enough that a large sheet repeats them.
const TELLING_DIGITS = 4;

const lookUpCountry = memoize(countryOfNumber);

/** Where countries share a calling code, the prefix is filled out to a number and looked up. */
function countryOfPrefix(prefix: string, statedIso: string): string {
  const callingCode = callingCodeOf(prefix) ?? '';
  const [mainCountry, ...others] = countriesWithCallingCode(callingCode);
  if (!mainCountry) return NO_COUNTRY;
  if (others.length === 0) return mainCountry;
  if (others.some((country) => country === statedIso)) return statedIso;

  const start = prefix.slice(callingCode.length).slice(0, TELLING_DIGITS);
  const number = `+${callingCode}${start.padEnd(exampleMobiles[mainCountry].length, '2')}`;

  return lookUpCountry(number) ?? mainCountry;
}

/** A sheet may say "Germany" in one column and only "Mobile" in the next. */
function nameIn(row: Row, columns: Columns): string {
  const textIn = (column: Column | undefined) =>
    cleanName(cellOf(row, column).replace(/\p{Cc}/gu, ' '));

  const name = columns.names.map(textIn).find((text) => text !== '') ?? '';
  const country = textIn(columns.names.find((column) => column.meaning === 'country'));
  const isAbbreviation = /^[A-Z]{0,3}$/.test(country);

  return isAbbreviation || name.toLowerCase().includes(country.toLowerCase())
    ? name
    : `${country} - ${name}`;
}

export function destinationOf(prefix: string, row: Row, columns: Columns) {
  const countryCode = countryOfPrefix(prefix, cellOf(row, columns.iso).toUpperCase());

  return { countryCode, name: nameIn(row, columns) || countryName(countryCode) };
}
