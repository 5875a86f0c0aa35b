import { DEFAULT_TOGGLES, type Settings } from '@farline/common/api/documents';
import { MAX_NAME_LENGTH } from '@farline/common/api/limits';
import { cleanName } from '@farline/common/names';
import { createStore } from 'zustand/vanilla';

import type { SignedInUser } from '@/services/auth/auth';

import type { Sync } from '../sync/sync';

const SETTINGS_ID = 'main';

/** The user's settings, with the defaults standing in until the server's have arrived. */
export function createPreferences(sync: Sync, user: SignedInUser, defaultName: string) {
  const shortened = Array.from(cleanName(user.profileName ?? '')).slice(0, MAX_NAME_LENGTH);
  const displayName = shortened.join('').trim() || defaultName;

  const current = (): Settings => ({
    userId: user.id,
    displayName,
    ...DEFAULT_TOGGLES,
    ...sync.settings.getState().items.get(SETTINGS_ID),
  });

  const store = createStore(current);
  sync.settings.subscribe(() => store.setState(current()));

  return {
    store,
    change: (change: Partial<Settings>) =>
      sync.edit({ collection: 'settings', id: SETTINGS_ID, change }),
  };
}
