import { initializeApp } from 'firebase/app';
import { AppRegistry, Platform } from 'react-native';

import { createApp } from '@/app/createApp';
import { phoneAuth } from '@/services/auth/phoneAuth';
import { createPhoneServices } from '@/services/phoneServices';

import { name } from '../app.json';
import { firebaseConfig, portsAt } from './addresses';
import { createDevServices } from './devServices';

const { Root } = createApp({
  ...createPhoneServices(),
  ...createDevServices(phoneAuth(initializeApp(firebaseConfig)), portsAt(0), Platform.OS),
});

AppRegistry.registerComponent(name, () => Root);
