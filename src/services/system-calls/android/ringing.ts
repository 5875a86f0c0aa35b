import notifee from '@notifee/react-native';

import Ringer from '../../native-modules/NativeRingerAndroid';
import type { IncomingSystemCall } from '../systemCalls';
import type { Lifetime } from './lifetime';
import { incomingNotification, RING_CHANNEL } from './notifications';
import { stayAwake } from './stayAwake';

/** The full-screen notifications of the calls that ring now. */
export function createRinging() {
  const rings = new Map<string, Lifetime & { deadline: number }>();

  return {
    has: (callId: string) => rings.has(callId),

    /** How long the last of them will go on ringing. */
    remainingMs: () => Math.max(0, ...Array.from(rings.values(), (ring) => ring.deadline - Date.now())),

    async start(call: IncomingSystemCall) {
      rings.set(call.callId, { ...stayAwake(), deadline: Date.now() + call.ringForMs });

      await Ringer.createRingChannel(RING_CHANNEL, call.texts.channel);
      await notifee.displayNotification(incomingNotification(call));
    },

    async stop(callId: string) {
      rings.get(callId)?.end();
      rings.delete(callId);

      // Even for an unknown call: a notification outlives the process that showed it.
      await notifee.cancelDisplayedNotification(callId);
    },
  };
}
