import { randomBytes } from 'node:crypto';
import { openBytes, sealBytes } from './MemoryStorage';

/** Expo takes a string as base64. */
const bytesOf = (input) => Buffer.from(input, 'base64');
const sealedData = (bytes) => ({ bytes, combined: async (encoding) => bytes.toString(encoding) });
const aesKey = (bytes) => ({ bytes, encoded: async (encoding) => bytes.toString(encoding) });

export const expoCrypto = {
  AESEncryptionKey: {
    generate: async () => aesKey(randomBytes(32)),
    import: async (text, encoding) => aesKey(Buffer.from(text, encoding)),
  },
  AESSealedData: {
    fromCombined(input) {
      if (typeof input === 'string') throw new TypeError('On Android this takes only bytes');
      return sealedData(bytesOf(input));
    },
    fromParts: (iv, ciphertextWithTag) =>
      sealedData(Buffer.concat([bytesOf(iv), bytesOf(ciphertextWithTag)])),
  },
  aesEncryptAsync: async (plain, key, { additionalData }) =>
    sealedData(sealBytes(key.bytes, bytesOf(plain), bytesOf(additionalData))),
  aesDecryptAsync: async (sealed, key, { additionalData }) =>
    new Uint8Array(openBytes(key.bytes, sealed.bytes, bytesOf(additionalData))),
};

function keychainName(name) {
  if (!/^[\w.-]+$/.test(name)) throw new Error('Invalid key provided to SecureStore');
  return name;
}

const keychain = new Map();

export const secureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock, this device only',
  getItemAsync: jest.fn(async (name) => keychain.get(keychainName(name)) ?? null),
  setItemAsync: jest.fn(async (name, value) => void keychain.set(keychainName(name), value)),
  deleteItemAsync: async (name) => void keychain.delete(keychainName(name)),
};

export const files = new Map();

class Place {
  constructor(parent, name) {
    this.uri = `${parent.uri}/${name}`;
  }
}

export const fileSystem = {
  Paths: { cache: { uri: 'file:///cache' } },
  File: class extends Place {
    create({ intermediates, overwrite } = {}) {
      if (files.has(this.uri) ? !overwrite : files.size === 0 && !intermediates)
        throw new Error('Cannot create the file');
      files.set(this.uri, Buffer.alloc(0));
    }
    write(content, { encoding }) {
      files.set(this.uri, Buffer.from(content, encoding));
    }
  },
  Directory: class extends Place {
    get exists() {
      return files.size > 0;
    }
    delete() {
      if (!this.exists) throw new Error('The folder does not exist');
      files.clear();
    }
  },
};
