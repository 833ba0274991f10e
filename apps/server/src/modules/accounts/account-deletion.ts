import { createHash } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { anonymizeAuditTargets } from '../../infrastructure/audit';
import type { Database } from '../../infrastructure/database';
import { sortModulesByLock, type CommandContext } from '../../server-module';
import { deletionRecords, users } from './tables';
import { lockUser } from './users';

/** `userId` is random, so its hash needs no key and outlives a change of `TOKEN_SECRET`. */
function hashUserId(userId: string): string {
  return createHash('sha256').update(userId).digest('hex');
}

/** Erases the member's data, and stores the deletion record by which each device erases its copy. */
export async function deleteAccount(userId: string, context: CommandContext): Promise<void> {
  await context.database.transaction(async (transaction) => {
    const user = await lockUser(transaction, userId);
    for (const module of sortModulesByLock(context.modules))
      await module.deleteAccountData?.(transaction, userId, context);
    await anonymizeAuditTargets(transaction, 'member', [user]);
    await transaction.delete(users).where(eq(users.id, userId));
    await transaction
      .insert(deletionRecords)
      .values({ userIdHash: hashUserId(userId) })
      .onConflictDoNothing();
  });
  // A restore loses the row, but not the log. `user:apply-deletions` reads this line.
  context.logger.warn({ deletedUserIdHash: hashUserId(userId) }, 'Account deleted');
}

export async function hasDeletionRecord(database: Database, userId: string): Promise<boolean> {
  return (
    (await database.$count(deletionRecords, eq(deletionRecords.userIdHash, hashUserId(userId)))) > 0
  );
}
