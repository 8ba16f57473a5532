import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import type { Cryptography } from './types';

/** The IV's 12 bytes make whole base64 characters, so the text can be cut after them. */
const IV_BASE64_LENGTH = 16;
const TAG_BYTES = 16;

const bytesOf = (text: string) => new TextEncoder().encode(text);

export const aesCryptography: Cryptography = {
  generateKey: async () => (await AESEncryptionKey.generate()).encoded('base64'),

  async cipherFor(encodedKey) {
    const key = await AESEncryptionKey.import(encodedKey, 'base64');
    return {
      async seal(plain, storageKey) {
        const sealed = await aesEncryptAsync(plain, key, {
          additionalData: bytesOf(storageKey),
        });
        return sealed.combined('base64');
      },
      async open(sealed, storageKey) {
        // Android's `fromCombined` throws on base64, while `fromParts` decodes it natively.
        const data = AESSealedData.fromParts(
          sealed.slice(0, IV_BASE64_LENGTH),
          sealed.slice(IV_BASE64_LENGTH),
          TAG_BYTES,
        );
        return aesDecryptAsync(data, key, { additionalData: bytesOf(storageKey) });
      },
    };
  },
};
