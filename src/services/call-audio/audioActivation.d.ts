import type { Cancel } from '@farline/common/cancel';

/** Fires when the system hands the audio to our call. Metro picks the platform's file. */
export function onAudioActivated(listener: () => void): Cancel;
