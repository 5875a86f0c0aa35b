import { execFileSync } from 'node:child_process';

import { assertNothingFromDev } from '../../scripts/assertNothingFromDev';
import { buildServer, RELEASE_PAGES } from '../../scripts/server/buildServer';

const DIRECTORY = 'build/server';

let sources;

beforeAll(async () => {
  sources = await buildServer({
    entry: 'functions/src/index.ts',
    directory: DIRECTORY,
    pages: { ...RELEASE_PAGES, firebase: { projectId: 'demo-release' } },
  });
});

test('the release functions and pages hold nothing from dev/', () => {
  expect(() => assertNothingFromDev(sources)).not.toThrow();
});

test('the release bundle loads, and exports every function', () => {
  const script = `Object.keys(require('./${DIRECTORY}')).join(' ')`;
  const env = { METADATA_SERVER_DETECTION: 'none', GCLOUD_PROJECT: 'demo-release' };

  const exported = execFileSync(process.execPath, ['--print', script], { env });

  expect(String(exported).trim()).toBe(
    'checkBalance debitCall endAppRing endNumberRing purgeAccount sweep web'
  );
});
