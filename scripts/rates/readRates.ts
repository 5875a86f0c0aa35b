import memoize from 'lodash/memoize';

import type { NewRate } from '../../functions/src/rates/rateTables';
import { cellOf, chooseColumns, type Columns } from './columns';
import type { Row } from './csvRows';
import { denominationOf } from './denomination';
import { destinationOf } from './destinations';
import { checkEachRow, ImportError } from './importError';
import type { SheetOptions } from './options';
import { joinPrefixes, readPrefixes } from './prefixes';
import { centsToCharge, readDollars } from './prices';
import { readSheet } from './sheet';
import { findTable } from './table';
import { offerTest } from './terms';

export interface SheetRates {
  rates: NewRate[];
  /** Lines under the headings that were taken for text. */
  noteLines: number[];
  /** Lines whose rate the carrier has blocked, deleted or ended. */
  withdrawnLines: number[];
}

const MAX_PREFIXES = 1_000_000;

/** An unquoted "1,25" or "4930,4940" spills into the next cell, and would be read in part. */
function checkWidth(row: Row, header: Row, narrowest: number): void {
  const spills = row.cells.slice(header.cells.length).some((cell) => cell !== '');

  if (spills || row.cells.length > Math.max(header.cells.length, narrowest)) {
    throw new ImportError(
      `it has ${row.cells.length} cells under ${header.cells.length} headings. ` +
        'Put quotation marks around a value that holds the separator.'
    );
  }
}

function prefixesOf(row: Row, columns: Columns): string[] {
  const first = cellOf(row, columns.prefix);
  const last = cellOf(row, columns.rangeEnd);
  const prefixes = last === '' || last === first ? first : `${first}-${last}`;

  return columns.countryCode
    ? joinPrefixes(cellOf(row, columns.countryCode), prefixes)
    : readPrefixes(prefixes);
}

/** The rates in a carrier's CSV, each prefix at its dearest. Throws if any row is bad. */
export function readRates(text: string, options: SheetOptions, now: number): SheetRates {
  const sheet = readSheet(text, options);
  const columns = chooseColumns(sheet, options);
  const table = findTable(sheet, columns);
  const denomination = denominationOf(table, columns, options);
  const isOffered = offerTest(columns.terms, now);
  const narrowest = table.rows.reduce((least, row) => Math.min(least, row.cells.length), Infinity);

  // A large sheet repeats its prices many times over, and decimal arithmetic is slow.
  const centsOf = memoize((price: string) =>
    centsToCharge(readDollars(price, denomination), options.markupPercent)
  );

  const dearest = new Map<string, { row: Row; cents: number }>();
  const withdrawnLines: number[] = [];

  checkEachRow(table.rows, (row) => {
    checkWidth(row, sheet.header, narrowest);
    if (!isOffered(row)) {
      withdrawnLines.push(row.line);
      return;
    }

    const offer = { row, cents: centsOf(cellOf(row, columns.price)) };
    for (const prefix of prefixesOf(row, columns)) {
      if (offer.cents > (dearest.get(prefix)?.cents ?? 0)) dearest.set(prefix, offer);
    }

    if (dearest.size > MAX_PREFIXES) {
      throw new ImportError(`the sheet passes the limit of ${MAX_PREFIXES} prefixes.`);
    }
  });

  if (dearest.size === 0) {
    throw new ImportError(`No rate is on offer under the headings on line ${sheet.header.line}.`);
  }

  return {
    rates: Array.from(dearest, ([prefix, { row, cents }]) => ({
      prefix,
      ...destinationOf(prefix, row, columns),
      centsPerMinute: cents,
    })),
    noteLines: table.notes.map((note) => note.line).filter((line) => line > sheet.header.line),
    withdrawnLines,
  };
}
