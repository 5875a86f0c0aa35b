import path from 'node:path';

import { assertNothingFromDev } from './assertNothingFromDev';

test.each(['dev/index.ts', 'tests/support/testServer.ts', './src/../dev/index.ts'])(
  'refuses %s, by name',
  (file) => {
    expect(() => assertNothingFromDev(['index.js', file])).toThrow(path.normalize(file));
  }
);

test('refuses a dev file given by its absolute path', () => {
  expect(() => assertNothingFromDev([path.resolve('dev/index.ts')])).toThrow('must not ship');
});

test.each(['node_modules/library/dev/index.js', 'devices/index.ts', 'src/app/App.tsx'])(
  'accepts %s',
  (file) => {
    expect(() => assertNothingFromDev([file])).not.toThrow();
  }
);
