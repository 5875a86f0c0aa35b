import type { Row } from './csvRows';
import { isPicked, meaningOf, type Meaning } from './headings';
import { ImportError, quoted } from './importError';
import type { SheetOptions } from './options';
import type { Sheet } from './sheet';

export interface Column {
  index: number;
  heading: string;
  meaning: Meaning;
}

export interface Columns {
  prefix: Column;
  /** Set when the prefix column holds only what follows the country code. */
  countryCode?: Column;
  /** Set when each row gives the first and the last prefix of a range. */
  rangeEnd?: Column;
  price: Column;
  /** The most telling first. */
  names: Column[];
  iso?: Column;
  currency?: Column;
  /** The rest, among them fees, dates and statuses. */
  terms: Column[];
}

export const cellOf = (row: Row, column: Column | undefined) =>
  (column && row.cells[column.index]) ?? '';

const listed = (columns: Column[]) =>
  columns.map(({ heading, index }) => `${quoted(heading)} (column ${index + 1})`).join(', ');

const withMeaning = (columns: Column[], ...meanings: Meaning[]) =>
  meanings.flatMap((wanted) => columns.filter((column) => column.meaning === wanted));

function picked(columns: Column[], choice: string | undefined): Column | undefined {
  if (choice === undefined) return undefined;

  const matches = columns.filter(({ heading, index }) => isPicked(choice, heading, index));
  if (matches.length === 1) return matches[0];

  throw new ImportError(
    `${quoted(choice)} does not name one column. Give a heading or a number: ${listed(columns)}.`
  );
}

function onlyOne(candidates: Column[], role: 'prefix' | 'price'): Column {
  const [column, rival] = candidates;
  if (column && !rival) return column;

  const finding = column ? `could be ${listed(candidates)}` : 'has no column';

  throw new ImportError(`The ${role} ${finding}. Choose with --${role}-column.`);
}

/** "Code" and "Country code" head ISO letters on some sheets, and digits on others. */
function describeColumns({ header, body }: Sheet): Column[] {
  const holdsLetters = (column: Column) =>
    body.filter((row) => /^[A-Z]{2,3}$|^[a-z]{2}$/.test(cellOf(row, column))).length >
    body.length / 2;

  return header.cells.map((heading, index): Column => {
    const column = { index, heading, meaning: meaningOf(heading) };
    const isCode = column.meaning === 'prefix' || column.meaning === 'countryCode';

    return isCode && holdsLetters(column) ? { ...column, meaning: 'iso' } : column;
  });
}

/** The country code's column, unless the prefixes begin with their country code already. */
function countryCodeToJoin(body: Row[], columns: Column[], prefix: Column): Column | undefined {
  const [countryCode] = withMeaning(columns, 'countryCode');

  // Without its country code, the area code 212 would be taken for Morocco.
  if (!countryCode && prefix.meaning === 'areaCode') {
    throw new ImportError(
      `${listed([prefix])} needs country codes. Name their column with --country-code-column, ` +
        'or change the heading to "Prefix" if the prefixes are whole.'
    );
  }
  if (!countryCode) return undefined;

  const digitsOf = (row: Row, column: Column) => cellOf(row, column).replace(/^[\D0]+|\D/g, '');
  const arePrefixesWhole = body
    .filter((row) => !/\p{L}/u.test(cellOf(row, countryCode)))
    .every((row) => digitsOf(row, prefix).startsWith(digitsOf(row, countryCode)));
  if (arePrefixesWhole) return undefined;
  if (prefix.meaning === 'areaCode') return countryCode;

  const code = quoted(countryCode.heading);

  throw new ImportError(
    `Not every ${quoted(prefix.heading)} starts with its ${code}. To put the two together, pass ` +
      `--country-code-column ${code}. If the prefixes are whole, pass --ignore-column ${code}.`
  );
}

function prefixCandidates(columns: Column[]): Column[] {
  const prefixes = withMeaning(columns, 'prefix', 'areaCode');

  return prefixes.length > 0 ? prefixes : withMeaning(columns, 'countryCode');
}

export function chooseColumns(sheet: Sheet, options: SheetOptions): Columns {
  const all = describeColumns(sheet);
  const ignored = options.ignoredColumns.map((choice) => picked(all, choice));
  const columns = all.filter((column) => !ignored.includes(column));

  const prefix = picked(all, options.prefixColumn) ?? onlyOne(prefixCandidates(columns), 'prefix');
  const price = picked(all, options.priceColumn) ?? onlyOne(withMeaning(columns, 'price'), 'price');
  const name = picked(all, options.nameColumn);
  if (prefix === price) throw new ImportError(`${listed([price])} cannot be prefix and price.`);

  return {
    prefix,
    countryCode:
      picked(all, options.countryCodeColumn) ?? countryCodeToJoin(sheet.body, columns, prefix),
    rangeEnd: withMeaning(columns, 'rangeEnd')[0],
    price,
    names: name ? [name] : withMeaning(columns, 'name', 'description', 'country'),
    iso: withMeaning(columns, 'iso')[0],
    currency: withMeaning(columns, 'currency')[0],
    terms: columns.filter((column) => ![prefix, price, name].includes(column)),
  };
}
