import { runSteps } from '@guide/core/async';
import { decodeBase64, encodeBase64 } from '@guide/core/base64';
import type { Cipher } from '../../src/platform/cipher/cipher';

const ALGORITHM_NAME = 'AES-GCM';
const KEY_BYTE_COUNT = 32;
const NONCE_BYTE_COUNT = 12;

function importKey(key: string) {
  const bytes = Uint8Array.from(runSteps(decodeBase64(key)));
  return crypto.subtle.importKey('raw', bytes, ALGORITHM_NAME, false, ['encrypt', 'decrypt']);
}

/** The phone's algorithm and layout, through the Web Crypto API of browsers and Node. */
export function createWebCipher(): Cipher {
  return {
    generateKey: async () =>
      runSteps(encodeBase64(crypto.getRandomValues(new Uint8Array(KEY_BYTE_COUNT)))),
    async encryptBytes(plaintext, key) {
      const iv = crypto.getRandomValues(new Uint8Array(NONCE_BYTE_COUNT));
      const body = await crypto.subtle.encrypt(
        { name: ALGORITHM_NAME, iv },
        await importKey(key),
        plaintext.slice(),
      );
      return Uint8Array.from([...iv, ...new Uint8Array(body)]);
    },
    async decryptBytes(ciphertext, key) {
      const iv = ciphertext.slice(0, NONCE_BYTE_COUNT);
      const body = ciphertext.slice(NONCE_BYTE_COUNT);
      return new Uint8Array(
        await crypto.subtle.decrypt({ name: ALGORITHM_NAME, iv }, await importKey(key), body),
      );
    },
  };
}
