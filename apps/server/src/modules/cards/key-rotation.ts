import { OperatorError } from '@guide/core/errors';
import { Command } from 'commander';
import { and, eq, getTableColumns, isNotNull, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import {
  isAnyOf,
  withMigratedDatabase,
  type Database,
  type Transaction,
} from '../../infrastructure/database';
import type { EncryptionKeys, RotationCounts } from '../../infrastructure/encryption';
import { countInstancesWithOtherKey } from '../../infrastructure/instance-name';
import { parseKeySettings } from '../../settings';
import { userView } from '../accounts';
import { ENCRYPTED_COLUMNS, encryptRecord, findPlaintext, type RecordIdentity } from './encryption';

/** Bounds the memory for photos. */
const BATCH_SIZE = 25;
/** Identifies a row of any table, for as long as the member's lock prevents its update. */
const ROW_ID = sql<string>`ctid`;

/** Encrypts another module's secrets with the current key. */
type KeyRotation = (database: Database, keys: EncryptionKeys) => Promise<RotationCounts>;

function updateRecord(transaction: Transaction, column: PgColumn, rowId: string, record: Buffer) {
  const values = Object.entries(getTableColumns(column.table))
    .filter(([, tableColumn]) => tableColumn === column)
    .map(([propertyName]) => [propertyName, record] as const);
  return transaction.update(column.table).set(Object.fromEntries(values)).where(eq(ROW_ID, rowId));
}

async function* readMemberRecords(
  transaction: Transaction,
  { kind, userId }: Omit<RecordIdentity, 'cardId'>,
) {
  const { record, cardId, userId: userIdColumn } = ENCRYPTED_COLUMNS[kind];
  // The lock of `lockUser`, which every writer of cards takes. A deleted member has no rows left.
  await transaction.select().from(userView).where(eq(userView.id, userId)).for('no key update');
  const rows = await transaction
    .select({ rowId: ROW_ID })
    .from(record.table)
    .where(and(eq(userIdColumn, userId), isNotNull(record)));
  for (let index = 0; index < rows.length; index += BATCH_SIZE) {
    const rowIds = rows.slice(index, index + BATCH_SIZE).map(({ rowId }) => rowId);
    yield* await transaction
      .select({ rowId: ROW_ID, cardId: sql<string>`${cardId}`, record: sql<Buffer>`${record}` })
      .from(record.table)
      .where(isAnyOf(ROW_ID, rowIds));
  }
}

/** Encrypts every record with `cardEncryptionKey`, one member at a time. It can be interrupted and repeated. */
export async function rotateCardKey(
  database: Database,
  keys: EncryptionKeys,
  otherRotations: readonly KeyRotation[],
): Promise<RotationCounts> {
  const otherInstanceCount = await countInstancesWithOtherKey(database, keys);
  if (otherInstanceCount > 0) {
    throw new OperatorError(
      `Running instances with another CARD_ENCRYPTION_KEY: ${otherInstanceCount}.\nRestart them with this key, and with the old one in CARD_DECRYPTION_KEYS.`,
    );
  }

  const counts = { rotatedCount: 0, unreadableCount: 0 };
  for (const kind of Object.keys(ENCRYPTED_COLUMNS) as RecordIdentity['kind'][]) {
    const columns = ENCRYPTED_COLUMNS[kind];
    const members = await database
      .selectDistinct({ userId: sql<string>`${columns.userId}` })
      .from(columns.record.table);
    for (const { userId } of members) {
      await database.transaction(async (transaction) => {
        for await (const { rowId, cardId, record } of readMemberRecords(transaction, {
          kind,
          userId,
        })) {
          const identity = { kind, userId, cardId };
          if (findPlaintext([keys.cardEncryptionKey], identity, record)) continue;
          const plaintext = findPlaintext(keys.cardDecryptionKeys, identity, record);
          counts[plaintext ? 'rotatedCount' : 'unreadableCount'] += 1;
          if (!plaintext) continue;
          await updateRecord(
            transaction,
            columns.record,
            rowId,
            encryptRecord(keys, identity, plaintext),
          );
        }
      });
    }
  }
  for (const rotateKey of otherRotations) {
    const { rotatedCount, unreadableCount } = await rotateKey(database, keys);
    counts.rotatedCount += rotatedCount;
    counts.unreadableCount += unreadableCount;
  }
  return counts;
}

export const createRotateKeyCommand = (otherRotations: readonly KeyRotation[]) =>
  new Command('cards:rotate-key')
    .description(
      'encrypt every stored card, photo and source address with CARD_ENCRYPTION_KEY, while the server runs',
    )
    .action(async () => {
      const settings = parseKeySettings(process.env);
      const { rotatedCount, unreadableCount } = await withMigratedDatabase(
        settings.databaseUrl,
        (database) => rotateCardKey(database, settings, otherRotations),
      );
      console.log(`Records encrypted again: ${rotatedCount}.`);
      if (unreadableCount > 0) {
        throw new OperatorError(
          `Records that no key decrypts: ${unreadableCount}.\nAdd their key to CARD_DECRYPTION_KEYS and run the command again.`,
        );
      }
      console.log(
        'Every record uses CARD_ENCRYPTION_KEY. Only older backups still need the other keys.',
      );
    });
