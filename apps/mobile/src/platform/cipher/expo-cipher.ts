import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import type { Cipher } from './cipher';

const importKey = (key: string) => AESEncryptionKey.import(key, 'base64');

export function createExpoCipher(): Cipher {
  return {
    generateKey: async () => (await AESEncryptionKey.generate()).encoded('base64'),
    encryptBytes: async (plaintext, key) =>
      (await aesEncryptAsync(plaintext, await importKey(key))).combined(),
    // Android's `fromCombined` accepts only bytes, although its type allows Base64 (expo#47274).
    decryptBytes: async (ciphertext, key) =>
      aesDecryptAsync(AESSealedData.fromCombined(ciphertext), await importKey(key)),
  };
}
