import { open } from 'node:fs/promises';
import { OperatorError } from '@guide/core/errors';
import { systemClock } from '@guide/core/time';
import { Command } from 'commander';
import { sql } from 'drizzle-orm';
import {
  splitIntoBatches,
  withDatabase,
  withMigratedDatabase,
} from '../../infrastructure/database';
import { createLogger } from '../../infrastructure/logger';
import type { CommandContext } from '../../server-module';
import { parseDatabaseUrl, parseSettings } from '../../settings';
import { deleteAccount } from './account-deletion';
import { deletionRecords, users } from './tables';

/** Also matches a line that a log collector has prefixed, or quoted in JSON or CSV. */
const LOGGED_HASH_PATTERN = /(?<=deletedUserIdHash\W{1,8})[0-9a-f]{64}/g;

async function readLoggedHashes(filePath: string): Promise<string[]> {
  const hashes: string[] = [];
  try {
    for await (const line of (await open(filePath)).readLines()) {
      if (line.includes('deletedUserIdHash'))
        hashes.push(...(line.match(LOGGED_HASH_PATTERN) ?? []));
    }
  } catch (error) {
    throw new OperatorError(`Cannot read ${filePath}: ${(error as Error).message}`);
  }
  return hashes;
}

/** Restores the deletion records, and deletes each account that has one. Resolves to their count. */
async function applyDeletions(userIdHashes: string[], context: CommandContext): Promise<number> {
  const { database } = context;
  // An account that is newer than the backup needs its record too, for its devices to erase their copies.
  for (const batch of splitIntoBatches(userIdHashes)) {
    const records = batch.map((userIdHash) => ({ userIdHash }));
    await database.insert(deletionRecords).values(records).onConflictDoNothing();
  }
  const restoredUsers = await database
    .select({ id: users.id })
    .from(users)
    .innerJoin(
      deletionRecords,
      sql`${deletionRecords.userIdHash} = encode(sha256(${users.id}::text::bytea), 'hex')`,
    );
  for (const { id } of restoredUsers) await deleteAccount(id, context);
  return restoredUsers.length;
}

export const listDeletionsCommand = new Command('user:list-deletions')
  .description('print the account deletions of a database, as input for user:apply-deletions')
  .action(async () => {
    const records = await withDatabase(parseDatabaseUrl(process.env), (database) =>
      database.select({ deletedUserIdHash: deletionRecords.userIdHash }).from(deletionRecords),
    );
    for (const record of records) console.log(JSON.stringify(record));
  });

export function createApplyDeletionsCommand(modules: CommandContext['modules']): Command {
  return new Command('user:apply-deletions')
    .description('delete the accounts that a restored backup has brought back')
    .argument('<files...>', 'server logs since the backup, or the output of user:list-deletions')
    .action(async (filePaths: string[]) => {
      const settings = parseSettings(process.env);
      const hashesByFile: string[][] = [];
      for (const filePath of filePaths) {
        const fileHashes = await readLoggedHashes(filePath);
        console.log(`Deletions in ${filePath}: ${fileHashes.length}.`);
        hashesByFile.push(fileHashes);
      }
      const hashes = hashesByFile.flat();
      if (hashes.length === 0) {
        throw new OperatorError(
          'No line has a deletedUserIdHash.\nEither no account was deleted, or the files are not uncompressed UTF-8 logs.',
        );
      }
      const logger = createLogger('error');
      const deletedCount = await withMigratedDatabase(settings.databaseUrl, (database) =>
        applyDeletions(hashes, { settings, database, clock: systemClock, logger, modules }),
      );
      console.log(`Accounts deleted again: ${deletedCount}.`);
    });
}
