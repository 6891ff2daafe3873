import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Keychain from 'react-native-keychain';

import type { TokenStorage } from '../adapters';

const SERVICE = 'com.tenderway.provider.tokens';

// iOS keeps keychain items when the app is deleted, but not AsyncStorage. An
// item without this marker belongs to an earlier installation.
const INSTALLATION_MARKER_KEY = 'keychain.isOwnedByInstallation';

async function clearTokens(): Promise<void> {
  await Keychain.resetGenericPassword({ service: SERVICE });
}

export const tokenStorage: TokenStorage = {
  async loadTokens() {
    if ((await AsyncStorage.getItem(INSTALLATION_MARKER_KEY)) === null) {
      await clearTokens();
      return null;
    }
    const item = await Keychain.getGenericPassword({ service: SERVICE });
    return item ? JSON.parse(item.password) : null;
  },
  async saveTokens(tokens) {
    // One item, so that a refresh replaces both tokens or neither. It stays
    // readable while the phone is locked during a trip.
    await Keychain.setGenericPassword('tokens', JSON.stringify(tokens), {
      service: SERVICE,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
  },
  clearTokens,
};
