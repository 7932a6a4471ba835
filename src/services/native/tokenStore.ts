import * as Keychain from 'react-native-keychain';
import type {TokenStore} from '../types';

const service = 'app.clasp.tokens';

export const nativeTokenStore: TokenStore = {
  loadTokens: async () => {
    const credentials = await Keychain.getGenericPassword({service});
    return credentials ? JSON.parse(credentials.password) : null;
  },
  saveTokens: async tokens => {
    await Keychain.setGenericPassword('tokens', JSON.stringify(tokens), {
      service,
      // Keeps the tokens out of backups and other devices.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  clearTokens: async () => {
    await Keychain.resetGenericPassword({service});
  },
};
