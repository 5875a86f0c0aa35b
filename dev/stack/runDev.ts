import { watch } from 'node:fs';
import path from 'node:path';

import { createTurns } from '@farline/common/inTurn';
import { roomLink } from '@farline/common/links';

import { originOf, portsAt } from '../addresses';
import { startPreview } from './previewServer';
import { seedLogins, TEST_LOGINS } from '../seed/seedLogins';
import { TEST_PASSWORD } from '../seed/testUser';
import { requireFreePorts } from './prerequisites';
import { runWithServices, startProgram } from './services';
import { buildDevServer, startStack } from './startStack';

const METRO_PORT = 8081;
const SERVER_SOURCES = ['common', 'web', 'functions/src'];
const SAVES_SETTLE_MS = 200;

const stack = { directory: 'build/stacks/dev', ports: portsAt(0), keepData: true };

const startMetro = () =>
  startProgram({
    name: 'Metro',
    command: ['react-native', 'start', '--no-interactive', '--host=127.0.0.1'],
    logFile: path.join(stack.directory, 'metro.log'),
    isReady: async () => (await fetch(`${originOf(METRO_PORT)}/status`)).ok,
  });

function rebuildOnChange(): void {
  const inTurn = createTurns();
  let timer: NodeJS.Timeout | undefined;

  const rebuild = () =>
    void inTurn(() => buildDevServer(stack)).then(
      () => console.log('Rebuilt the functions and pages.'),
      (error: unknown) => console.error(String(error))
    );

  for (const folder of SERVER_SOURCES) {
    watch(folder, { recursive: true }, () => {
      clearTimeout(timer);
      timer = setTimeout(rebuild, SAVES_SETTLE_MS);
    });
  }
}

runWithServices(async () => {
  const { web, preview, standIns, auth, firestore, functions } = stack.ports;

  await requireFreePorts({ Metro: METRO_PORT });
  console.log('Starting Farline…');

  await startStack(stack);
  const [room] = await Promise.all([seedLogins(stack.ports), startPreview(stack), startMetro()]);
  rebuildOnChange();

  console.log(`
Farline is running. Ctrl-C stops it and keeps its data.

  App preview      ${originOf(preview)}
  Test logins      ${TEST_LOGINS.map(({ email }) => email).join(', ')} (password: ${TEST_PASSWORD})
  Grandma’s room   ${roomLink(originOf(web), room.slug)}
  Answer page      ${originOf(web)}/answer
  Outside phone    ${originOf(standIns)}/phone
  Store and push   ${originOf(standIns)}
  Metro            ${originOf(METRO_PORT)} (then npm run android, or npm run ios)
  Emulators        Auth ${auth}, Firestore ${firestore}, Functions ${functions}
  Log, sent email  ${path.join(stack.directory, 'emulators.log')}
`);
});
