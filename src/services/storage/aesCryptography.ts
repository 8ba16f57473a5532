import { toByteArray } from 'base64-js';
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import type { Cryptography } from './types';

const bytesOf = (text: string) => new TextEncoder().encode(text);

export const aesCryptography: Cryptography = {
  generateKey: async () => (await AESEncryptionKey.generate()).encoded('base64'),

  async cipherFor(encodedKey) {
    const key = await AESEncryptionKey.import(encodedKey, 'base64');
    return {
      async seal(text, storageKey) {
        const sealed = await aesEncryptAsync(bytesOf(text), key, {
          additionalData: bytesOf(storageKey),
        });
        return sealed.combined('base64');
      },
      async open(sealed, storageKey) {
        // Android's `fromCombined` throws on base64, whatever its types say.
        const data = AESSealedData.fromCombined(toByteArray(sealed));
        const bytes = await aesDecryptAsync(data, key, { additionalData: bytesOf(storageKey) });
        return new TextDecoder().decode(bytes);
      },
    };
  },
};
