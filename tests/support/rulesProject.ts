import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel } from 'firebase/firestore';

let project;

beforeAll(async () => {
  // Refusals are the point here, and the SDK would log each one.
  setLogLevel('silent');

  project = await initializeTestEnvironment({
    projectId: `demo-${randomUUID().slice(0, 18)}`,
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
});

beforeEach(async () => {
  await project.clearFirestore();
  await seed('users/owner', { deletedAt: null });
  await seed('users/other', { deletedAt: null });
});

afterAll(() => project.cleanup());

export const seed = (path, data) =>
  project.withSecurityRulesDisabled((server) => setDoc(doc(server.firestore(), path), data));

/** Tries the action as each of three people, the owner last, and names those who were let. */
export async function whoMay(action) {
  const people = {
    'signed out': project.unauthenticatedContext(),
    other: project.authenticatedContext('other'),
    owner: project.authenticatedContext('owner'),
  };
  const allowed = [];

  for (const [name, person] of Object.entries(people)) {
    try {
      await action(person.firestore());
      allowed.push(name);
    } catch (error) {
      if (error.code !== 'permission-denied') throw error;
    }
  }

  return allowed;
}
