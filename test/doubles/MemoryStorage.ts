import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const IV_BYTES = 12;
const TAG_BYTES = 16;
const ANDROID_READ_LIMIT_BYTES = 2 * 1024 * 1024;

export function sealBytes(key, plain, additionalData) {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv('aes-256-gcm', key, iv).setAAD(additionalData);
  return Buffer.concat([iv, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
}

export function openBytes(key, sealed, additionalData) {
  const cipher = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, IV_BYTES)).setAAD(
    additionalData,
  );
  const plain = cipher
    .setAuthTag(sealed.subarray(-TAG_BYTES))
    .update(sealed.subarray(IV_BYTES, -TAG_BYTES));
  cipher.final();
  return plain;
}

export const nodeCryptography = {
  generateKey: async () => randomBytes(32).toString('base64'),
  async cipherFor(encodedKey) {
    const key = Buffer.from(encodedKey, 'base64');
    return {
      seal: async (plain, storageKey) =>
        sealBytes(key, plain, Buffer.from(storageKey)).toString('base64'),
      open: async (sealed, storageKey) =>
        openBytes(key, Buffer.from(sealed, 'base64'), Buffer.from(storageKey)),
    };
  },
};

/** A phone's disk and keychain. They outlive each launch of the app, and can be made to fail. */
export class MemoryStorage {
  values = new Map();
  keys = new Map();
  /** Asked before each write: may answer 'fail', 'landThenFail' or 'kill'. */
  faultOnWrite = (_key) => undefined;
  isUnreadable = (_key) => false;
  private launchCount = 0;

  /** Cuts the running app off from the disk, as a kill does. */
  kill() {
    this.launchCount += 1;
  }

  /** The services for one launch of the app. */
  launch() {
    const launch = ++this.launchCount;
    const write = (key, change) => {
      const fault = launch === this.launchCount ? this.faultOnWrite(key) : 'fail';
      if (fault === 'kill') this.kill();
      if (!fault || fault === 'landThenFail') change();
      if (fault) throw new Error('database or disk is full');
    };
    const disk = {
      getItem: async (key) => {
        const value = this.values.get(key) ?? null;
        if (this.isUnreadable(key) || value?.length > ANDROID_READ_LIMIT_BYTES)
          throw new Error('Row too big to fit');
        return value;
      },
      setItem: async (key, value) => write(key, () => this.values.set(key, value)),
      // On iOS this is not atomic, so each key is a write of its own.
      multiRemove: async (keys) => keys.forEach((key) => write(key, () => this.values.delete(key))),
      getAllKeys: async () => [...this.values.keys()],
    };
    const keyStore = {
      get: async (name) => this.keys.get(name) ?? null,
      set: async (name, key) => void this.keys.set(name, key),
      remove: async (name) => void this.keys.delete(name),
    };
    return { disk, keyStore, cryptography: nodeCryptography };
  }
}
