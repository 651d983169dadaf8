// The session token in the iOS keychain or the Android keystore.
import { Platform } from 'react-native';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Keychain } from '../storage';

const SERVICE = 'app.noonward.session';
const USERNAME = 'token';

export function createPhoneKeychain(): Keychain {
  return {
    readToken: async () => {
      try {
        const credentials = await getGenericPassword({ service: SERVICE });
        return credentials ? credentials.password : null;
      } catch (error) {
        // Android cannot decrypt an entry whose key was lost; the user signs in again.
        if (Platform.OS === 'android') return null;
        throw error;
      }
    },
    writeToken: async token => {
      const result = await setGenericPassword(USERNAME, token, {
        service: SERVICE,
        // Readable while the phone is locked, and never backed up.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) throw new Error('setGenericPassword returned false.');
    },
    deleteToken: async () => {
      await resetGenericPassword({ service: SERVICE });
    },
  };
}
