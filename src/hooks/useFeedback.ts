import { DEFAULT_TOGGLES } from '@farline/common/api/documents';

import { useApp } from './useApp';

/** The one path to haptics and dial tones, so that their settings hold everywhere. */
export function useFeedback() {
  const { services, session } = useApp();
  const settings = () =>
    session.store.getState().account?.preferences.store.getState() ?? DEFAULT_TOGGLES;

  return {
    tap(): void {
      if (settings().haptics) services.haptics.tap();
    },

    dialTone(key: string): void {
      if (settings().dialTones) services.tones.playKey(key);
    },
  };
}
