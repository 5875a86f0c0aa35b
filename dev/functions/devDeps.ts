import path from 'node:path';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import type { Deps } from '../../functions/src/core/deps';
import { runSweeps, runTask } from '../../functions/src/registry';
import { originOf, PROJECT_ID, type Ports } from '../addresses';
import type { MovableClock } from '../clock/movableClock';
import { createDevCarrier } from '../phone-network/devCarrier';
import { createDevPushSender } from '../push/devPushSender';
import { createDevReceiptVerifier } from '../store/devReceiptVerifier';

const SWEEP_EVERY_MS = 60_000;

/** The emulators run tasks at once and never run schedules, so timers stand in for both. */
export function createDevDeps(ports: Ports, clock: MovableClock): Deps {
  const app = initializeApp({ projectId: PROJECT_ID });
  const standIns = originOf(ports.standIns);

  const deps: Deps = {
    db: getFirestore(app),
    auth: getAuth(app),
    clock,
    scheduler: {
      schedule: (task, at) => Promise.resolve(void clock.at(at, () => runTask(deps, task))),
    },
    carrier: createDevCarrier(standIns),
    receipts: createDevReceiptVerifier(standIns),
    push: createDevPushSender(standIns),
    pagesDirectory: path.join(__dirname, 'pages'),

    settings: () => ({
      webOrigin: originOf(ports.web),
      signingKey: 'signing key for development',
      hashKey: 'hash key for development',
      iceUrls: process.env.ICE_URLS?.split(',') ?? [],
      turnSecret: process.env.TURN_SECRET ?? '',
      appleTeamId: 'DEVELOPMENT',
      androidCertFingerprints: [],
    }),
  };

  setInterval(() => void runSweeps(deps).catch(console.error), SWEEP_EVERY_MS).unref();

  return deps;
}
