import { StyleSheet } from 'react-native';
import { RTCView } from 'react-native-webrtc';

import { streamUrlOf } from '../media/trackStreams';
import type { VideoProps } from './views';

export function PhoneVideo({ source, fit, mirrored, onTop }: VideoProps) {
  return (
    <RTCView
      streamURL={streamUrlOf(source)}
      objectFit={fit}
      mirror={mirrored}
      zOrder={onTop ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}
