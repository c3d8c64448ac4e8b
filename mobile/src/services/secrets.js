import * as SecureStore from 'expo-secure-store';

const KEY = 'v1.session';

export const secrets = {
  // A keystore restored onto another phone cannot be decrypted; that person signs in again.
  read: () => SecureStore.getItemAsync(KEY).then(JSON.parse, () => null),
  write: (credentials) => SecureStore.setItemAsync(KEY, JSON.stringify(credentials)),
  clear: () => SecureStore.deleteItemAsync(KEY),
};
