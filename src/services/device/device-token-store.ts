import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from '@/services/backend/with-token';

const KEY = 'skykept.token';

/** A backup restored to a second phone must not make the two of them one device. */
const THIS_DEVICE_ONLY = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceTokenStore: TokenStore = {
  read: () => SecureStore.getItemAsync(KEY, THIS_DEVICE_ONLY),
  write: (token) => SecureStore.setItemAsync(KEY, token, THIS_DEVICE_ONLY),
};
