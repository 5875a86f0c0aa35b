import type { Cancel } from '@farline/common/cancel';

/** An Android app takes the audio itself, so there is nothing to wait for. */
export function onAudioActivated(): Cancel {
  return () => {};
}
