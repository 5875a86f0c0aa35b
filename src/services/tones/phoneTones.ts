import Sound from 'react-native-sound';

import { keyToneFile, WARNING_TONE_FILE } from './toneFiles';
import type { Tones } from './tones';

/**
 * Sets no audio category, which on iOS would take the microphone from a call. Each sound is
 * released after one play, because iOS replays a kept one whenever an interruption ends.
 */
function playOnce(file: string) {
  const sound = new Sound(file, Sound.MAIN_BUNDLE, (error) => {
    if (!error) sound.play(() => sound.release());
  });
}

export const phoneTones: Tones = {
  playKey: (key) => playOnce(keyToneFile(key)),
  playWarning: () => playOnce(WARNING_TONE_FILE),
};
