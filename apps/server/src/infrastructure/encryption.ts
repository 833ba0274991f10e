import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import type { Settings } from '../settings';

const ALGORITHM = 'aes-256-gcm';
const FORMAT_VERSION = 1;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
const TAG_OFFSET = 1 + NONCE_BYTES;
const CIPHERTEXT_OFFSET = TAG_OFFSET + TAG_BYTES;

export type EncryptionKeys = Pick<Settings, 'cardEncryptionKey' | 'cardDecryptionKeys'>;

export interface RotationCounts {
  rotatedCount: number;
  unreadableCount: number;
}

/**
 * Returns the format version, the nonce, the authentication tag and the ciphertext. `associatedData`
 * identifies the row, so that a value copied to another does not decrypt.
 */
export function encryptBytes(key: Buffer, associatedData: string, plaintext: Buffer): Buffer {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(ALGORITHM, key, nonce).setAAD(Buffer.from(associatedData));
  const ciphertext = Buffer.concat([cipher.update(plaintext), cipher.final()]);
  return Buffer.concat([Buffer.of(FORMAT_VERSION), nonce, cipher.getAuthTag(), ciphertext]);
}

/** Returns `undefined` unless one of `keys` authenticates `record`. */
export function decryptBytes(
  keys: readonly Buffer[],
  associatedData: string,
  record: Buffer,
): Buffer | undefined {
  const nonce = record.subarray(1, TAG_OFFSET);
  for (const key of keys) {
    try {
      const decipher = createDecipheriv(ALGORITHM, key, nonce, { authTagLength: TAG_BYTES })
        .setAAD(Buffer.from(associatedData))
        .setAuthTag(record.subarray(TAG_OFFSET, CIPHERTEXT_OFFSET));
      return Buffer.concat([decipher.update(record.subarray(CIPHERTEXT_OFFSET)), decipher.final()]);
    } catch {
      continue;
    }
  }
  return undefined;
}
