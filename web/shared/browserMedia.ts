import type { Camera, Capture, MediaPlatform } from '@farline/common/calls/media';
import { configurationFor } from '@farline/common/calls/webRtc';

const PICTURE = { width: { ideal: 1280 }, height: { ideal: 720 }, frameRate: { ideal: 30 } };

function toCapture(track: MediaStreamTrack): Capture {
  return {
    track,
    onEnded: (listener) => track.addEventListener('ended', listener),
    release: () => track.stop(),
  };
}

function videoTrackOf(stream: MediaStream): MediaStreamTrack {
  const [track] = stream.getVideoTracks();
  if (!track) throw new Error('The browser gave no picture');

  return track;
}

/** A phone has several cameras on its back, so it switches by side. A computer takes the next. */
async function cameraAfter({ facingMode, deviceId }: MediaTrackSettings) {
  if (facingMode) return { facingMode: facingMode === 'user' ? 'environment' : 'user' };

  const devices = await navigator.mediaDevices.enumerateDevices();
  const ids = devices.filter(({ kind }) => kind === 'videoinput').map((one) => one.deviceId);

  return { deviceId: { exact: ids[(ids.indexOf(deviceId ?? '') + 1) % ids.length] } };
}

function toCamera(track: MediaStreamTrack): Camera {
  return {
    ...toCapture(track),
    mirrored: track.getSettings().facingMode !== 'environment',

    async next() {
      const video = { ...PICTURE, ...(await cameraAfter(track.getSettings())) };

      // Many phones cannot have two cameras open at once.
      track.stop();

      return toCamera(videoTrackOf(await navigator.mediaDevices.getUserMedia({ video })));
    },
  };
}

export const browserMedia: MediaPlatform = {
  get canShareScreen() {
    return 'getDisplayMedia' in navigator.mediaDevices;
  },

  async open({ microphone, camera }) {
    const stream = await navigator.mediaDevices.getUserMedia({
      audio: microphone,
      video: camera && { ...PICTURE, facingMode: 'user' },
    });

    return {
      microphone: stream.getAudioTracks().map(toCapture)[0],
      camera: stream.getVideoTracks().map(toCamera)[0],
    };
  },

  captureScreen: async () =>
    toCapture(videoTrackOf(await navigator.mediaDevices.getDisplayMedia({ video: true }))),

  connect: (iceServers) => new RTCPeerConnection(configurationFor(iceServers)),
};

export function canMakeCalls(): boolean {
  return 'RTCPeerConnection' in window && 'mediaDevices' in navigator && 'timeout' in AbortSignal;
}
