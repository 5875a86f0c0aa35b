import { previewRows, readRows, type Row } from './csvRows';
import { isPicked, meaningOf, type Meaning } from './headings';
import { ImportError, quoted } from './importError';
import type { SheetOptions } from './options';

export interface Sheet {
  /** Titles and terms above the headings. */
  preamble: Row[];
  header: Row;
  body: Row[];
}

// A title row misleads Papa Parse's own guess, so the delimiter that shows headings is taken.
const DELIMITERS = [',', ';', '\t', '|'];
const PREVIEW_LENGTH = 50_000;

const PREFIX_MEANINGS: Meaning[] = ['prefix', 'countryCode', 'areaCode'];

const hasDigit = (cell: string) => /\p{Nd}/u.test(cell);
const isFigure = (cell: string) => hasDigit(cell) && !/\p{L}/u.test(cell);
const isRateLike = (row: Row) => row.cells.filter(hasDigit).length > 1;

function hasColumn({ cells }: Row, meanings: Meaning[], choice: string | undefined): boolean {
  return cells.some(
    (heading, index) =>
      meanings.includes(meaningOf(heading)) ||
      (choice !== undefined && heading !== '' && isPicked(choice, heading, index))
  );
}

/** A title such as "Rates, by prefix" has the words too, so the last row above a rate wins. */
function findHeader(rows: Row[], options: SheetOptions): Row | undefined {
  let header: Row | undefined;

  for (const row of rows) {
    const isHeadings =
      !row.cells.some(isFigure) &&
      hasColumn(row, PREFIX_MEANINGS, options.prefixColumn) &&
      hasColumn(row, ['price'], options.priceColumn);

    if (isHeadings) header = row;
    else if (header && isRateLike(row)) break;
  }

  return header;
}

function missingHeader(rows: Row[]): ImportError {
  const wordCount = (row: Row) => row.cells.filter((cell) => /\p{L}/u.test(cell)).length;
  const [likeliest] = rows
    .filter((row) => !row.cells.some(isFigure) && wordCount(row) > 1)
    .sort((a, b) => wordCount(b) - wordCount(a));

  return new ImportError(
    likeliest
      ? `Line ${likeliest.line}: cannot tell the prefix and the price among ` +
          `${likeliest.cells.map(quoted).join(', ')}. ` +
          'Name them with --prefix-column and --price-column.'
      : 'The file has no line of headings. Put one such as "Name,Prefix,Price" above the rates.'
  );
}

export function readSheet(text: string, options: SheetOptions): Sheet {
  const readings = DELIMITERS.map((delimiter) => {
    const rows = previewRows(text.slice(0, PREVIEW_LENGTH), delimiter);

    return { delimiter, rows, header: findHeader(rows, options) };
  });

  const [best] = readings
    .filter((reading) => reading.header)
    .sort((a, b) => b.rows.filter(isRateLike).length - a.rows.filter(isRateLike).length);
  if (!best?.header) throw missingHeader(readings.flatMap((reading) => reading.rows));

  const { header, delimiter } = best;
  const rows = readRows(text, delimiter);

  return {
    preamble: rows.filter((row) => row.line < header.line),
    header,
    body: rows.filter((row) => row.line > header.line),
  };
}
