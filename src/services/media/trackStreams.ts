import type { VideoSource } from '@farline/common/calls/media';
import { MediaStream, MediaStreamTrack } from 'react-native-webrtc';

// RTCView draws only streams, so each track that is shown gets one.
const streams = new WeakMap<VideoSource, MediaStream>();

export function streamUrlOf(track: VideoSource): string {
  const stream =
    streams.get(track) ?? new MediaStream(track instanceof MediaStreamTrack ? [track] : []);
  streams.set(track, stream);

  return stream.toURL();
}

/** Call it before the track is freed: Android crashes on freeing a stream that holds a dead one. */
export function releaseStreamOf(track: VideoSource | null): void {
  if (track) streams.get(track)?.release(false);
}
