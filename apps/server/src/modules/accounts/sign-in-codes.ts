import { randomInt } from 'node:crypto';
import type { Language } from '@guide/core/text';
import { DAY_MS, formatTimestamp, MINUTE_MS } from '@guide/core/time';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { ProblemError } from '../../http';
import { areHashesEqual, createKeyedHash } from '../../keyed-hash';
import { consumeRateLimit } from '../../rate-limits';
import type { ServerContext } from '../../server-module';
import { composeSignInMail } from './sign-in-mail';
import { signInCodes } from './tables';

const CODE_DIGIT_COUNT = 6;
const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;
/** The daily limit bounds guessing to 100 of the million codes per address. */
const CODE_LIMITS_PER_ADDRESS = [
  { maxCount: 5, windowMs: 15 * MINUTE_MS },
  { maxCount: 20, windowMs: DAY_MS },
];

function hashCredentials(email: string, code: string, { settings }: ServerContext) {
  return {
    emailHash: createKeyedHash(settings.tokenSecret, 'sign-in-email', email),
    codeHash: createKeyedHash(settings.tokenSecret, 'sign-in-code', email, code),
  };
}

/** Replaces any earlier code. It never reads `users`, so it cannot reveal who has an account. */
export async function sendSignInCode(
  email: string,
  language: Language,
  context: ServerContext,
): Promise<void> {
  for (const limit of CODE_LIMITS_PER_ADDRESS) {
    await consumeRateLimit(`sign-in-code ${limit.windowMs} ${email}`, limit, context);
  }
  const code = String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(CODE_DIGIT_COUNT, '0');
  const row = {
    ...hashCredentials(email, code, context),
    attemptCount: 0,
    expiresAt: formatTimestamp(context.clock.getTimeMs() + CODE_LIFETIME_MINUTES * MINUTE_MS),
  };
  await context.database
    .insert(signInCodes)
    .values(row)
    .onConflictDoUpdate({ target: signInCodes.emailHash, set: row });

  // Sent within the request: a queued job would store the code in clear and hide a failure.
  try {
    await context.gateways.mail.sendMail({
      to: email,
      ...composeSignInMail(language, code, CODE_LIFETIME_MINUTES),
    });
  } catch (cause) {
    throw new ProblemError(503, 'mail-unavailable', 'The mail server did not accept the message', {
      cause,
    });
  }
}

/** Uses up one attempt, and the code itself when it matches. Every failure gets the same problem. */
export async function consumeSignInCode(
  email: string,
  code: string,
  context: ServerContext,
): Promise<void> {
  const { emailHash, codeHash } = hashCredentials(email, code, context);
  const hasEmail = eq(signInCodes.emailHash, emailHash);
  const now = formatTimestamp(context.clock.getTimeMs());

  const isAccepted = await context.database.transaction(async (transaction) => {
    const [row] = await transaction
      .update(signInCodes)
      .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
      .where(
        and(
          hasEmail,
          lt(signInCodes.attemptCount, MAX_ATTEMPT_COUNT),
          gt(signInCodes.expiresAt, now),
        ),
      )
      .returning();
    if (!row || !areHashesEqual(row.codeHash, codeHash)) return false;
    await transaction.delete(signInCodes).where(hasEmail);
    return true;
  });
  // Thrown after the commit, since a rollback would return the attempt.
  if (!isAccepted)
    throw new ProblemError(401, 'invalid-code', 'The code is wrong, expired or used up');
}
