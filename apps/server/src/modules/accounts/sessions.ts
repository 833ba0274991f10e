import type { User } from '@guide/core/accounts';
import type { Session } from '@guide/core/contracts/accounts';
import { DAY_MS, formatTimestamp, MINUTE_MS } from '@guide/core/time';
import { eq } from 'drizzle-orm';
import { createReadOnlyView, getSingleRow, type SqlExecutor } from '../../infrastructure/database';
import type { ServerContext } from '../../server-module';
import { sessions, users } from './tables';
import {
  signAccessToken,
  signRefreshToken,
  verifyRefreshToken,
  type SessionClaims,
} from './tokens';
import { convertToUser } from './users';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
/** Restarts with each rotation. */
const APP_SESSION_LIFETIME_MS = 180 * DAY_MS;
export const BROWSER_SESSION_LIFETIME_MS = 30 * DAY_MS;
/** A request that timed out on the client can still arrive this long after its successful retry. */
const ROTATION_GRACE_MS = 2 * MINUTE_MS;

export const sessionView = createReadOnlyView(sessions);

async function insertSession(
  userId: string,
  lifetimeMs: number,
  { database, clock }: ServerContext,
): Promise<SessionClaims> {
  const nowMs = clock.getTimeMs();
  const rows = await database
    .insert(sessions)
    .values({
      userId,
      rotatedAt: formatTimestamp(nowMs),
      expiresAt: formatTimestamp(nowMs + lifetimeMs),
    })
    .returning({ sessionId: sessions.id, generation: sessions.generation });
  return getSingleRow(rows);
}

async function issueTokens(
  user: User,
  claims: SessionClaims,
  context: ServerContext,
): Promise<Session> {
  const accessToken = await signAccessToken(
    { ...claims, userId: user.id },
    { audience: 'bearer', lifetimeMs: ACCESS_TOKEN_LIFETIME_MS },
    context,
  );
  return {
    accessToken,
    refreshToken: signRefreshToken(claims, context.settings.tokenSecret),
    user,
  };
}

export async function createAppSession(user: User, context: ServerContext): Promise<Session> {
  return issueTokens(user, await insertSession(user.id, APP_SESSION_LIFETIME_MS, context), context);
}

/** Returns the value of the session cookie. Scripts cannot read it, so it needs no rotation. */
export async function createBrowserSession(user: User, context: ServerContext): Promise<string> {
  const lifetimeMs = BROWSER_SESSION_LIFETIME_MS;
  const claims = await insertSession(user.id, lifetimeMs, context);
  return signAccessToken(
    { ...claims, userId: user.id },
    { audience: 'cookie', lifetimeMs },
    context,
  );
}

/** Whether a token of `generation` repeats a rotation whose response may have been lost. */
function isRotationRetry(
  session: typeof sessions.$inferSelect,
  generation: number,
  nowMs: number,
): boolean {
  const isWithinGrace = nowMs < Date.parse(session.rotatedAt) + ROTATION_GRACE_MS;
  return generation === session.generation - 1 && (!session.isGenerationUsed || isWithinGrace);
}

/**
 * Rotates `refreshToken`, or resolves to `null` when it is rejected. An old token that is not a
 * retry shows that two parties hold the session, which ends it for both.
 */
export async function refreshAppSession(
  refreshToken: string,
  context: ServerContext,
): Promise<Session | null> {
  const claims = verifyRefreshToken(refreshToken, context.settings.tokenSecret);
  if (!claims) return null;
  const { sessionId, generation } = claims;
  const nowMs = context.clock.getTimeMs();

  return context.database.transaction(async (transaction) => {
    const [row] = await transaction
      .select({ session: sessions, user: users })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(eq(sessions.id, sessionId))
      .for('update', { of: sessions });
    if (!row || Date.parse(row.session.expiresAt) <= nowMs) return null;

    // The token is ahead of the row after a backup was restored.
    if (generation >= row.session.generation) {
      await transaction
        .update(sessions)
        .set({
          generation: generation + 1,
          isGenerationUsed: false,
          rotatedAt: formatTimestamp(nowMs),
          expiresAt: formatTimestamp(nowMs + APP_SESSION_LIFETIME_MS),
        })
        .where(eq(sessions.id, sessionId));
    } else if (!isRotationRetry(row.session, generation, nowMs)) {
      await deleteSession(transaction, sessionId);
      return null;
    }
    return issueTokens(convertToUser(row.user), { sessionId, generation: generation + 1 }, context);
  });
}

export async function deleteSession(executor: SqlExecutor, sessionId: string): Promise<void> {
  await executor.delete(sessions).where(eq(sessions.id, sessionId));
}

export function listSessions(executor: SqlExecutor, userId: string) {
  return executor
    .select({ lastRefreshedAt: sessions.rotatedAt, expiresAt: sessions.expiresAt })
    .from(sessions)
    .where(eq(sessions.userId, userId));
}
