import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { TokenStorage } from '../tokenStorage';

const service = 'app.koleya.tokens';
// iOS keeps keychain items when the app is deleted, but not this key.
const INSTALLATION_KEY = 'hasStoredTokens';

export const tokenStorage: TokenStorage = {
  async readTokens() {
    if (!(await AsyncStorage.getItem(INSTALLATION_KEY))) {
      await resetGenericPassword({ service });
      return null;
    }
    // Android rejects every read after its Keystore key is lost. Only a new sign-in repairs that.
    const credentials = await getGenericPassword({ service }).catch(() => null);
    return credentials ? JSON.parse(credentials.password) : null;
  },
  async writeTokens(tokens) {
    await AsyncStorage.setItem(INSTALLATION_KEY, 'true');
    await setGenericPassword('tokens', JSON.stringify(tokens), {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async clearTokens() {
    await resetGenericPassword({ service });
  },
};
