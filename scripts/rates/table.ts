import { cellOf, type Columns } from './columns';
import type { Row } from './csvRows';
import type { Sheet } from './sheet';

export interface Table {
  rows: Row[];
  /** Titles, section headings and footers. */
  notes: Row[];
}

const TOTAL = /^(?:(?:grand |sub)?totals?|sum|count|average)(?: rows| records| codes)?:?$/i;
const REMARK = /^(?:# |generated\b|exported\b)/i;
const LABEL_OR_SENTENCE = /:$|^(?:\S+ ){3}/;

// What a rate looks like when its line has another delimiter than the rest.
const FIGURE_BETWEEN_DELIMITERS = /(?:^|[,;|\t])\s*\+?\d+\s*[,;|\t]/;

const isBlank = (cell: string) => /^-*$/.test(cell);
const startsWithFigure = (cell: string) => /^[^\p{L}\p{Nd}]*\p{Nd}(?!.*\p{L}{4})/u.test(cell);

/** A row that has anything like a prefix or a price is no note: it is a rate, or a bad row. */
function isNote(row: Row, columns: Columns): boolean {
  const [first = '', second] = row.cells.filter((cell) => cell !== '');
  if (TOTAL.test(first) || REMARK.test(first)) return true;

  const prefix = cellOf(row, columns.countryCode) + cellOf(row, columns.prefix);
  const price = cellOf(row, columns.price);
  if ([prefix, price].some(startsWithFigure) || FIGURE_BETWEEN_DELIMITERS.test(first)) return false;
  if (second === undefined) return true;

  const name = cellOf(row, columns.names[0]);

  return [prefix, price].some(isBlank) && (name === '' || LABEL_OR_SENTENCE.test(name));
}

/** Parts the rates from the text around them. Printed sheets repeat their headings on each page. */
export function findTable({ preamble, header, body }: Sheet, columns: Columns): Table {
  const table: Table = { rows: [], notes: [...preamble] };
  const repeatsHeader = (row: Row) =>
    header.cells.every((cell, at) => cell === (row.cells[at] ?? ''));

  for (const row of body.filter((row) => !repeatsHeader(row))) {
    if (isNote(row, columns)) table.notes.push(row);
    else table.rows.push(row);
  }

  return table;
}
