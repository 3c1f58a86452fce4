import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { TokenStorage } from '../tokenStorage';

const service = 'app.koleya.tokens';

export const tokenStorage: TokenStorage = {
  async readTokens() {
    const credentials = await getGenericPassword({ service });
    return credentials ? JSON.parse(credentials.password) : null;
  },
  async writeTokens(tokens) {
    await setGenericPassword('tokens', JSON.stringify(tokens), {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async clearTokens() {
    await resetGenericPassword({ service });
  },
};
