import type { Camera, MediaPlatform } from '@farline/common/calls/media';
import { configurationFor } from '@farline/common/calls/webRtc';
import { mediaDevices, RTCPeerConnection, type MediaStreamTrack } from 'react-native-webrtc';

import type { Permissions } from '../permissions/permissions';
import { takeTrack, toCapture } from './captures';
import { waitForScreen } from './ScreenSharePicker';
import { releaseStreamOf } from './trackStreams';

const PICTURE = { width: 1280, height: 720, frameRate: 30 };

type Facing = 'user' | 'environment';

function toCamera(track: MediaStreamTrack, facing: Facing): Camera {
  return {
    ...toCapture(track),
    mirrored: facing === 'user',

    next() {
      const facingMode = facing === 'user' ? 'environment' : 'user';

      // A device with one camera refuses, and keeps the one that it has.
      return track.applyConstraints({ ...PICTURE, facingMode }).then(
        () => toCamera(track, facingMode),
        () => toCamera(track, facing)
      );
    },
  };
}

const openMicrophone = async () =>
  toCapture(takeTrack(await mediaDevices.getUserMedia({ audio: true })));

const openCamera = async () =>
  toCamera(
    takeTrack(await mediaDevices.getUserMedia({ video: { ...PICTURE, facingMode: 'user' } })),
    'user'
  );

class Connection extends RTCPeerConnection {
  override close(): void {
    this.getReceivers().forEach(({ track }) => releaseStreamOf(track));
    super.close();
  }
}

export function createPhoneMedia(permissions: Permissions): MediaPlatform {
  async function requirePermission(device: 'microphone' | 'camera'): Promise<void> {
    if (!(await permissions.request(device))) throw new Error(`The ${device} is not allowed`);
  }

  return {
    canShareScreen: true,

    async open(wanted) {
      if (wanted.microphone) await requirePermission('microphone');
      if (wanted.camera) await requirePermission('camera');

      const microphone = wanted.microphone ? await openMicrophone() : undefined;

      try {
        return { microphone, camera: wanted.camera ? await openCamera() : undefined };
      } catch (error) {
        microphone?.release();
        throw error;
      }
    },

    async captureScreen() {
      const screen = toCapture(takeTrack(await mediaDevices.getDisplayMedia({})));

      try {
        await waitForScreen(screen.track);
      } catch (error) {
        screen.release();
        throw error;
      }

      return screen;
    },

    connect: (iceServers) => new Connection(configurationFor(iceServers)),
  };
}
