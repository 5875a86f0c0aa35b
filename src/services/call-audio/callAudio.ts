import type { MediaKind } from '@farline/common/api/documents';

/** Audio routing, the proximity sensor and call-progress sounds. */
export interface CallAudio {
  start(kind: MediaKind): void;
  /** Off means the earpiece, or a headset if there is one. */
  setSpeaker(on: boolean): void;
  setRingback(on: boolean): void;
  stop(options: { busyTone: boolean }): void;
}
