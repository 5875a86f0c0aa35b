import type { Cancel } from '@farline/common/cancel';
import CallKeep from 'react-native-callkeep';

export function onAudioActivated(listener: () => void): Cancel {
  const subscription = CallKeep.addEventListener('didActivateAudioSession', listener);

  return () => subscription.remove();
}
