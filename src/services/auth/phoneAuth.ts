import type { FirebaseApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth, type Auth } from 'firebase/auth';

import { createKeychainStorage } from './keychainStorage';

/** Firebase Auth with its refresh token in the keychain. */
export function phoneAuth(app: FirebaseApp): Auth {
  return initializeAuth(app, { persistence: getReactNativePersistence(createKeychainStorage()) });
}
