/** AES-256-GCM. A key is Base64, and a ciphertext includes its nonce and its tag. */
export interface Cipher {
  generateKey(): Promise<string>;
  encryptBytes(plaintext: Uint8Array, key: string): Promise<Uint8Array>;
  /** Rejects if `key` is wrong or `ciphertext` is damaged. */
  decryptBytes(ciphertext: Uint8Array, key: string): Promise<Uint8Array>;
}
