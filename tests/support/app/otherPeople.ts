import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';

import { createFirebaseBackend } from '@/services/backend/firebaseBackend';

import { firebaseConfig, originOf } from '../../../dev/addresses';
import { createFakeDevice } from '../calls/fakeDevice';
import { createVisitor } from '../calls/visitor';
import { ports } from '../runningStack';

const guests = [];

afterEach(async () => {
  for (const { call, firebase } of guests.splice(0)) {
    call.leave();
    await deleteApp(firebase);
  }
});

/** A guest on a fake device, who joins through the real server. */
export async function guestJoins(slug, name) {
  const firebase = initializeApp(firebaseConfig, randomUUID());
  connectFirestoreEmulator(getFirestore(firebase), 'localhost', ports.firestore);

  const backend = createFirebaseBackend(firebase, originOf(ports.web));
  const guest = { ...createVisitor(createFakeDevice(), backend, slug), firebase };
  guests.push(guest);

  await guest.call.join({ name });

  return guest;
}
