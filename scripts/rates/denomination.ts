import { cellOf, type Columns } from './columns';
import type { Row } from './csvRows';
import { currenciesIn, mentionsCents } from './currencies';
import { wordsOf } from './headings';
import { ImportError, quoted } from './importError';
import type { SheetOptions } from './options';
import type { Denomination } from './prices';
import type { Table } from './table';

// Half of a real price list is under 50 cents a minute.
const IMPLAUSIBLE_USUAL_DOLLARS = 5;
const ROWS_TO_JUDGE_BY = 10;

const textOf = (row: Row) => row.cells.filter((cell) => cell !== '').join(' ');

/** Each currency that the rows name, with the first line that names it. */
function firstLines(rows: Row[], currenciesOf: (row: Row) => string[]): Map<string, number> {
  const lines = new Map<string, number>();
  for (const row of rows) {
    for (const currency of currenciesOf(row)) lines.set(currency, lines.get(currency) ?? row.line);
  }

  return lines;
}

function currenciesOfRow(row: Row, columns: Columns): string[] {
  const stated = cellOf(row, columns.currency).toUpperCase();
  const known = currenciesIn(`${cellOf(row, columns.price).toUpperCase()} ${stated}`);

  // Whatever else stands in a currency column must not pass for dollars.
  const isUnknown = known.length === 0 && /\p{L}/u.test(stated) && !mentionsCents(stated);

  return isUnknown ? [stated] : known;
}

/** What the table itself says counts for more than the text around it. */
function currencyOf(table: Table, columns: Columns, options: SheetOptions): string {
  const inHeading = currenciesIn(wordsOf(columns.price.heading).toUpperCase());
  const inTable = firstLines(table.rows, (row) => [...inHeading, ...currenciesOfRow(row, columns)]);
  if (inTable.size === 0 && options.currency) return options.currency;

  const named =
    inTable.size > 0 ? inTable : firstLines(table.notes, (note) => currenciesIn(textOf(note)));
  const [currency = 'USD'] = named.keys();
  const places = Array.from(named, ([name, line]) => `${name} (line ${line})`).join(' and ');

  if (named.size > 1) {
    const fix = inTable.size > 0 ? 'Use one throughout' : 'Say which with --currency';

    throw new ImportError(`The sheet names the currencies ${places}. ${fix}.`);
  }
  if (options.currency && options.currency !== currency) {
    throw new ImportError(`The prices are in ${places}. Leave out --currency.`);
  }

  return currency;
}

function exchangeRateOf(currency: string, { exchangeRate }: SheetOptions) {
  if (currency !== 'USD' && !exchangeRate) {
    throw new ImportError(
      `The prices are in ${currency}, and calls are charged in US dollars. ` +
        `Pass --exchange-rate with the dollars that one ${currency} buys.`
    );
  }
  if (currency === 'USD' && exchangeRate) {
    throw new ImportError(
      'The prices seem to be in US dollars. Leave out --exchange-rate, or pass --currency.'
    );
  }

  return exchangeRate;
}

function isInCents({ rows, notes }: Table, columns: Columns, options: SheetOptions): boolean {
  if (options.unit) return options.unit === 'cents';
  if (mentionsCents(wordsOf(columns.price.heading))) return true;

  const fix = 'Pass --unit cents or --unit whole.';
  const hint =
    notes.find((note) => mentionsCents(textOf(note))) ??
    rows.find((row) => mentionsCents(cellOf(row, columns.currency)));
  if (hint) {
    throw new ImportError(`Line ${hint.line}: ${quoted(textOf(hint))} speaks of cents. ${fix}`);
  }

  const dollarsPerUnit = options.exchangeRate?.toNumber() ?? 1;
  const dear = rows.filter((row) => {
    const amount = Number(cellOf(row, columns.price).replace(',', '.'));

    return amount * dollarsPerUnit > IMPLAUSIBLE_USUAL_DOLLARS;
  });
  if (rows.length >= ROWS_TO_JUDGE_BY && dear.length > rows.length / 2) {
    throw new ImportError(
      `Most prices are over $${IMPLAUSIBLE_USUAL_DOLLARS} a minute, so they may be cents. ${fix}`
    );
  }

  return false;
}

/** What the sheet's figures count: which currency, and whole units of it or cents. */
export function denominationOf(
  table: Table,
  columns: Columns,
  options: SheetOptions
): Denomination {
  const { heading } = columns.price;
  if (/(?<!60 )\b(?:sec|seconds?|hour)\b/.test(wordsOf(heading))) {
    throw new ImportError(`${quoted(heading)} is not a price a minute. Convert it, and rename it.`);
  }

  return {
    exchangeRate: exchangeRateOf(currencyOf(table, columns, options), options),
    inCents: isInCents(table, columns, options),
  };
}
