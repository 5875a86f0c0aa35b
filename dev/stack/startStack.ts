import { rm } from 'node:fs/promises';
import path from 'node:path';

import { buildServer } from '../../scripts/server/buildServer';
import { firebaseConfig, originOf, type Ports } from '../addresses';
import { seedRates } from '../seed/seedRates';
import { startStandIns } from '../stand-ins/startStandIns';
import { emulatorEnvironment, startEmulators } from './emulators';
import { startFrontDoor } from './frontDoor';
import { requireEmulatorTools, requireFreePorts } from './prerequisites';
import { onStop } from './services';

export interface Stack {
  directory: string;
  ports: Ports;
  keepData: boolean;
}

export async function buildDevServer({ directory, ports }: Stack): Promise<void> {
  await buildServer({
    entry: 'dev/functions/index.ts',
    directory: path.join(directory, 'functions'),
    pages: {
      entries: { join: 'dev/web/join.ts', answer: 'dev/web/answer.ts' },
      firebase: firebaseConfig,
      firestoreOrigin: originOf(ports.firestore),
    },
  });
}

/** Starts everything on the server's side: the emulators, the pages and the stand-ins. */
export async function startStack(stack: Stack, build = buildDevServer): Promise<void> {
  const { directory, ports, keepData } = stack;

  requireEmulatorTools();
  await requireFreePorts(ports);
  if (!keepData) await rm(directory, { recursive: true, force: true });

  await build(stack);
  await startEmulators(directory, ports, keepData);
  await startFrontDoor(ports);

  const standIns = await startStandIns({
    port: ports.standIns,
    carrierEventsUrl: `${originOf(ports.web)}/carrier/events`,
    dataDirectory: path.join(directory, 'stand-ins'),
  });
  onStop(standIns.stop);

  Object.assign(process.env, emulatorEnvironment(ports));
  await seedRates();
}
