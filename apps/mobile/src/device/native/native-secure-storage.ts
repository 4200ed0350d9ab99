import * as SecureStore from 'expo-secure-store';
import type { KeyValueStorage } from '../device';

export function createNativeSecureStorage(): KeyValueStorage {
  // With the default, a background task cannot read the session while the phone is locked.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };
  return {
    getItem: (key) => SecureStore.getItemAsync(key, options),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
    removeItem: (key) => SecureStore.deleteItemAsync(key, options),
  };
}
