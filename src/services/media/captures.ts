import type { Capture } from '@farline/common/calls/media';
import type { MediaStream, MediaStreamTrack } from 'react-native-webrtc';

import { releaseStreamOf } from './trackStreams';

/** Keeps a new stream's one track, and frees the native stream around it. */
export function takeTrack(stream: MediaStream): MediaStreamTrack {
  const [track] = stream.getTracks();
  stream.release(false);

  if (!track) throw new Error('The device gave no track');

  return track;
}

export function toCapture(track: MediaStreamTrack): Capture {
  return {
    track,
    onEnded: (listener) => track.addEventListener('ended', listener),

    release() {
      releaseStreamOf(track);

      // Stopping only disables a track here. Releasing it is what frees the device.
      track.stop();
      track.release();
    },
  };
}
