import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from './keepAwake';

// Android refuses while the app has no window, and then there is no screen to keep on.
const ignoreMissingWindow = () => {};

export function createPhoneKeepAwake(): KeepAwake {
  let holds = 0;

  return () => {
    holds += 1;
    const tag = `hold-${holds}`;

    activateKeepAwakeAsync(tag).catch(ignoreMissingWindow);

    return () => {
      deactivateKeepAwake(tag).catch(ignoreMissingWindow);
    };
  };
}
