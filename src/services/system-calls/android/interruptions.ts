import { DeviceEventEmitter } from 'react-native';

import type { SystemCallHandler } from '../systemCalls';

/**
 * A cellular call borrows the audio focus, which react-native-incall-manager reports. An app that
 * takes it for good, such as a music player, never gives it back, so that must not hold our call.
 */
export function reportInterruptions(currentCallId: () => string | null, handler: SystemCallHandler) {
  let heldCallId: string | null = null;

  DeviceEventEmitter.addListener('onAudioFocusChange', (focus: { eventText: string }) => {
    const callId = currentCallId();
    const held = focus.eventText === 'AUDIOFOCUS_LOSS_TRANSIENT';
    const wasHeld = callId === heldCallId;
    if (callId === null || held === wasHeld) return;

    heldCallId = held ? callId : null;
    void handler({ type: 'hold', callId, held });
  });
}
