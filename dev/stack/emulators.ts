import { existsSync } from 'node:fs';
import { copyFile, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import functionsPackage from '../../functions/package.json';
import { functionUrl, originOf, PROJECT_ID, type Ports } from '../addresses';
import { onStop, startProgram } from './services';

/** Aims the Admin SDK at the emulators, and keeps it from looking for Google's servers. */
export function emulatorEnvironment(ports: Ports) {
  return {
    FARLINE_WEB_PORT: String(ports.web),
    FIRESTORE_EMULATOR_HOST: `127.0.0.1:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `127.0.0.1:${ports.auth}`,
    METADATA_SERVER_DETECTION: 'none',
  };
}

async function writeProject(directory: string, ports: Ports): Promise<void> {
  const write = (file: string, json: object) =>
    writeFile(path.join(directory, file), JSON.stringify(json));

  await copyFile('firestore.rules', path.join(directory, 'firestore.rules'));
  await write('functions/package.json', { ...functionsPackage, name: 'dev', main: 'index.js' });

  await write('firebase.json', {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions' },
    emulators: {
      auth: { port: ports.auth },
      firestore: { port: ports.firestore, websocketPort: ports.firestoreSocket },
      functions: { port: ports.functions },
      hub: { port: ports.hub },
      logging: { port: ports.logging },
      tasks: { port: ports.tasks },
      eventarc: { port: ports.eventarc },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  });
}

/** The CLI finds what to export by a temporary file, so with a shared one it saves another stack. */
async function ownTemporaryFolder(): Promise<string> {
  const folder = await mkdtemp(path.join(tmpdir(), 'farline-'));
  onStop(() => rm(folder, { recursive: true, force: true }));

  return folder;
}

/** Starts the emulators on the functions that have been built into `directory`. */
export async function startEmulators(directory: string, ports: Ports, keepData: boolean) {
  await writeProject(directory, ports);

  const hasData = existsSync(path.join(directory, 'data'));

  await startProgram({
    name: 'The Firebase emulators',
    command: [
      'firebase',
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      // One process for all requests. The default of one each would split the clock and timers.
      `--inspect-functions=${ports.inspector}`,
      ...(hasData ? ['--import=data'] : []),
      ...(keepData ? ['--export-on-exit=data'] : []),
    ],
    cwd: directory,
    env: {
      ...process.env,
      TMPDIR: await ownTemporaryFolder(),
      FARLINE_WEB_PORT: String(ports.web),
      METADATA_SERVER_DETECTION: 'none',
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
      // These keep the CLI from asking the internet for news and newer versions.
      CI: 'true',
      FIREBASE_REALTIME_URL: originOf(ports.hub),
      npm_config_offline: 'true',
    },
    logFile: path.join(directory, 'emulators.log'),
    isReady: async () => (await fetch(`${functionUrl(ports, 'web')}/answer`)).ok,
  });
}
