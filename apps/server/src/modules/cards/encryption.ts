import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const FORMAT_VERSION = 1;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
const TAG_OFFSET = 1 + NONCE_BYTES;
const CIPHERTEXT_OFFSET = TAG_OFFSET + TAG_BYTES;

/** Authenticated with the ciphertext, so that a value copied to another row does not decrypt. */
interface RecordIdentity {
  kind: 'card' | 'photo';
  userId: string;
  cardId: string;
}

function encodeIdentity({ kind, userId, cardId }: RecordIdentity): Buffer {
  return Buffer.from(`${kind}/${userId}/${cardId}`);
}

/** Returns the format version, the nonce, the authentication tag and the ciphertext. */
export function encryptRecord(key: Buffer, identity: RecordIdentity, plaintext: Buffer): Buffer {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(ALGORITHM, key, nonce).setAAD(encodeIdentity(identity));
  const ciphertext = Buffer.concat([cipher.update(plaintext), cipher.final()]);
  return Buffer.concat([Buffer.of(FORMAT_VERSION), nonce, cipher.getAuthTag(), ciphertext]);
}

export function decryptRecord(key: Buffer, identity: RecordIdentity, record: Buffer): Buffer {
  try {
    const nonce = record.subarray(1, TAG_OFFSET);
    const decipher = createDecipheriv(ALGORITHM, key, nonce, { authTagLength: TAG_BYTES })
      .setAAD(encodeIdentity(identity))
      .setAuthTag(record.subarray(TAG_OFFSET, CIPHERTEXT_OFFSET));
    return Buffer.concat([decipher.update(record.subarray(CIPHERTEXT_OFFSET)), decipher.final()]);
  } catch (cause) {
    throw new Error(
      `Cannot decrypt the ${identity.kind} record of card ${identity.cardId}: CARD_ENCRYPTION_KEY has changed or the row is corrupt`,
      { cause },
    );
  }
}
