import { callingCodeOf, isCallingCode } from '@farline/common/dialing/callingCodes';
import { plainText } from '@farline/common/dialing/plainText';

import { ImportError, quoted } from './importError';

const LARGEST_RANGE = 10_000;

// Elsewhere, a zero before an area code is the trunk prefix, which is not dialed from abroad.
const CODES_THAT_KEEP_THEIR_ZERO = ['39', '225', '229', '241', '242', '378'];

const EXIT_CODE = /^(?:\+|00|011) ?/;
const PREFIX = /^[1-9]\d{0,14}$/;

function notAPrefix(text: string): ImportError {
  return new ImportError(
    `${quoted(text)} is not a clear prefix. Write 4930, a list "4930, 4940" or a range 4915-4917.`
  );
}

/** Undoes what spreadsheets and data tools do to digits: ="49", '49 and 49.0. */
function unwrapped(cell: string): string {
  const text = plainText(cell).replace(/^=?["']|["']$|\.0$/g, '');
  if (/\de[+-]?\d/i.test(text)) {
    throw new ImportError(
      `a spreadsheet has rounded the prefix to ${quoted(cell)}. Export that column as text.`
    );
  }

  return text;
}

function entriesOf(text: string): string[] {
  return text
    .split(/[,;|\n]/)
    .map((entry) => entry.replace(/[()]|[*x]+\s*$/gi, '').trim())
    .filter((entry) => entry !== '');
}

function expandRange(text: string, first: string, last: string): string[] {
  const size = Number(last) - Number(first) + 1;
  if (first.length !== last.length || size < 1) throw notAPrefix(text);
  if (size > LARGEST_RANGE) {
    throw new ImportError(
      `${quoted(text)} spans over ${LARGEST_RANGE} prefixes. Use shorter ones.`
    );
  }

  return Array.from({ length: size }, (_, step) =>
    String(Number(first) + step).padStart(first.length, '0')
  );
}

/** "1-876" and "44 20" are one prefix each. "212-213" and "32 33 49" may be several countries. */
function isGroupedPrefix([first = '', ...rest]: string[]): boolean {
  const mayBeCountries = rest.every(
    (group) => isCallingCode(group) && group.length === first.length && group > first
  );
  const repeatsCode = rest.includes(first) || rest[0]?.startsWith(first);

  return isCallingCode(first) && !mayBeCountries && !repeatsCode;
}

function expandEntry(entry: string): string[] {
  const groups = entry.replace(EXIT_CODE, '').split(/ ?- ?\+?| \+?/);
  const [first = '', last = ''] = groups;
  if (groups.length === 1) return groups;
  if (!groups.every((group) => /^\d+$/.test(group))) throw notAPrefix(entry);

  const isOneNumber = /^\+[\d ]+$/.test(entry);
  if (isOneNumber || isGroupedPrefix(groups)) return [groups.join('')];

  const isOneCountry = groups.every(
    (group) => callingCodeOf(group) === callingCodeOf(first) && !isCallingCode(group)
  );
  if (isOneCountry && !entry.includes('-')) return groups;
  if (isOneCountry && groups.length === 2) return expandRange(entry, first, last);

  throw notAPrefix(entry);
}

function checked(prefixes: string[], cell: string): string[] {
  if (!prefixes.every((prefix) => PREFIX.test(prefix))) throw notAPrefix(cell);

  return prefixes;
}

/** Every prefix in a cell that holds one, a list, or ranges. */
export function readPrefixes(cell: string): string[] {
  const text = unwrapped(cell);
  if (/^\d{1,3}(?:,\d{3})+$/.test(text)) {
    throw new ImportError(
      `${quoted(cell)} may be one prefix or a list. Remove the commas, or put a space after each.`
    );
  }

  const entries = entriesOf(text);
  if (entries.length === 0)
    throw new ImportError('the prefix is missing. Add it, or remove the line.');

  return entries.flatMap((entry) => checked(expandEntry(entry), entry));
}

/** Every prefix of a row that has its country code and its area codes in separate cells. */
export function joinPrefixes(countryCell: string, areaCell: string): string[] {
  const [countryCode = '', ...others] = readPrefixes(countryCell);
  if (others.length > 0) throw notAPrefix(countryCell);

  const areaCodes = entriesOf(unwrapped(areaCell)).flatMap((entry) => {
    const [, first, last] = /^(\d+) ?- ?(\d+)$/.exec(entry) ?? [];

    return first && last ? expandRange(entry, first, last) : [entry];
  });
  if (areaCodes.length === 0) return [countryCode];

  const keepsZero = CODES_THAT_KEEP_THEIR_ZERO.includes(countryCode);
  const prefixes = areaCodes.map(
    (area) => countryCode + (keepsZero ? area : area.replace(/^0/, ''))
  );

  return checked(prefixes, areaCell);
}
