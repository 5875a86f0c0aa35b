import type { DeviceServices } from '@/services/services';

const nothing = () => undefined;
const done = () => Promise.resolve();

/** The device modules that have nothing to do without a phone. */
export function createSilentDevice() {
  return {
    callAudio: { start: nothing, setSpeaker: nothing, setRingback: nothing, stop: nothing },
    haptics: { tap: nothing, warn: nothing },
    tones: { playKey: nothing, playWarning: nothing },
    keepAwake: () => nothing,

    permissions: {
      request: () => Promise.resolve(true),
      findRingObstacle: () => Promise.resolve(null),
      clearRingObstacle: done,
      openSettings: done,
    },

    systemCalls: {
      drawsRingingScreen: false,
      listen: nothing,
      showIncoming: done,
      showOngoing: done,
      dismiss: done,
    },
  } satisfies Partial<DeviceServices>;
}
