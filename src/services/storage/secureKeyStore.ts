import * as SecureStore from 'expo-secure-store';
import type { KeyStore } from './types';

// A key restored to another phone would be of no use there, as the book is left out of backups.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureKeyStore: KeyStore = {
  get: (name) => SecureStore.getItemAsync(name, OPTIONS),
  set: (name, key) => SecureStore.setItemAsync(name, key, OPTIONS),
  remove: (name) => SecureStore.deleteItemAsync(name, OPTIONS),
};
