import { randomUUID } from 'node:crypto';

import { createFunctionCaller } from '@farline/common/backend/functionCalls';
import { initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  createUserWithEmailAndPassword,
  initializeAuth,
  inMemoryPersistence,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite';

import { firebaseConfig, originOf, type Ports } from '../addresses';

export const TEST_PASSWORD = 'farline-test';

export interface Login {
  name: string;
  email: string;
}

/** Opens an account in the emulators as the app would, or signs in to it if it is there. */
export async function openTestUser(ports: Ports, { name, email }: Login) {
  const app = initializeApp(firebaseConfig, randomUUID());
  const auth = initializeAuth(app, { persistence: inMemoryPersistence });
  connectAuthEmulator(auth, originOf(ports.auth), { disableWarnings: true });

  const { user } = await createUserWithEmailAndPassword(auth, email, TEST_PASSWORD).catch(() =>
    signInWithEmailAndPassword(auth, email, TEST_PASSWORD)
  );

  const call = createFunctionCaller(app, originOf(ports.web));
  await call('openAccount', { displayName: name });

  const db = getFirestore(app);
  connectFirestoreEmulator(db, 'localhost', ports.firestore);

  return { id: user.uid, name, email, call, db };
}

export type TestUser = Awaited<ReturnType<typeof openTestUser>>;
