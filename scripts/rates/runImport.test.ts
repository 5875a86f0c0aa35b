import { mkdtemp, rm, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { portsAt, PROJECT_ID } from '../../dev/addresses';
import { runImport } from './runImport';

let scratch;
beforeAll(async () => (scratch = await mkdtemp(join(tmpdir(), 'farline-rates-'))));
afterAll(() => rm(scratch, { recursive: true }));

async function fileWith(content) {
  const path = join(scratch, 'sheet.csv');
  await writeFile(path, content);

  return path;
}

/** Runs the importer as if from the fixtures' folder, and gives its standard output. */
async function run(...args) {
  const output = { log: jest.fn(), error: jest.fn() };
  await runImport(args, { INIT_CWD: join(__dirname, 'fixtures') }, output);

  return output.log.mock.calls.join('\n').split('\n');
}

test('a dry run prints each prefix at its dearest price', async () => {
  expect(await run('origin-prices.csv', '--dry-run')).toEqual([
    'prefix,countryCode,name,centsPerMinute',
    '1,US,United States,1',
    '1876,JM,Jamaica,28',
    '1658,JM,Jamaica,28',
    '264,NA,Namibia,7',
    '316,NL,Netherlands - Mobile,32',
  ]);
});

test('a European spreadsheet’s export is read', async () => {
  expect(await run('spreadsheet-export.csv', '--dry-run')).toEqual([
    'prefix,countryCode,name,centsPerMinute',
    "225,CI,Côte d'Ivoire,55",
    '49,DE,Germany,2',
    '4915,DE,Germany Mobile,14',
  ]);
});

test('the markup is added before rounding', async () => {
  const printed = await run('spreadsheet-export.csv', '--dry-run', '--markup', '100%');

  expect(printed).toContain('49,DE,Germany,3');
});

test('a name that a spreadsheet would run is printed as text', async () => {
  const file = await fileWith('Name,Prefix,Rate\n=NOW(),49,0.02');

  expect(await run(file, '--dry-run')).toContain(`49,DE,"'=NOW()",2`);
});

test.each([[[]], [['--project', PROJECT_ID]]])(
  'a load with the flags %j says how to reach the dev emulator',
  async (flags) => {
    await expect(run('origin-prices.csv', ...flags)).rejects.toThrow(
      `:${portsAt(0).firestore} npm run rates:import -- FILE --project ${PROJECT_ID}`
    );
  }
);

test.each([
  [[], 'Give one file'],
  [['missing.csv'], 'Cannot read'],
  [['origin-prices.csv', '--markup=-5'], '--markup takes a percentage'],
  [['origin-prices.csv', '--exchange-rate', '0'], '--exchange-rate takes dollars'],
  [['origin-prices.csv', '--unit', 'pence'], '--unit takes whole or cents'],
  [['origin-prices.csv', '--price-column', 'Cost'], 'does not name one column'],
  [['origin-prices.csv', '--mark-up', '5'], 'Unknown option'],
])('the arguments %j are refused: %s', async (args, message) => {
  await expect(run(...args, '--dry-run')).rejects.toThrow(message);
});

test('a file in another encoding is refused with the way to save it', async () => {
  const file = await fileWith(Buffer.from('Name,Prefix,Rate\nRéunion,262,0.14', 'latin1'));

  await expect(run(file, '--dry-run')).rejects.toThrow('Save it as "CSV UTF-8"');
});

test('a file past the size limit is refused', async () => {
  const file = await fileWith('');
  await truncate(file, 50_000_001);

  await expect(run(file, '--dry-run')).rejects.toThrow('over the limit of 50 MB');
});
