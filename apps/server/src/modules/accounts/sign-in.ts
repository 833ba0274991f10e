import type { User } from '@guide/core/accounts';
import type { SignInCredentials } from '@guide/core/contracts/accounts';
import type { Language } from '@guide/core/text';
import { DAY_MS, formatTimestamp } from '@guide/core/time';
import { eq } from 'drizzle-orm';
import { consumeRateLimit } from '../../infrastructure/rate-limits';
import type { ServerContext } from '../../server-module';
import { getMailboxKey } from './mailbox';
import { consumeSignInCode } from './sign-in-codes';
import { isMailboxSuspended } from './suspended-mailboxes';
import { users } from './tables';
import { convertToUser, findOrCreateUser, lockMailboxes } from './users';

/** Bounds the aliases of a mailbox, and how often a deletion can unlink it from its reports. */
const REGISTRATION_LIMIT_PER_MAILBOX = { maxCount: 3, windowMs: DAY_MS };

const INHERITED_SUSPENSION_REASONS: Record<Language, string> = {
  hu: 'Egy korábbi, ehhez az e-mail-címhez tartozó fiókot felfüggesztettünk.',
  en: 'An earlier account of this e-mail address was suspended.',
};

/** Exchanges a code for its member. The first sign-in of an address creates the account. */
export async function signInUser(
  { email, code, language = 'hu' }: SignInCredentials,
  clientKey: string,
  context: ServerContext,
): Promise<User> {
  const { database, clock } = context;
  await consumeSignInCode({ email, clientKey }, code, context);
  const [row] = await database.select().from(users).where(eq(users.email, email));
  if (row) return convertToUser(row);

  const mailboxKey = getMailboxKey(email);
  await consumeRateLimit(`registration ${mailboxKey}`, REGISTRATION_LIMIT_PER_MAILBOX, context);
  return database.transaction(async (transaction) => {
    // The lock orders the registration and a concurrent suspension of an alias.
    const aliases = await lockMailboxes(transaction, { userIds: [], mailboxKeys: [mailboxKey] });
    const isSuspended =
      aliases.some(({ suspendedAt }) => suspendedAt !== null) ||
      (await isMailboxSuspended(transaction, email, context));
    const suspension = isSuspended && {
      suspendedAt: formatTimestamp(clock.getTimeMs()),
      suspensionReason: INHERITED_SUSPENSION_REASONS[language],
    };
    return findOrCreateUser(transaction, { email, language, ...suspension }, clock);
  });
}
