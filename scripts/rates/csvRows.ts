import Papa from 'papaparse';

import { ImportError } from './importError';

export interface Row {
  /** Where the row starts in the file. A quoted cell may run over several lines. */
  line: number;
  cells: string[];
}

const LINE_BREAK = /\r\n?/g;
const INVISIBLE = /[\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;

function parse(text: string, delimiter: string) {
  const { data, errors } = Papa.parse<string[]>(text.replace(LINE_BREAK, '\n'), { delimiter });
  let nextLine = 1;

  const rows = data.map((cells): Row => {
    const line = nextLine;
    nextLine += cells.join('').split('\n').length;

    return { line, cells: cells.map((cell) => cell.replace(INVISIBLE, '').trim()) };
  });

  return { rows, brokenRow: errors[0] && rows[errors[0].row ?? 0] };
}

const isFilled = (row: Row) => row.cells.some((cell) => cell !== '');

/** For trying out a delimiter, which misplaces the quotes when it is the wrong one. */
export function previewRows(text: string, delimiter: string): Row[] {
  return parse(text, delimiter).rows.filter(isFilled);
}

export function readRows(text: string, delimiter: string): Row[] {
  const { rows, brokenRow } = parse(text, delimiter);
  if (brokenRow) {
    throw new ImportError(
      `Line ${brokenRow.line}: a quotation mark is out of place. Close it, or remove it.`
    );
  }

  return rows.filter(isFilled);
}
