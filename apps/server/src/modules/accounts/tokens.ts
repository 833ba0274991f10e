import { SECOND_MS } from '@guide/core/time';
import { errors, jwtVerify, SignJWT } from 'jose';
import { areHashesEqual, createKeyedHash } from '../../infrastructure/keyed-hash';
import type { ServerContext } from '../../server-module';

export interface SessionClaims {
  sessionId: string;
  generation: number;
}

/** A token is valid only in the transport that it was issued for. */
export type TokenAudience = 'bearer' | 'cookie';

export function signAccessToken(
  { userId, ...claims }: SessionClaims & { userId: string },
  { audience, lifetimeMs }: { audience: TokenAudience; lifetimeMs: number },
  { settings, clock }: ServerContext,
): Promise<string> {
  return new SignJWT(claims)
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(userId)
    .setAudience(audience)
    .setExpirationTime(Math.floor((clock.getTimeMs() + lifetimeMs) / SECOND_MS))
    .sign(Buffer.from(settings.tokenSecret));
}

/** Resolves to `null` for a malformed, forged or expired token. */
export async function verifyAccessToken(
  token: string,
  audience: TokenAudience,
  { settings, clock }: ServerContext,
): Promise<SessionClaims | null> {
  try {
    const { payload } = await jwtVerify<SessionClaims>(token, Buffer.from(settings.tokenSecret), {
      algorithms: ['HS256'],
      audience,
      currentDate: new Date(clock.getTimeMs()),
    });
    return payload;
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}

/** Deterministic, so that a repeated rotation returns the same token. */
export function signRefreshToken(
  { sessionId, generation }: SessionClaims,
  tokenSecret: string,
): string {
  return [
    sessionId,
    generation,
    createKeyedHash(tokenSecret, 'refresh-token', sessionId, generation),
  ].join('.');
}

export function verifyRefreshToken(token: string, tokenSecret: string): SessionClaims | null {
  const [sessionId = '', generation] = token.split('.');
  const claims = { sessionId, generation: Number(generation) };
  return areHashesEqual(token, signRefreshToken(claims, tokenSecret)) ? claims : null;
}
