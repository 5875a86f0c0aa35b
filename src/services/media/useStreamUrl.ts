import type { VideoSource } from '@farline/common/calls/media';
import { useEffect, useMemo } from 'react';
import { MediaStream, MediaStreamTrack } from 'react-native-webrtc';

/** RTCView draws only streams, so each view wraps its track in one. */
export function useStreamUrl(source: VideoSource): string {
  const stream = useMemo(
    () => new MediaStream(source instanceof MediaStreamTrack ? [source] : []),
    [source]
  );

  useEffect(() => () => stream.release(false), [stream]);

  return stream.toURL();
}
