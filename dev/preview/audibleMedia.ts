import type { MediaPlatform } from '@farline/common/calls/media';
import { configurationFor } from '@farline/common/calls/webRtc';

import { browserMedia } from '../../web/shared/browserMedia';

/** A phone plays a call's sound by itself, where a browser needs an element for it. */
export const audibleMedia: MediaPlatform = {
  ...browserMedia,

  connect(iceServers) {
    const connection = new RTCPeerConnection(configurationFor(iceServers));
    const audio = Object.assign(new Audio(), { autoplay: true });

    connection.addEventListener('track', ({ track }) => {
      if (track.kind === 'audio') audio.srcObject = new MediaStream([track]);
    });

    return connection;
  },
};
