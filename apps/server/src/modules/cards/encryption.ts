import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import type { Settings } from '../../settings';
import { cardPhotos, cards } from './tables';

const ALGORITHM = 'aes-256-gcm';
const FORMAT_VERSION = 1;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
const TAG_OFFSET = 1 + NONCE_BYTES;
const CIPHERTEXT_OFFSET = TAG_OFFSET + TAG_BYTES;

/**
 * Where each kind of record is stored. Only a listed kind can be encrypted, and `cards:rotate-key`
 * rewrites every listed column. A kind's name is part of its records, so it never changes.
 */
export const ENCRYPTED_COLUMNS = {
  card: { record: cards.encryptedContent, userId: cards.userId, cardId: cards.id },
  photo: {
    record: cardPhotos.encryptedImage,
    userId: cardPhotos.userId,
    cardId: cardPhotos.cardId,
  },
};

export type CardKeys = Pick<Settings, 'cardEncryptionKey' | 'cardDecryptionKeys'>;

/** Authenticated with the ciphertext, so that a value copied to another row does not decrypt. */
export interface RecordIdentity {
  kind: keyof typeof ENCRYPTED_COLUMNS;
  userId: string;
  cardId: string;
}

function encodeIdentity({ kind, userId, cardId }: RecordIdentity): Buffer {
  return Buffer.from(`${kind}/${userId}/${cardId}`);
}

/** Returns the format version, the nonce, the authentication tag and the ciphertext. */
export function encryptRecord(
  { cardEncryptionKey }: CardKeys,
  identity: RecordIdentity,
  plaintext: Buffer,
): Buffer {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(ALGORITHM, cardEncryptionKey, nonce).setAAD(
    encodeIdentity(identity),
  );
  const ciphertext = Buffer.concat([cipher.update(plaintext), cipher.final()]);
  return Buffer.concat([Buffer.of(FORMAT_VERSION), nonce, cipher.getAuthTag(), ciphertext]);
}

/** Returns `undefined` unless one of `keys` authenticates `record`. */
export function findPlaintext(
  keys: readonly Buffer[],
  identity: RecordIdentity,
  record: Buffer,
): Buffer | undefined {
  const nonce = record.subarray(1, TAG_OFFSET);
  for (const key of keys) {
    try {
      const decipher = createDecipheriv(ALGORITHM, key, nonce, { authTagLength: TAG_BYTES })
        .setAAD(encodeIdentity(identity))
        .setAuthTag(record.subarray(TAG_OFFSET, CIPHERTEXT_OFFSET));
      return Buffer.concat([decipher.update(record.subarray(CIPHERTEXT_OFFSET)), decipher.final()]);
    } catch {
      continue;
    }
  }
  return undefined;
}

export function decryptRecord(
  { cardEncryptionKey, cardDecryptionKeys }: CardKeys,
  identity: RecordIdentity,
  record: Buffer,
): Buffer {
  const plaintext = findPlaintext([cardEncryptionKey, ...cardDecryptionKeys], identity, record);
  if (plaintext) return plaintext;
  throw new Error(
    `Cannot decrypt the ${identity.kind} record of card ${identity.cardId}: its key is neither CARD_ENCRYPTION_KEY nor in CARD_DECRYPTION_KEYS, or the row is corrupt`,
  );
}
