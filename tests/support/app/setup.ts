import '../matchers';
import 'react-native-gesture-handler/jestSetup';

import { Agent } from 'node:http';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { setLogLevel } from 'firebase/firestore';
import { Dimensions, NativeModules, PermissionsAndroid } from 'react-native';
import { request } from 'react-native-permissions';
import XMLHttpRequest from 'xhr2/lib/xhr2';

import { PATIENCE_MS } from '../eventually';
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

// react-native-webrtc logs every step, and Firestore every connection that is cut.
jest.spyOn(console, 'log').mockImplementation(() => {});
setLogLevel('silent');

// For Firestore's React Native build. Its Node build uses gRPC, which the emulator at times garbles.
globalThis.XMLHttpRequest = class extends XMLHttpRequest {
  send(body) {
    super.send(body || null);
  }
};

// Jest stalls while it compiles, and would then reuse a connection that the server had closed.
XMLHttpRequest.nodejsSet({ httpAgent: new Agent({ keepAlive: false }) });
const nodeFetch = fetch;
globalThis.fetch = (url, options) =>
  nodeFetch(url, { ...options, headers: { ...options?.headers, Connection: 'close' } });

Object.assign(NativeModules, nativeModules);
PermissionsAndroid.request = async () => 'granted';
configure({ asyncUtilTimeout: PATIENCE_MS });

beforeEach(async () => {
  // The server changes the screen in its own time, so React must not expect `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;

  Dimensions.set({ window: { width: 360, height: 640, scale: 2, fontScale: 1 } });
  jest.clearAllMocks();
  jest.mocked(request).mockResolvedValue('granted');
  hardware.reset();
  await AsyncStorage.clear();
});
