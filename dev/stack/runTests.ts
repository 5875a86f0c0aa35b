import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { portsAt } from '../addresses';
import { servePreviewBuild } from './previewServer';
import { findChromium } from './prerequisites';
import { onStop, runWithServices, stopAndExit } from './services';
import { startStack } from './startStack';

const stack = { directory: 'build/stacks/test', ports: portsAt(100), keepData: false };

// The second group shares one server, whose clock its tests move, so they take turns. Its apps
// would go on retrying their last requests, which Jest need not wait for.
const JEST_RUNS = [
  ['--selectProjects', 'unit', 'server', 'android', 'ios', '--maxWorkers=100%'],
  ['--selectProjects', 'app-android', 'app-ios', 'browser', '--runInBand', '--forceExit'],
];

async function passes(options: string[]): Promise<boolean> {
  const jest = spawn('jest', [...options, '--passWithNoTests', ...process.argv.slice(2)], {
    stdio: 'inherit',
    // Building the preview sets it to production for this whole process.
    env: { ...process.env, NODE_ENV: 'test' },
  });

  onStop(() => jest.kill());
  await once(jest, 'exit');

  return jest.exitCode === 0;
}

runWithServices(async () => {
  findChromium();

  // Java's second compiler costs the Firestore emulator more than it saves in so short a run.
  process.env.JAVA_TOOL_OPTIONS = '-XX:TieredStopAtLevel=1';

  console.log('Starting the emulators…');
  await startStack(stack);
  await servePreviewBuild(stack);

  const results = [];
  for (const options of JEST_RUNS) results.push(await passes(options));

  await stopAndExit(results.every(Boolean) ? 0 : 1);
});
