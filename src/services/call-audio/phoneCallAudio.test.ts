import { Platform } from 'react-native';

import { inCallManager, ROUTE } from '../../../tests/support/native/inCallManager';
import { createPhoneCallAudio } from './phoneCallAudio';

jest.useFakeTimers();

const native = inCallManager.nativeModule;

function startCall(kind) {
  const audio = createPhoneCallAudio();
  audio.start(kind);

  return audio;
}

afterEach(() => jest.clearAllTimers());

test.each([
  ['voice', 'audio'],
  ['video', 'video'],
])('a %s call starts with automatic routing', (kind, media) => {
  startCall(kind);

  expect(native.start).toHaveBeenCalledWith(media, true, '');
});

test('a video call that starts on speaker leaves a headset in use', () => {
  startCall('video').setSpeaker(true);

  expect(native.setForceSpeakerphoneOn).not.toHaveBeenCalled();
});

test('a voice call returns from the speaker to a headset, if there is one', () => {
  const audio = startCall('voice');
  audio.setSpeaker(true);

  audio.setSpeaker(false);

  expect(native.setForceSpeakerphoneOn.mock.calls.flat()).toEqual([ROUTE.speaker, ROUTE.automatic]);
});

test('a video call can leave the speaker', () => {
  startCall('video').setSpeaker(false);

  expect(native.setForceSpeakerphoneOn).toHaveBeenCalledWith(ROUTE.earpiece);
});

test('only Android needs telling to prefer Bluetooth to a forced earpiece', () => {
  startCall('video').setSpeaker(false);

  expect(native.chooseAudioRoute.mock.calls.flat()).toEqual(
    Platform.select({ android: ['BLUETOOTH'], ios: [] })
  );
});

test('a hand near the screen does not blank it on speaker', () => {
  startCall('voice').setSpeaker(true);

  expect(native.stopProximitySensor).toHaveBeenCalled();
});

test('ringback is our own sound', () => {
  startCall('voice').setRingback(true);

  expect(native.startRingback).toHaveBeenCalledWith('_BUNDLE_');
});

test('ringback cannot start after the call has stopped', () => {
  const audio = startCall('voice');
  audio.stop({ busyTone: false });

  audio.setRingback(true);

  expect(native.startRingback).not.toHaveBeenCalled();
});

test('the audio is given up after the busy tone, even if that never finishes', () => {
  startCall('voice').stop({ busyTone: true });

  jest.runAllTimers();

  expect(native.stop.mock.calls.flat()).toEqual(['_BUNDLE_', '']);
});

test("a redial is not cut off by the last call's busy tone", () => {
  const audio = startCall('voice');
  audio.stop({ busyTone: true });
  audio.start('voice');
  native.stop.mockClear();

  jest.runAllTimers();

  expect(native.stop).not.toHaveBeenCalled();
});
