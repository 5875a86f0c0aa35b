import pTimeout from 'p-timeout';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { MediaKind } from '../api/documents';
import { Refusal } from '../api/errors';
import { ignore } from '../ignore';
import { createTurns } from '../inTurn';
import type { Camera, Capture, MediaPlatform } from './media';

export const PROMPT_PATIENCE_MS = 6000;

export interface LocalMediaState {
  microphone: Capture | null;
  camera: Camera | null;
  screen: Capture | null;
  muted: boolean;
  /** What was wanted and could not be opened. Without a microphone, the user only listens. */
  missing: 'microphone' | 'camera' | null;
}

type Device = 'microphone' | 'camera' | 'screen';

/** This person's microphone, camera and shared screen. */
export interface LocalMedia {
  store: StoreApi<LocalMediaState>;
  /** Tries camera and microphone, then the microphone, and settles for listening. */
  start(kind: MediaKind): Promise<void>;
  /** For a call that is no use without one. It waits for the prompt however long that takes. */
  requireMicrophone(): Promise<void>;
  /** Unmuting without a microphone asks for one again. */
  setMuted(muted: boolean): Promise<void>;
  setCamera(on: boolean): Promise<void>;
  switchCamera(): Promise<void>;
  setSharing(on: boolean): Promise<void>;
  /** Clears `missing` until the device is next asked for. */
  acceptMissing(): void;
  /** Final: a device that opens afterwards is released at once. */
  release(): void;
}

export function createLocalMedia(platform: MediaPlatform): LocalMedia {
  const store = createStore<LocalMediaState>(() => ({
    microphone: null,
    camera: null,
    screen: null,
    muted: false,
    missing: null,
  }));

  const inCameraTurn = createTurns();
  const wanted = { microphone: true, camera: false, screen: false };
  let released = false;

  function drop(device: Device): void {
    const capture = store.getState()[device];

    store.setState({ [device]: null });
    capture?.release();
  }

  function keep(device: Device, capture: Capture | undefined): void {
    if (!capture) return;
    if (released || !wanted[device]) return capture.release();

    // Of two captures of one device, Safari silences the earlier.
    if (store.getState()[device]) drop(device);

    if (device === 'microphone') capture.track.enabled = !store.getState().muted;
    store.setState({ [device]: capture });

    capture.onEnded(() => {
      if (store.getState()[device]?.track !== capture.track) return;

      drop(device);

      // A headset that is unplugged leaves the device's own microphone.
      if (device === 'microphone') void openAlone('microphone');
    });
  }

  function noteWhatIsMissing(): void {
    const state = store.getState();
    const missing = (['microphone', 'camera'] as const).find((one) => wanted[one] && !state[one]);

    store.setState({ missing: missing ?? null });
  }

  /** An ignored prompt counts as a refusal, but is still honoured if it is answered later. */
  function tryToOpen(microphone: boolean, camera: boolean): Promise<void> {
    const opening = platform.open({ microphone, camera }).then((devices) => {
      keep('microphone', devices.microphone);
      keep('camera', devices.camera);
      noteWhatIsMissing();
    }, ignore);

    return pTimeout(opening, { milliseconds: PROMPT_PATIENCE_MS, message: false });
  }

  async function openAlone(device: 'microphone' | 'camera'): Promise<void> {
    if (released || store.getState()[device]) return;

    await tryToOpen(device === 'microphone', device === 'camera');
    noteWhatIsMissing();
  }

  return {
    store,

    async start(kind) {
      wanted.camera = kind === 'video';

      if (wanted.camera) await tryToOpen(true, true);
      await openAlone('microphone');
    },

    async requireMicrophone() {
      const devices = await platform.open({ microphone: true, camera: false }).catch(() => {
        throw new Refusal('microphone-needed');
      });

      keep('microphone', devices.microphone);
    },

    async setMuted(muted) {
      const { microphone } = store.getState();

      if (microphone) microphone.track.enabled = !muted;
      store.setState({ muted });

      if (!muted) await openAlone('microphone');
    },

    async setCamera(on) {
      wanted.camera = on;

      if (on) await inCameraTurn(() => openAlone('camera'));
      else drop('camera');
    },

    switchCamera: () =>
      inCameraTurn(async () => {
        const { camera } = store.getState();
        if (!camera) return;

        store.setState({ camera: null });
        keep('camera', await camera.next().catch(ignore));
        noteWhatIsMissing();
      }),

    async setSharing(on) {
      wanted.screen = on;

      // Closing the system's picker is a refusal that needs no explanation.
      if (on) keep('screen', await platform.captureScreen().catch(ignore));
      else drop('screen');
    },

    acceptMissing: () => store.setState({ missing: null }),

    release() {
      released = true;

      drop('microphone');
      drop('camera');
      drop('screen');
    },
  };
}
