import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Keystore } from '../services';

const SERVICE = 'app.linkloupe.virustotal';
const ACCOUNT_NAME = 'apiKey';

export const keystore: Keystore = {
  async getApiKey() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials === false ? null : credentials.password;
  },

  async saveApiKey(apiKey) {
    const result = await setGenericPassword(ACCOUNT_NAME, apiKey, {
      service: SERVICE,
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      // The Android manifest removes the biometric permissions that other storage types need.
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (result === false) {
      throw new Error(`setGenericPassword returned false for service=${SERVICE}.`);
    }
  },

  async removeApiKey() {
    const isRemoved = await resetGenericPassword({ service: SERVICE });
    if (!isRemoved) {
      throw new Error(`resetGenericPassword returned false for service=${SERVICE}.`);
    }
  },
};
