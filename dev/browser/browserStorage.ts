import { gcm } from '@noble/ciphers/aes.js';
import { managedNonce, randomBytes } from '@noble/ciphers/utils.js';
import { fromByteArray, toByteArray } from 'base64-js';
import { createStore, del, delMany, get, keys, set } from 'idb-keyval';
import { aesCryptography } from '../../src/services/storage/aesCryptography';
import type { Cryptography, StorageServices } from '../../src/services/storage/types';

const bytesOf = (text: string) => new TextEncoder().encode(text);

/** A page served over the local network is not secure, and a browser gives it no cipher. */
const scriptCryptography: Cryptography = {
  generateKey: async () => fromByteArray(randomBytes(32)),
  async cipherFor(key) {
    const aes = (storageKey: string) => managedNonce(gcm)(toByteArray(key), bytesOf(storageKey));
    return {
      seal: async (plain, storageKey) => fromByteArray(aes(storageKey).encrypt(plain)),
      open: async (sealed, storageKey) => aes(storageKey).decrypt(toByteArray(sealed)),
    };
  },
};

/** IndexedDB stands in for both the disk and the keychain, as localStorage stops at 5 MB. */
export function browserStorage(): StorageServices {
  const disk = createStore('rokor-disk', 'values');
  const keychain = createStore('rokor-keychain', 'values');
  return {
    disk: {
      getItem: async (key) => (await get<string>(key, disk)) ?? null,
      setItem: (key, value) => set(key, value, disk),
      multiRemove: (some) => delMany([...some], disk),
      getAllKeys: () => keys<string>(disk),
    },
    keyStore: {
      get: async (name) => (await get<string>(name, keychain)) ?? null,
      set: (name, key) => set(name, key, keychain),
      remove: (name) => del(name, keychain),
    },
    cryptography: isSecureContext ? aesCryptography : scriptCryptography,
  };
}
