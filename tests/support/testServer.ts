import { randomUUID } from 'node:crypto';

import { DEFAULT_TOGGLES } from '@farline/common/api/documents';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { userData } from '../../functions/src/core/collections';
import { runCall, runSweeps, runTask } from '../../functions/src/registry';

export const START = Date.UTC(2030, 0, 15, 12);

const SETTINGS = {
  webOrigin: 'http://localhost',
  signingKey: 'signing key for tests',
  hashKey: 'hash key for tests',
  iceUrls: ['turn:127.0.0.1:3478'],
  turnSecret: 'turn secret for tests',
  appleTeamId: 'TEAM123456',
  androidCertFingerprints: ['AA:BB'],
};

const openApps = [];
afterEach(() => Promise.all(openApps.splice(0).map(deleteApp)));

/**
 * The functions' modules, run in this process against an empty project in the emulators.
 * `seams` gets the clock, and returns the stand-ins that the test needs.
 */
export function createTestServer(seams = () => ({})) {
  const name = `demo-${randomUUID().slice(0, 18)}`;
  const app = initializeApp({ projectId: name }, name);
  openApps.push(app);

  let now = START;
  const clock = { now: () => now };
  const scheduled = [];
  const pushes = [];

  const deps = {
    db: getFirestore(app),
    auth: getAuth(app),
    clock,
    scheduler: { schedule: async (task, at) => void scheduled.push({ task, at }) },
    push: {
      async send(device, push) {
        pushes.push({ device, push });
        return 'sent';
      },
    },
    settings: () => SETTINGS,
    ...seams(clock),
  };

  /** Someone who calls functions, from a network address of their own unless one is given. */
  function visitor({ identity = null, address = randomUUID() } = {}) {
    const caller = { identity, address };

    return { caller, call: (name, request = {}) => runCall(deps, name, request, caller) };
  }

  /** Someone who has signed up with Auth, and whose account is not open yet. */
  async function signUp({ email = `${randomUUID()}@example.com`, emailVerified, address } = {}) {
    const { uid } = await deps.auth.createUser({ email, emailVerified });
    const identity = { userId: uid, signInAgeMs: 0 };

    return { id: uid, email, data: userData(deps.db, uid), ...visitor({ identity, address }) };
  }

  /** An open account with no credit. */
  async function addUser({ name = 'Test user', settings, ...details } = {}) {
    const person = await signUp(details);
    const { id, email, data } = person;

    await Promise.all([
      data.user.set({ id, email, authProvider: 'password', createdAt: now, deletedAt: null }),
      data.settings.set({ userId: id, displayName: name, ...DEFAULT_TOGGLES, ...settings }),
    ]);

    return person;
  }

  /** Moves the clock, running each task at its time. */
  async function advance(ms) {
    const end = now + ms;

    while (scheduled.sort((a, b) => a.at - b.at)[0]?.at <= end) {
      const { task, at } = scheduled.shift();
      now = Math.max(now, at);
      await runTask(deps, task);
    }

    now = end;
  }

  return {
    deps,
    scheduled,
    pushes,
    visitor,
    signUp,
    addUser,
    advance,
    loseTasks: () => scheduled.splice(0),
    runTask: (task) => runTask(deps, task),
    sweep: () => runSweeps(deps),
  };
}

export const read = async (document) => (await document.get()).data();

export const readAll = async (query) => (await query.get()).docs.map((found) => found.data());

export const refusal = (code) => expect.objectContaining({ code });
