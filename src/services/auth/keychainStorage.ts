import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import { phoneStorage } from '../storage/phoneStorage';

const INSTALL_MARKER = 'keychain-belongs-to-this-install';
const USERNAME = 'farline';

/** What Firebase's `getReactNativePersistence` takes. */
export interface KeychainStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

async function isNewInstall(): Promise<boolean> {
  try {
    return (await phoneStorage.getItem(INSTALL_MARKER)) === null;
  } catch {
    // An unreadable marker proves nothing, and must not sign the user out.
    return false;
  }
}

/** iOS keeps keychain items when an app is deleted, which would sign its last user back in. */
async function forgetEarlierInstall() {
  if (!(await isNewInstall())) return;

  const services = await getAllGenericPasswordServices();

  await Promise.all(services.map((service) => resetGenericPassword({ service })));
  await phoneStorage.setItem(INSTALL_MARKER, 'true');
}

export function createKeychainStorage(): KeychainStorage {
  const ready = forgetEarlierInstall();

  return {
    async getItem(key) {
      await ready;
      const item = await getGenericPassword({ service: key });

      return item ? item.password : null;
    },

    async setItem(key, value) {
      await ready;

      // Readable without unlocking, so that a locked phone can answer a call.
      await setGenericPassword(USERNAME, value, {
        service: key,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
    },

    async removeItem(key) {
      await ready;
      await resetGenericPassword({ service: key });
    },
  };
}
