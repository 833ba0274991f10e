import { and, eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { ProblemError, type Caller } from '../../infrastructure/http';
import type { ServerContext } from '../../server-module';
import { readSessionCookie } from './session-cookie';
import { sessions, users } from './tables';
import { verifyAccessToken, type SessionClaims } from './tokens';
import { convertToUser } from './users';

async function readClaims(
  request: FastifyRequest,
  context: ServerContext,
): Promise<SessionClaims | null> {
  const bearerToken = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
  if (bearerToken !== undefined) return verifyAccessToken(bearerToken, 'bearer', context);
  const cookieToken = readSessionCookie(request, context.settings);
  return cookieToken === undefined ? null : verifyAccessToken(cookieToken, 'cookie', context);
}

/** Reads the session and the member on every call, so a sign-out or a role change applies at once. */
export async function findCaller(
  request: FastifyRequest,
  context: ServerContext,
): Promise<Caller | null> {
  const claims = await readClaims(request, context);
  if (!claims) return null;
  const { sessionId, generation } = claims;
  const [row] = await context.database
    .select({ user: users, isGenerationUsed: sessions.isGenerationUsed })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.id, sessionId));
  if (!row) return null;

  if (!row.isGenerationUsed) {
    await context.database
      .update(sessions)
      .set({ isGenerationUsed: true })
      .where(and(eq(sessions.id, sessionId), eq(sessions.generation, generation)));
  }
  const { mailboxKey, suspendedAt } = row.user;
  return { ...convertToUser(row.user), sessionId, mailboxKey, isSuspended: suspendedAt !== null };
}

export async function authenticateRequest(
  request: FastifyRequest,
  context: ServerContext,
): Promise<Caller> {
  const caller = await findCaller(request, context);
  if (!caller)
    throw new ProblemError(401, 'unauthorized', 'The access token is missing, invalid or expired');
  return caller;
}
