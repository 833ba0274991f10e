import type { User } from '@guide/core/accounts';
import type { SignInCredentials } from '@guide/core/contracts/accounts';
import type { Language } from '@guide/core/text';
import { DAY_MS, formatTimestamp } from '@guide/core/time';
import { eq } from 'drizzle-orm';
import { consumeRateLimit } from '../../infrastructure/rate-limits';
import type { ServerContext } from '../../server-module';
import { consumeSignInCode } from './sign-in-codes';
import { isMailboxSuspended } from './suspended-mailboxes';
import { users } from './tables';
import { convertToUser, findOrCreateUser } from './users';

/** Deleting the account and registering again would otherwise reset every per-member limit at will. */
const REGISTRATION_LIMIT_PER_ADDRESS = { maxCount: 3, windowMs: DAY_MS };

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

  await consumeRateLimit(`registration ${email}`, REGISTRATION_LIMIT_PER_ADDRESS, context);
  const suspension = (await isMailboxSuspended(email, context)) && {
    suspendedAt: formatTimestamp(clock.getTimeMs()),
    suspensionReason: INHERITED_SUSPENSION_REASONS[language],
  };
  return findOrCreateUser(database, { email, language, ...suspension }, clock);
}
