import { resolve } from 'node:path';

import Papa from 'papaparse';

import { NO_COUNTRY } from './destinations';
import { ImportError } from './importError';
import { DEV_COMMAND, readOptions, USAGE, type Options } from './options';
import { readRates, type SheetRates } from './readRates';
import { readSheetFile } from './sheetFile';

const PRINTED_COLUMNS = ['prefix', 'countryCode', 'name', 'centsPerMinute'];
const MOST_LISTED = 10;

/** No project is taken from the environment, so that a load never lands somewhere by accident. */
function requireProject({ project }: Options, emulator: string | undefined): string {
  const forDev = `To load into the emulator of \`npm run dev\`:\n  ${DEV_COMMAND}`;

  if (!project) {
    throw new ImportError(`Name the Firebase project with --project, or pass --dry-run. ${forDev}`);
  }
  if (project.startsWith('demo-') && !emulator) {
    throw new ImportError(`The project ${project} exists only in an emulator. ${forDev}`);
  }

  return project;
}

function summaryOf({ rates, noteLines, withdrawnLines }: SheetRates): string {
  const countryless = rates.filter((rate) => rate.countryCode === NO_COUNTRY);
  const findings: [string, (number | string)[]][] = [
    ['Lines skipped as text', noteLines],
    ['Lines left out as blocked, deleted or ended', withdrawnLines],
    ['Prefixes of no country, which cannot be called', countryless.map((rate) => rate.prefix)],
  ];

  const details = findings
    .filter(([, items]) => items.length > 0)
    .map(([label, items]) => {
      const more = items.length > MOST_LISTED ? ` and ${items.length - MOST_LISTED} more` : '';

      return `${label}: ${items.slice(0, MOST_LISTED).join(', ')}${more}.`;
    });

  return [`Prefixes read: ${rates.length}.`, ...details].join('\n');
}

/** Results go to standard output and remarks to standard error, so a dry run can be piped. */
export async function runImport(
  args: string[],
  env: NodeJS.ProcessEnv,
  output: Pick<Console, 'log' | 'error'>
): Promise<void> {
  const options = readOptions(args);
  if (options.help) return output.log(USAGE);

  const [file, ...extra] = options.files;
  if (!file || extra.length > 0) throw new ImportError(`Give one file.\n\n${USAGE}\n`);

  const emulator = env.FIRESTORE_EMULATOR_HOST;
  const project = options.dryRun ? null : requireProject(options, emulator);

  // npm runs a script in the project's root, and keeps the caller's folder in INIT_CWD.
  const text = await readSheetFile(resolve(env.INIT_CWD ?? '.', file));
  const sheet = readRates(text, options, Date.now());
  output.error(summaryOf(sheet));

  if (!project) {
    return output.log(
      Papa.unparse(sheet.rates, { columns: PRINTED_COLUMNS, newline: '\n', escapeFormulae: true })
    );
  }

  const target = emulator ? `${project}, in the emulator at ${emulator}` : project;
  output.error(`Loading into ${target}…`);

  // Imported late, so that a dry run does not wait for Firebase's SDK to load.
  const { loadIntoProject } = await import('./loadIntoProject');
  await loadIntoProject(project, sheet.rates);
  output.log(`The new rates are live in ${target}.`);
}
