import { connectAuthEmulator, type Auth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';

import { originOf, type Ports } from './addresses';

/** Points a client's Auth, and the Firestore of the same app, at the emulators. */
export function connectEmulators(auth: Auth, ports: Ports): Auth {
  connectAuthEmulator(auth, originOf(ports.auth), { disableWarnings: true });
  connectFirestoreEmulator(getFirestore(auth.app), 'localhost', ports.firestore);

  return auth;
}
