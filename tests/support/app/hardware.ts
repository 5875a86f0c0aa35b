import { DeviceEventEmitter } from 'react-native';

import { webRtc } from '../native/webRtc';

const keychain = new Map();
const emitter = { addListener() {}, removeListeners() {}, getConstants: () => ({}) };
const done = async () => {};

const connection = () => ({ type: 'cellular', isConnected: hardware.online, details: {} });

const untouched = () => ({
  online: true,
  language: 'en',
  shared: [],
  sounds: [],
  vibrations: [],
  playedUrl: null,
});

/** What the phone is set to, and what it has been made to do. */
export const hardware = {
  ...untouched(),
  keychain,

  reportOnline(online) {
    hardware.online = online;
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', connection());
  },

  reset() {
    Object.assign(hardware, untouched());
    hardware.reportOnline(true);
    keychain.clear();
  },
};

/** The native halves that the whole app needs, beyond those of every phone test. */
export const nativeModules = {
  WebRTCModule: webRtc.nativeModule,
  ScreenCapturePickerViewManager: { show() {} },
  RNCNetInfo: { ...emitter, configure() {}, getCurrentState: async () => connection() },
  RNCClipboard: emitter,
  RNCWebViewModule: {},
  RNHapticFeedback: { trigger: (kind) => hardware.vibrations.push(kind) },

  RNLocalize: {
    getCountry: () => 'US',
    getLocales: () => [{ languageTag: hardware.language, languageCode: hardware.language }],
  },

  RNShare: {
    ...emitter,
    isBase64File: async () => false,
    open: async ({ url, urls = [url] }) => ({ success: hardware.shared.push(...urls) > 0 }),
  },

  RNSound: {
    ...emitter,
    getDirectories: () => ({}),
    prepare: (file) => hardware.sounds.push(file),
  },

  TrackPlayer: {
    ...emitter,
    setupPlayer: done,
    updateOptions: done,
    play: done,
    reset: done,
    load: async ({ url }) => void (hardware.playedUrl = url),
  },

  RNKeychainManager: {
    ...emitter,
    setGenericPasswordForOptions: async ({ service }, _user, password) =>
      keychain.set(service, { password }),
    getGenericPasswordForOptions: async ({ service }) => keychain.get(service) ?? false,
    resetGenericPasswordForOptions: async ({ service }) => keychain.delete(service),
    getAllGenericPasswordServices: async () => [...keychain.keys()],
  },
};
