import * as SecureStore from 'expo-secure-store';
import type { KeyValueStore } from '@/storage/KeyValueStore';

export type SecureStorage = Pick<KeyValueStore, 'getItem' | 'setItem' | 'removeItem'>;

/** Keeps values out of iOS backups, since two phones cannot share a rotating refresh token. */
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceSecureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};
