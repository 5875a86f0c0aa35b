import { startOfDay } from 'date-fns/startOfDay';
import memoize from 'lodash/memoize';

import { cellOf, type Column } from './columns';
import type { Row } from './csvRows';
import { possibleDays } from './dates';
import { ImportError, quoted } from './importError';

const WITHDRAWN = /^(?:blocked|block|barred|closed|deleted?|removed?|inactive|not available)$/i;
const NO_DATE = /^(?:-*|n\/?a|none|null|never|open|now|current|immediate(?:ly)?)$/i;

function refusal(column: Column, cell: string, fault: string): ImportError {
  const heading = quoted(column.heading);

  return new ImportError(
    `${heading} is ${quoted(cell)}, ${fault}, or pass --ignore-column ${heading}.`
  );
}

function daysIn(column: Column, cell: string, today: Date): Date[] {
  const days = possibleDays(cell, today);
  if (days.length === 0) throw refusal(column, cell, 'which is no date. Write it like 2030-01-31');

  return days;
}

/** The order of day and month matters only when the two readings give different answers. */
function isDay(test: (day: Date) => boolean, column: Column, cell: string, today: Date): boolean {
  if (NO_DATE.test(cell)) return false;

  const days = daysIn(column, cell, today);
  if (days.some(test) !== days.every(test)) {
    throw refusal(column, cell, 'which may be past or future. Write it like 2030-01-31');
  }

  return days.every(test);
}

function allowsRate(column: Column, cell: string, today: Date): boolean {
  const { meaning } = column;

  if (meaning === 'status') return !WITHDRAWN.test(cell);
  if (meaning === 'endDate') return !isDay((day) => day < today, column, cell, today);

  if (meaning === 'startDate' && isDay((day) => day > today, column, cell, today)) {
    throw refusal(column, cell, 'so the price is not in force yet. Load the sheet on that day');
  }
  if (meaning === 'fee' && /[1-9]/.test(cell)) {
    throw refusal(column, cell, 'and calls are charged only by the minute. Fold it into the price');
  }

  return true;
}

/**
 * Makes the test of whether the carrier offers a row's rate today. The test refuses a row whose
 * terms a price a minute cannot express.
 */
export function offerTest(columns: Column[], now: number): (row: Row) => boolean {
  const today = startOfDay(now);

  // A withdrawn row's other terms do not matter, so those columns come last.
  const terms = ['status', 'endDate', 'startDate', 'fee']
    .flatMap((meaning) => columns.filter((column) => column.meaning === meaning))
    .map((column) => ({
      column,
      allows: memoize((cell: string) => allowsRate(column, cell, today)),
    }));

  return (row) => terms.every(({ column, allows }) => allows(cellOf(row, column)));
}
