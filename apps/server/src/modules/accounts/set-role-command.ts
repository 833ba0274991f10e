import { emailSchema, userRoleSchema, type UserRole } from '@guide/core/accounts';
import { systemClock } from '@guide/core/time';
import { Argument, Command, InvalidArgumentError } from 'commander';
import { eq } from 'drizzle-orm';
import { recordAuditEntry } from '../../infrastructure/audit';
import { withMigratedDatabase, type Database } from '../../infrastructure/database';
import { parseDatabaseUrl } from '../../settings';
import { users } from './tables';
import { findOrCreateUser } from './users';

function parseEmail(text: string): string {
  const result = emailSchema.safeParse(text);
  if (!result.success) throw new InvalidArgumentError('Expected an e-mail address.');
  return result.data;
}

function setUserRole(database: Database, email: string, role: UserRole): Promise<void> {
  return database.transaction(async (transaction) => {
    const { id } = await findOrCreateUser(transaction, { email }, systemClock);
    await transaction.update(users).set({ role }).where(eq(users.id, id));
    await recordAuditEntry(
      transaction,
      { action: 'member.set-role', targetId: id, details: { role } },
      systemClock,
    );
  });
}

export const setRoleCommand = new Command('user:set-role')
  .description('set the role of an account, and create the account if it does not exist')
  .argument('<email>', 'the address that the member signs in with', parseEmail)
  .addArgument(new Argument('<role>').choices(userRoleSchema.options))
  .action(async (email: string, role: UserRole) => {
    await withMigratedDatabase(parseDatabaseUrl(process.env), (database) =>
      setUserRole(database, email, role),
    );
    console.log(`${email} now has the role ${role}.`);
  });
