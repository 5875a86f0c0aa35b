import { readAppSettings } from '@farline/common/appSettings';
import { initializeApp } from 'firebase/app';
import { AppRegistry } from 'react-native';

import { name } from './app.json';
import settingsFile from './app.settings.json';
import { version } from './package.json';
import { createApp } from './src/app/createApp';
import { createFirebaseAuth } from './src/services/auth/firebaseAuth';
import { createGoogleSignIn } from './src/services/auth/googleSignIn';
import { phoneAuth } from './src/services/auth/phoneAuth';
import { createFirebaseBackend } from './src/services/backend/firebaseBackend';
import { unavailableBilling } from './src/services/billing/unavailableBilling';
import { createPhoneServices } from './src/services/phoneServices';
import { unavailablePush } from './src/services/push/unavailablePush';

const { webOrigin, firebase, googleClientIds } = readAppSettings(settingsFile);
const firebaseApp = initializeApp(firebase);

const { Root } = createApp({
  ...createPhoneServices(),
  config: { webOrigin, version },
  auth: createFirebaseAuth(phoneAuth(firebaseApp), createGoogleSignIn(googleClientIds)),
  backend: createFirebaseBackend(firebaseApp, webOrigin),

  // An operator's adapters replace these two.
  billing: unavailableBilling,
  push: unavailablePush,
});

AppRegistry.registerComponent(name, () => Root);
