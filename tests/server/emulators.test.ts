import { readFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PROJECT_ID } from '../../dev/addresses';
import { ports } from '../support/runningStack';

test('the tests’ emulators are not where a dev stack would look for its data to save', async () => {
  const sharedFile = path.join(tmpdir(), `hub-${PROJECT_ID}.json`);

  const announced = await readFile(sharedFile, 'utf8').catch(() => '');

  expect(announced).not.toContain(`:${ports.hub}`);
});
