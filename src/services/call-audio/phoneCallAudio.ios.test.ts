import { callKit } from '../../../tests/support/native/callKit';
import { inCallManager, ROUTE } from '../../../tests/support/native/inCallManager';
import { createPhoneCallAudio } from './phoneCallAudio';

const native = inCallManager.nativeModule;

test('the speaker is chosen again once CallKit activates the audio', async () => {
  const audio = createPhoneCallAudio();
  audio.start('voice');
  audio.setSpeaker(true);

  await callKit.activateAudio();

  expect(native.setForceSpeakerphoneOn.mock.calls.flat()).toEqual([ROUTE.speaker, ROUTE.speaker]);
});

test('ringback starts again once CallKit activates the audio', async () => {
  const audio = createPhoneCallAudio();
  audio.start('voice');
  audio.setRingback(true);

  await callKit.activateAudio();

  expect(native.startRingback).toHaveBeenCalledTimes(2);
});
