const MOST_PROBLEMS_SHOWN = 20;
const LONGEST_QUOTE = 60;

/** A fault in the sheet or the command line. Its message is all that the operator needs. */
export class ImportError extends Error {}

export function quoted(value: string): string {
  return JSON.stringify(value.length > LONGEST_QUOTE ? `${value.slice(0, LONGEST_QUOTE)}…` : value);
}

/** Goes on past a bad row, so that one run names them all. */
export function checkEachRow<Row extends { line: number }>(
  rows: Row[],
  check: (row: Row) => void
): void {
  const problems: string[] = [];

  for (const row of rows) {
    try {
      check(row);
    } catch (error) {
      if (!(error instanceof ImportError)) throw error;
      problems.push(`Line ${row.line}: ${error.message}`);
    }

    if (problems.length === MOST_PROBLEMS_SHOWN) {
      problems.push('Later lines were not checked.');
      break;
    }
  }

  if (problems.length > 0) throw new ImportError(problems.join('\n'));
}
