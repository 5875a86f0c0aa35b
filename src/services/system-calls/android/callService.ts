import notifee, { AndroidImportance } from '@notifee/react-native';
import { AppState } from 'react-native';

import type { OngoingSystemCall } from '../systemCalls';
import { type Lifetime, startLifetime } from './lifetime';
import { ONGOING_CHANNEL, ongoingNotification } from './notifications';
import { stayAwake } from './stayAwake';

/** The foreground service that keeps a call alive with the app out of sight. */
export function createCallService() {
  let call: OngoingSystemCall | null = null;
  let running: Lifetime | null = null;

  // For a call that begins with the app out of sight, where the service cannot start.
  let awake: Lifetime | null = null;

  /** Android crashes an app that asks for the microphone or camera type from the background. */
  async function showIfInFront() {
    if (!call) return;

    await notifee.createChannel({
      id: ONGOING_CHANNEL,
      name: call.texts.channel,
      importance: AndroidImportance.LOW,
    });
    if (AppState.currentState !== 'active') return;

    running ??= startLifetime();
    await notifee.displayNotification(ongoingNotification(call));
  }

  return {
    showIfInFront,
    callId: () => call?.callId ?? null,
    untilStopped: () => running?.ended ?? Promise.resolve(),

    async update(latest: OngoingSystemCall) {
      const earlier = call?.callId === latest.callId ? call : latest;

      // A type is kept for the whole call, since it could not be taken back in the background.
      call = {
        ...latest,
        microphone: latest.microphone || earlier.microphone,
        camera: latest.camera || earlier.camera,
      };
      awake ??= stayAwake();
      await showIfInFront();
    },

    async stop() {
      call = null;
      awake?.end();
      awake = null;
      if (!running) return;

      running.end();
      running = null;
      await notifee.stopForegroundService();
    },
  };
}
