import { randomInt } from 'node:crypto';
import { LONG_CODE_DIGIT_COUNT, SHORT_CODE_DIGIT_COUNT } from '@guide/core/contracts/accounts';
import type { Language } from '@guide/core/text';
import { DAY_MS, formatTimestamp, MINUTE_MS } from '@guide/core/time';
import { and, eq, gt, sql } from 'drizzle-orm';
import { isAnyOf } from '../../infrastructure/database';
import { ProblemError } from '../../infrastructure/http';
import { areHashesEqual, createKeyedHash } from '../../infrastructure/keyed-hash';
import {
  consumeRateLimit,
  countRequest,
  decrementRequestCount,
} from '../../infrastructure/rate-limits';
import type { ServerContext } from '../../server-module';
import { normalizeMailbox } from './mailbox';
import { composeSignInMail } from './sign-in-mail';
import { signInCodes } from './tables';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;
/** Lets a client's IP address change after its request. The other attempts are the requester's. */
const MAX_OTHER_CLIENT_ATTEMPT_COUNT = 2;
const CODE_LIMITS_PER_MAILBOX_AND_CLIENT = [
  { maxCount: 5, windowMs: 15 * MINUTE_MS },
  { maxCount: 20, windowMs: DAY_MS },
];
/** Limits the mail to one mailbox. Reaching it takes 10 clients. */
const CODE_LIMIT_PER_MAILBOX = { maxCount: 50, windowMs: 15 * MINUTE_MS };
/**
 * Bounds brute force to 100 of the million short codes per address and day. Later codes are long
 * instead of rejected, since a rejection would let anyone lock the owner out.
 */
const MAX_DAILY_SHORT_CODE_COUNT = 20;

interface CodeRequester {
  email: string;
  /** The result of `getClientKey`. */
  clientKey: string;
}

function hashCredentials(
  { email, clientKey }: CodeRequester,
  code: string,
  { settings: { tokenSecret } }: ServerContext,
) {
  return {
    emailHash: createKeyedHash(tokenSecret, 'sign-in-email', email),
    clientHash: createKeyedHash(tokenSecret, 'sign-in-client', email, clientKey),
    codeHash: createKeyedHash(tokenSecret, 'sign-in-code', email, code),
  };
}

/** Counts a code against the limits of its mailbox, and rejects with a 429 problem past one. */
async function reserveCode({ email, clientKey }: CodeRequester, context: ServerContext) {
  const sharedKey = `sign-in-code ${normalizeMailbox(email)}`;
  const dailyKey = `${sharedKey} daily`;
  // The client's own limits come first, so that its rejected requests consume no shared limit.
  const limits = [
    ...CODE_LIMITS_PER_MAILBOX_AND_CLIENT.map((limit) => ({
      key: `${sharedKey} ${clientKey} ${limit.windowMs}`,
      limit,
    })),
    { key: sharedKey, limit: CODE_LIMIT_PER_MAILBOX },
  ];
  for (const { key, limit } of limits) await consumeRateLimit(key, limit, context);
  const { requestCount } = await countRequest(dailyKey, DAY_MS, context);
  return {
    digitCount:
      requestCount > MAX_DAILY_SHORT_CODE_COUNT ? LONG_CODE_DIGIT_COUNT : SHORT_CODE_DIGIT_COUNT,
    countedKeys: [...limits.map(({ key }) => key), dailyKey],
  };
}

/**
 * Replaces this client's earlier code once the mail is accepted. A failed send does not count
 * toward the mailbox's rate limits. It never reads `users`, so it cannot reveal who has an account.
 */
export async function sendSignInCode(
  requester: CodeRequester,
  language: Language,
  context: ServerContext,
): Promise<void> {
  const { digitCount, countedKeys } = await reserveCode(requester, context);
  const code = String(randomInt(10 ** digitCount)).padStart(digitCount, '0');

  // Sent within the request: a queued job would store the code in plaintext and hide a failure.
  try {
    await context.gateways.mail.sendMail({
      to: requester.email,
      ...composeSignInMail(language, code, CODE_LIFETIME_MINUTES),
    });
  } catch (cause) {
    for (const key of countedKeys) await decrementRequestCount(key, context);
    throw new ProblemError(503, 'mail-unavailable', 'The SMTP server did not accept the message', {
      cause,
    });
  }

  const row = {
    ...hashCredentials(requester, code, context),
    attemptCount: 0,
    expiresAt: formatTimestamp(context.clock.getTimeMs() + CODE_LIFETIME_MINUTES * MINUTE_MS),
  };
  await context.database
    .insert(signInCodes)
    .values(row)
    .onConflictDoUpdate({ target: [signInCodes.emailHash, signInCodes.clientHash], set: row });
}

/**
 * Consumes one attempt of each code that this client may try, and all codes of the address when one
 * matches. Every failure gets the same problem.
 */
export async function consumeSignInCode(
  requester: CodeRequester,
  code: string,
  context: ServerContext,
): Promise<void> {
  const { emailHash, clientHash, codeHash } = hashCredentials(requester, code, context);
  const hasEmail = eq(signInCodes.emailHash, emailHash);
  const matchRows = (rows: { clientHash: string }[]) =>
    and(
      hasEmail,
      isAnyOf(
        signInCodes.clientHash,
        rows.map((row) => row.clientHash),
      ),
    );

  const isAccepted = await context.database.transaction(async (transaction) => {
    // `orderBy` makes concurrent attempts lock the rows in the same order.
    const rows = await transaction
      .select()
      .from(signInCodes)
      .where(and(hasEmail, gt(signInCodes.expiresAt, formatTimestamp(context.clock.getTimeMs()))))
      .orderBy(signInCodes.clientHash)
      .for('update');
    const attemptedRows = rows.filter(
      (row) =>
        row.attemptCount <
        (row.clientHash === clientHash ? MAX_ATTEMPT_COUNT : MAX_OTHER_CLIENT_ATTEMPT_COUNT),
    );
    if (attemptedRows.some((row) => areHashesEqual(row.codeHash, codeHash))) {
      await transaction.delete(signInCodes).where(matchRows(rows));
      return true;
    }
    await transaction
      .update(signInCodes)
      .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
      .where(matchRows(attemptedRows));
    return false;
  });
  // Thrown after the commit, since a rollback would undo the increment of `attemptCount`.
  if (!isAccepted)
    throw new ProblemError(401, 'invalid-code', 'code is invalid, expired or has no attempts left');
}
