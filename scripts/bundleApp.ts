// Builds both release bundles as Gradle and Xcode would, without needing either.

import { execFile } from 'node:child_process';
import { mkdir, readFile, rm, stat } from 'node:fs/promises';
import { promisify } from 'node:util';

import { assertNothingFromDev } from './assertNothingFromDev';
import { runScript } from './runScript';

const run = promisify(execFile);

const HERMESC_BY_SYSTEM: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMESC_BY_SYSTEM[process.platform] ?? 'linux64-bin/hermesc'}`;

async function bundle(platform: 'android' | 'ios') {
  const directory = `build/${platform}`;
  const script = `${directory}/index.bundle`;
  const sourceMap = `${script}.map`;
  const bytecode = `${directory}/index.hbc`;

  await rm(directory, { recursive: true, force: true });
  await mkdir(directory, { recursive: true });

  await run(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${script}`,
    `--sourcemap-output=${sourceMap}`,
    `--assets-dest=${directory}`,
  ]);

  const { sources } = JSON.parse(await readFile(sourceMap, 'utf8')) as { sources: string[] };
  assertNothingFromDev(sources);

  await run(HERMESC, ['-O', '-w', '-emit-binary', `-out=${bytecode}`, script]);

  const { size } = await stat(bytecode);
  console.log(`${bytecode}: ${sources.length} modules, ${(size / 1e6).toFixed(1)} MB`);
}

runScript(async () => {
  await Promise.all([bundle('android'), bundle('ios')]);
});
