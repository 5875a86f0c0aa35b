import type { MediaKind } from '@farline/common/api/documents';
import type { Cancel } from '@farline/common/cancel';
import { Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';

import { onAudioActivated } from './audioActivation';
import type { CallAudio } from './callAudio';

/** Selects our incallmanager_*.mp3 files. The library's own choice on iOS is a ringtone. */
const BUNDLED_SOUND = '_BUNDLE_';
const BUSY_TONE_MS = 3000;

// The library documents null as "route automatically", but its typings leave that out.
const forceSpeaker = (on: boolean | null) => InCallManager.setForceSpeakerphoneOn(on as boolean);

function route(kind: MediaKind, speaker: boolean) {
  if (speaker) {
    forceSpeaker(true);
    InCallManager.stopProximitySensor();
    return;
  }

  // A video call's automatic route is the speaker, so there the earpiece has to be forced.
  forceSpeaker(kind === 'video' ? false : null);
  InCallManager.startProximitySensor();

  // Forcing it overrides Android's Bluetooth headset. Choosing one that is absent does nothing.
  if (kind === 'video' && Platform.OS === 'android') {
    void InCallManager.chooseAudioRoute('BLUETOOTH');
  }
}

interface Session {
  kind: MediaKind;
  /** Null while the route is automatic: a headset, else speaker for video and earpiece for voice. */
  speaker: boolean | null;
  ringback: boolean;
  stopWatching: Cancel;
}

export function createPhoneCallAudio(): CallAudio {
  let session: Session | null = null;
  let busyToneTimer: ReturnType<typeof setTimeout> | null = null;

  /** CallKit resets the route and silences sounds when it activates the audio. */
  function restore() {
    if (!session) return;

    if (session.speaker !== null) route(session.kind, session.speaker);
    if (session.ringback) InCallManager.startRingback(BUNDLED_SOUND);
  }

  /** The library holds the audio until its busy tone finishes, which an interrupted one never does. */
  function endBusyTone() {
    if (busyToneTimer === null) return;

    clearTimeout(busyToneTimer);
    busyToneTimer = null;
    InCallManager.stop();
  }

  return {
    start(kind) {
      if (session) return;

      endBusyTone();
      session = { kind, speaker: null, ringback: false, stopWatching: onAudioActivated(restore) };
      InCallManager.start({ media: kind === 'video' ? 'video' : 'audio' });
    },

    setSpeaker(on) {
      if (!session) return;

      const isOn = session.speaker ?? session.kind === 'video';
      if (on === isOn) return;

      session.speaker = on;
      route(session.kind, on);
    },

    setRingback(on) {
      if (!session) return;

      session.ringback = on;
      if (on) InCallManager.startRingback(BUNDLED_SOUND);
      else InCallManager.stopRingback();
    },

    stop({ busyTone }) {
      if (!session) return;

      session.stopWatching();
      session = null;

      InCallManager.stop(busyTone ? { busytone: BUNDLED_SOUND } : {});
      if (busyTone) busyToneTimer = setTimeout(endBusyTone, BUSY_TONE_MS);
    },
  };
}
