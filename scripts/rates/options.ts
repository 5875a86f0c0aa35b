import { parseArgs } from 'node:util';

import Big from 'big.js';

import { ImportError, quoted } from './importError';

export interface SheetOptions {
  markupPercent: Big;
  /** Each column is given by its heading, or by its number counted from 1. */
  prefixColumn?: string;
  countryCodeColumn?: string;
  priceColumn?: string;
  nameColumn?: string;
  ignoredColumns: string[];
  unit?: 'whole' | 'cents';
  currency?: string;
  /** US dollars for one unit of the sheet's currency. */
  exchangeRate?: Big;
}

export interface Options extends SheetOptions {
  files: string[];
  help: boolean;
  dryRun: boolean;
  project?: string;
}

export const DEV_COMMAND =
  'METADATA_SERVER_DETECTION=none FIRESTORE_EMULATOR_HOST=127.0.0.1:5104 ' +
  'npm run rates:import -- FILE --project demo-farline';

export const USAGE = `Replaces every rate with those in a carrier's CSV.

  npm run rates:import -- FILE --dry-run       print the rates, and load nothing
  npm run rates:import -- FILE --project ID    load them into that Firebase project

Prices:
  --markup PERCENT            added before rounding up to whole cents
  --unit whole|cents          whether 1 means a dollar or a cent
  --currency CODE             the currency of prices that name none
  --exchange-rate DOLLARS     US dollars for one unit of another currency

Columns, each given by its heading or its number:
  --prefix-column COLUMN
  --price-column COLUMN
  --name-column COLUMN
  --country-code-column COLUMN    its digits go before each prefix
  --ignore-column COLUMN          may be repeated

To load into the emulator of \`npm run dev\`:
  ${DEV_COMMAND}`;

const FLAGS = {
  help: { type: 'boolean', short: 'h', default: false },
  'dry-run': { type: 'boolean', default: false },
  project: { type: 'string' },
  markup: { type: 'string', default: '0' },
  unit: { type: 'string' },
  currency: { type: 'string' },
  'exchange-rate': { type: 'string' },
  'prefix-column': { type: 'string' },
  'price-column': { type: 'string' },
  'name-column': { type: 'string' },
  'country-code-column': { type: 'string' },
  'ignore-column': { type: 'string', multiple: true },
} as const;

function parseFlags(args: string[]) {
  try {
    return parseArgs({ args, options: FLAGS, allowPositionals: true });
  } catch (error) {
    throw new ImportError(`${(error as Error).message}\n--help lists the options.`);
  }
}

function readMarkup(value: string): Big {
  const percent = /^(\d+(?:\.\d+)?)%?$/.exec(value)?.[1];
  if (percent) return Big(percent);

  throw new ImportError(`--markup takes a percentage such as 20 or 12.5, not ${quoted(value)}.`);
}

function readExchangeRate(value: string | undefined): Big | undefined {
  if (value === undefined) return undefined;
  if (/^\d*\.?\d+$/.test(value) && Big(value).gt(0)) return Big(value);

  throw new ImportError(`--exchange-rate takes dollars such as 1.08, not ${quoted(value)}.`);
}

function readUnit(value: string | undefined): SheetOptions['unit'] {
  if (value === undefined || value === 'whole' || value === 'cents') return value;

  throw new ImportError(`--unit takes whole or cents, not ${quoted(value)}.`);
}

export function readOptions(args: string[]): Options {
  const { values, positionals } = parseFlags(args);

  return {
    files: positionals,
    help: values.help,
    dryRun: values['dry-run'],
    project: values.project,
    markupPercent: readMarkup(values.markup),
    unit: readUnit(values.unit),
    currency: values.currency?.toUpperCase(),
    exchangeRate: readExchangeRate(values['exchange-rate']),
    prefixColumn: values['prefix-column'],
    priceColumn: values['price-column'],
    nameColumn: values['name-column'],
    countryCodeColumn: values['country-code-column'],
    ignoredColumns: values['ignore-column'] ?? [],
  };
}
