import { decryptBytes, encryptBytes, type EncryptionKeys } from '../../infrastructure/encryption';
import { cardPhotos, cards } from './tables';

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

export interface RecordIdentity {
  kind: keyof typeof ENCRYPTED_COLUMNS;
  userId: string;
  cardId: string;
}

function formatIdentity({ kind, userId, cardId }: RecordIdentity): string {
  return `${kind}/${userId}/${cardId}`;
}

export function encryptRecord(
  { cardEncryptionKey }: EncryptionKeys,
  identity: RecordIdentity,
  plaintext: Buffer,
): Buffer {
  return encryptBytes(cardEncryptionKey, formatIdentity(identity), plaintext);
}

export function findPlaintext(
  keys: readonly Buffer[],
  identity: RecordIdentity,
  record: Buffer,
): Buffer | undefined {
  return decryptBytes(keys, formatIdentity(identity), record);
}

export function decryptRecord(
  { cardEncryptionKey, cardDecryptionKeys }: EncryptionKeys,
  identity: RecordIdentity,
  record: Buffer,
): Buffer {
  const plaintext = findPlaintext([cardEncryptionKey, ...cardDecryptionKeys], identity, record);
  if (plaintext) return plaintext;
  throw new Error(
    `Cannot decrypt the ${identity.kind} record of card ${identity.cardId}: its key is neither CARD_ENCRYPTION_KEY nor in CARD_DECRYPTION_KEYS, or the row is corrupt`,
  );
}
