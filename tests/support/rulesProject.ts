import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { setLogLevel } from 'firebase/firestore';

const projectId = `demo-${randomUUID().slice(0, 18)}`;
const server = initializeApp({ projectId }, projectId);

let project;
let people;

beforeAll(async () => {
  // Refusals are the point here, and the SDK would log each one.
  setLogLevel('silent');

  project = await initializeTestEnvironment({
    projectId,
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
});

beforeEach(async () => {
  await project.clearFirestore();
  await seed('users/owner', { deletedAt: null });
  await seed('users/other', { deletedAt: null });

  // New for each test, because a client may answer from what it read in an earlier one.
  people = {
    'signed out': project.unauthenticatedContext().firestore(),
    other: project.authenticatedContext('other').firestore(),
    owner: project.authenticatedContext('owner').firestore(),
  };
});

afterAll(() => Promise.all([project.cleanup(), deleteApp(server)]));

export const seed = (path, data) => getFirestore(server).doc(path).set(data);

/** Tries the action as each of three people, the owner last, and names those who were let. */
export async function whoMay(action) {
  const allowed = [];

  for (const [name, db] of Object.entries(people)) {
    try {
      await action(db);
      allowed.push(name);
    } catch (error) {
      if (error.code !== 'permission-denied') throw error;
    }
  }

  return allowed;
}
