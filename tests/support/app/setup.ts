import '../matchers';
import 'react-native-gesture-handler/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { setLogLevel } from 'firebase/firestore';
import { Dimensions, NativeModules, PermissionsAndroid } from 'react-native';
import { request } from 'react-native-permissions';

import { hardware, nativeModules } from './hardware';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

// react-native-webrtc logs every step through this, and Firestore every connection that is cut.
jest.mock('debug', () => Object.assign(() => () => {}, { enable() {} }));
setLogLevel('silent');

Object.assign(NativeModules, nativeModules);
PermissionsAndroid.request = async () => 'granted';
configure({ asyncUtilTimeout: 25_000 });

beforeEach(async () => {
  // The server changes the screen in its own time, so React must not expect `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;

  Dimensions.set({ window: { width: 360, height: 640, scale: 2, fontScale: 1 } });
  jest.clearAllMocks();
  jest.mocked(request).mockResolvedValue('granted');
  hardware.reset();
  await AsyncStorage.clear();
});
