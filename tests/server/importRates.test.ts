import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { findRate } from '../../functions/src/rates/findRate';
import { createTestServer } from '../support/testServer';

const SHEET = 'scripts/rates/fixtures/origin-prices.csv';
const KINGSTON = '+18765230123';

function importInto({ auth }, ...flags) {
  const args = [SHEET, '--project', auth.app.options.projectId, ...flags];

  return promisify(execFile)('npm', ['run', 'rates:import', '--', ...args]);
}

test('an imported sheet prices calls', async () => {
  const { deps } = createTestServer();

  await importInto(deps, '--markup', '25');

  expect(await findRate(deps.db, KINGSTON)).toMatchObject({ name: 'Jamaica', centsPerMinute: 35 });
});

test('a sheet with a bad row fails the command and writes nothing', async () => {
  const { deps } = createTestServer();

  // Only the last row has a value in this column.
  const run = importInto(deps, '--prefix-column', 'Origination Prefixes');

  await expect(run).rejects.toMatchObject({ code: 1, stderr: expect.stringContaining('Line 2') });
  expect(await deps.db.listCollections()).toEqual([]);
});
