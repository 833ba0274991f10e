import type { CookieSerializeOptions } from '@fastify/cookie';
import { API_PREFIX } from '@guide/core/api';
import { SECOND_MS } from '@guide/core/time';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { ProblemError } from '../../infrastructure/http';
import type { Settings } from '../../settings';
import { BROWSER_SESSION_LIFETIME_MS } from './sessions';

const COOKIE_NAME = 'session';

function getCookieOptions({ publicUrl }: Settings): CookieSerializeOptions {
  return {
    path: API_PREFIX,
    httpOnly: true,
    sameSite: 'strict',
    secure: publicUrl.startsWith('https:'),
  };
}

/** SameSite does not separate the ports and subdomains of one site, so writes also check `Origin`. */
export function assertSameOrigin(
  { method, headers, protocol, host }: FastifyRequest,
  { publicUrl }: Settings,
): void {
  if (
    method === 'GET' ||
    headers.origin === publicUrl ||
    headers.origin === `${protocol}://${host}`
  )
    return;
  throw new ProblemError(
    403,
    'cross-origin-request',
    `A cookie session requires the Origin ${publicUrl}`,
  );
}

export function readSessionCookie(request: FastifyRequest, settings: Settings): string | undefined {
  const token = request.cookies[COOKIE_NAME];
  if (token !== undefined) assertSameOrigin(request, settings);
  return token;
}

export function setSessionCookie(reply: FastifyReply, token: string, settings: Settings): void {
  reply.setCookie(COOKIE_NAME, token, {
    ...getCookieOptions(settings),
    maxAge: BROWSER_SESSION_LIFETIME_MS / SECOND_MS,
  });
}

export function clearSessionCookie(reply: FastifyReply, settings: Settings): void {
  reply.clearCookie(COOKIE_NAME, getCookieOptions(settings));
}
