import type { Database } from '../../infrastructure/database';
import {
  decryptBytes,
  encryptBytes,
  type EncryptionKeys,
  type RotationCounts,
} from '../../infrastructure/encryption';
import { SourceError } from './source-error';
import { matchSource, type SourceKey } from './source-store';
import { sources, type SourceRow } from './tables';

function formatIdentity({ recordType, name }: SourceKey): string {
  return `source/${recordType}/${name}`;
}

function findUrl(keys: readonly Buffer[], source: SourceRow): string | undefined {
  if (!source.encryptedUrl) return undefined;
  return decryptBytes(keys, formatIdentity(source), source.encryptedUrl)?.toString();
}

/** A URL may be a secret, which must reach no backup, statement log or database error. */
export function encryptUrl(keys: EncryptionKeys, source: SourceKey, url: string): Buffer {
  return encryptBytes(keys.cardEncryptionKey, formatIdentity(source), Buffer.from(url));
}

export function decryptUrl(keys: EncryptionKeys, source: SourceRow): string {
  const url = findUrl([keys.cardEncryptionKey, ...keys.cardDecryptionKeys], source);
  if (url) return url;
  throw new SourceError(
    'internal',
    "The address was encrypted with another key. Repeat source:add with the server's CARD_ENCRYPTION_KEY.",
  );
}

export function rotateUrlKey(database: Database, keys: EncryptionKeys): Promise<RotationCounts> {
  return database.transaction(async (transaction) => {
    const counts = { rotatedCount: 0, unreadableCount: 0 };
    for (const source of await transaction.select().from(sources).for('update')) {
      if (!source.encryptedUrl || findUrl([keys.cardEncryptionKey], source)) continue;
      const url = findUrl(keys.cardDecryptionKeys, source);
      counts[url ? 'rotatedCount' : 'unreadableCount'] += 1;
      if (!url) continue;
      await transaction
        .update(sources)
        .set({ encryptedUrl: encryptUrl(keys, source, url) })
        .where(matchSource(source));
    }
    return counts;
  });
}
