import {
  authRoutes,
  browserSessionRoutes,
  type SignInCredentials,
} from '@guide/core/contracts/accounts';
import { HOUR_MS } from '@guide/core/time';
import { ProblemError, type Router } from '../../infrastructure/http';
import { getClientKey } from '../../infrastructure/rate-limits';
import { createWorkQueue } from '../../infrastructure/work-queue';
import type { ServerContext } from '../../server-module';
import { findCaller } from './authenticate-request';
import { assertSameOrigin, clearSessionCookie, setSessionCookie } from './session-cookie';
import {
  createAppSession,
  createBrowserSession,
  deleteSession,
  refreshAppSession,
} from './sessions';
import { signInUser } from './sign-in';
import { sendSignInCode } from './sign-in-codes';
import { verifyRefreshToken } from './tokens';

// The limits are high, because many clients share one IP address behind carrier NAT.
const CODE_LIMIT_PER_CLIENT = { maxCount: 100, windowMs: HOUR_MS };
const SIGN_IN_LIMIT_PER_CLIENT = { maxCount: 300, windowMs: HOUR_MS };
const SIGN_IN_CONCURRENCY = 8;

export function registerAuthRoutes(router: Router, context: ServerContext): void {
  const { database, settings } = context;
  const enqueueTask = createWorkQueue({ concurrency: SIGN_IN_CONCURRENCY });

  /** A client's attempts run one at a time, so that a burst up to its rate limit does not delay polls. */
  function enqueueSignIn(credentials: SignInCredentials, clientKey: string) {
    return enqueueTask(() => signInUser(credentials, clientKey, context), clientKey);
  }

  router.registerRoute(
    authRoutes.createCode,
    ({ body: { email, language = 'hu' }, request }) =>
      sendSignInCode({ email, clientKey: getClientKey(request.ip) }, language, context),
    { rateLimit: CODE_LIMIT_PER_CLIENT },
  );

  router.registerRoute(
    authRoutes.createSession,
    async ({ body, request }) =>
      createAppSession(await enqueueSignIn(body, getClientKey(request.ip)), context),
    { rateLimit: SIGN_IN_LIMIT_PER_CLIENT },
  );

  router.registerRoute(authRoutes.refreshSession, async ({ body }) => {
    const session = await refreshAppSession(body.refreshToken, context);
    if (!session)
      throw new ProblemError(
        401,
        'invalid-refresh-token',
        'refreshToken is invalid, expired or reused',
      );
    return session;
  });

  router.registerRoute(authRoutes.revokeSession, async ({ body }) => {
    const claims = verifyRefreshToken(body.refreshToken, settings.tokenSecret);
    if (claims) await deleteSession(database, claims.sessionId);
  });

  router.registerRoute(
    browserSessionRoutes.createSession,
    async ({ body, request, reply }) => {
      assertSameOrigin(request, settings);
      const user = await enqueueSignIn(body, getClientKey(request.ip));
      setSessionCookie(reply, await createBrowserSession(user, context), settings);
      return { user };
    },
    { rateLimit: SIGN_IN_LIMIT_PER_CLIENT },
  );

  router.registerRoute(browserSessionRoutes.getSession, async ({ request }) => ({
    user: await findCaller(request, context),
  }));

  router.registerRoute(browserSessionRoutes.deleteSession, async ({ request, reply }) => {
    const caller = await findCaller(request, context);
    if (caller) await deleteSession(database, caller.sessionId);
    clearSessionCookie(reply, settings);
  });
}
