import AsyncStorage from '@react-native-async-storage/async-storage';
import { NativeModules } from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);

const items = new Map();

NativeModules.RNKeychainManager = {
  getConstants: () => ({}),
  setGenericPasswordForOptions: async (options, _username, password) =>
    items.set(options.service, { ...options, password }),
  getGenericPasswordForOptions: async ({ service }) => items.get(service) ?? false,
  resetGenericPasswordForOptions: async ({ service }) => items.delete(service),
  getAllGenericPasswordServices: async () => Array.from(items.keys()),
};

const { createKeychainStorage } = jest.requireActual('./keychainStorage');

const KEY = 'firebase:authUser:demo-key:[DEFAULT]';

beforeEach(async () => {
  items.clear();
  await AsyncStorage.clear();
  await createKeychainStorage().setItem(KEY, 'session');
});

test('a session survives a restart', async () => {
  expect(await createKeychainStorage().getItem(KEY)).toBe('session');
});

test('a removed session reads as null', async () => {
  const storage = createKeychainStorage();

  await storage.removeItem(KEY);

  expect(await storage.getItem(KEY)).toBeNull();
});

test('a session is readable on this device while it is locked', () => {
  expect(items.get(KEY)).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('a reinstalled app forgets the session', async () => {
  await AsyncStorage.clear();

  expect(await createKeychainStorage().getItem(KEY)).toBeNull();
});

test('unreadable storage is not taken for a reinstall', async () => {
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('The file is protected'));

  expect(await createKeychainStorage().getItem(KEY)).toBe('session');
});
