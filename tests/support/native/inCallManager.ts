/** The native half of react-native-incall-manager. */
export const inCallManager = {
  nativeModule: {
    start: jest.fn(),
    stop: jest.fn(),
    setForceSpeakerphoneOn: jest.fn(),
    chooseAudioRoute: jest.fn(),
    startProximitySensor: jest.fn(),
    stopProximitySensor: jest.fn(),
    startRingback: jest.fn(),
    stopRingback: jest.fn(),
  },

  reset() {
    Object.values(inCallManager.nativeModule).forEach((method) => method.mockClear());
  },
};

/** What the native `setForceSpeakerphoneOn` takes. */
export const ROUTE = { speaker: 1, automatic: 0, earpiece: -1 };
