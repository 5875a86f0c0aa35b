import { trigger } from 'react-native-haptic-feedback';

import type { Haptics } from './haptics';

export const phoneHaptics: Haptics = {
  tap() {
    trigger('impactLight');
  },

  warn() {
    // A warning is not touch feedback, so the system's setting for that must not silence it.
    trigger('notificationWarning', {
      enableVibrateFallback: true,
      ignoreAndroidSystemSettings: true,
    });
  },
};
