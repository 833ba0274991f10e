import {
  APP_VERSION_HEADER,
  appVersionSchema,
  isVersionBelow,
  UPDATE_REQUIRED_STATUS,
} from '@guide/core/api';
import type { FastifyInstance } from 'fastify';
import { ProblemError } from './problems';

const headerSchema = appVersionSchema.optional();

/**
 * Rejects the requests of an app below `minVersion` before authentication, so that no token is
 * rotated or reported as expired. A request without `APP_VERSION_HEADER` is not from the app.
 */
export function enforceMinAppVersion(app: FastifyInstance, minVersion: string): void {
  app.addHook('onRequest', async (request, reply) => {
    const { data: version } = headerSchema.safeParse(request.headers[APP_VERSION_HEADER]);
    if (version === undefined || !isVersionBelow(version, minVersion)) return;
    if (request.routeOptions.config.definition?.allowsOutdatedApp) return;
    // This hook precedes the CORS hook, and the problem document holds no private data.
    reply.header('access-control-allow-origin', '*');
    throw new ProblemError(
      UPDATE_REQUIRED_STATUS,
      'app-update-required',
      `${APP_VERSION_HEADER} must be >= ${minVersion}, received ${version}`,
    );
  });
}
