import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {TokenStorage} from 'services/types';

const service = 'com.railsight.app.token';

export const tokenStorage: TokenStorage = {
  async readToken() {
    const credentials = await getGenericPassword({service});
    return credentials ? credentials.password : null;
  },
  async writeToken(token) {
    const result = await setGenericPassword('bearer', token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`setGenericPassword failed for service ${service}`);
    }
  },
  async clearToken() {
    await resetGenericPassword({service});
  },
};
