import { setImmediate } from 'node:timers/promises';
import cookie from '@fastify/cookie';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import { createSerialQueue, type SerialQueue } from '@guide/core/async';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@guide/core/time';
import { fastify, LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import type { ServerContext } from '../../server-module';
import type { Settings } from '../../settings';
import { createRateLimitError, getClientKey } from '../rate-limits';
import { enforceMinAppVersion } from './min-app-version';
import { ProblemError, sendProblem } from './problems';

/** A route raises it with `maxBodyBytes`. */
export const DEFAULT_MAX_BODY_BYTES = 64 * 1024;
const ITERATIONS_PER_PUBLIC_REQUEST = 3;
const IDLE_CHECK_INTERVAL_MS = 50;

/** Node closes only the connections that are idle when shutdown starts. The rest would delay it. */
function closeConnectionsOnceIdle(app: FastifyInstance): void {
  let timer: ReturnType<typeof setInterval> | undefined;
  app.addHook('preClose', async () => {
    timer = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  });
  app.addHook('onClose', async () => clearInterval(timer));
}

/**
 * Starts one request of each public route per few iterations of the event loop. Every waiting poll
 * is served in between, however many connections request that route.
 */
function pacePublicRequests(scope: FastifyInstance): void {
  const queuesByUrl = new Map<string | undefined, SerialQueue>();
  scope.addHook('onRequest', async ({ routeOptions: { url, config } }) => {
    if (config.definition && config.definition.access !== 'public') return;
    const enqueueTask = queuesByUrl.get(url) ?? createSerialQueue();
    queuesByUrl.set(url, enqueueTask);
    await enqueueTask(async () => {
      for (let index = 0; index < ITERATIONS_PER_PUBLIC_REQUEST; index += 1) await setImmediate();
    });
  });
}

/** Creates the root instance. The hooks that a feed poll does not need are in `registerRequestHooks`. */
export async function createHttpApp({
  settings,
  logger,
}: {
  settings: Settings;
  logger: FastifyBaseLogger;
}): Promise<FastifyInstance> {
  const app = fastify({
    loggerInstance: logger,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustedProxies ?? false,
    bodyLimit: DEFAULT_MAX_BODY_BYTES,
    requestTimeout: 2 * MINUTE_MS,
    routerOptions: { maxParamLength: 512 },
    frameworkErrors: sendProblem,
  });
  closeConnectionsOnceIdle(app);
  if (settings.minAppVersion) enforceMinAppVersion(app, settings.minAppVersion);
  app.setValidatorCompiler(validatorCompiler);
  // Parsing drops undeclared properties, so a handler cannot leak a column by returning a whole row.
  app.setSerializerCompiler<z.ZodType>(
    ({ schema }) =>
      (body) =>
        JSON.stringify(schema.parse(body)),
  );
  app.setErrorHandler(sendProblem);
  app.setNotFoundHandler(() => {
    throw new ProblemError(404, 'not-found', 'No route matches the method and path');
  });

  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Traffic Camera Parking Guide API', version: '1' },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  // An in-memory limit per instance. The limits across instances are in `rate-limits/`.
  await app.register(rateLimit, {
    global: false,
    max: settings.maxRequestsPerMinute,
    timeWindow: MINUTE_MS,
    keyGenerator: (request) => getClientKey(request.ip),
    errorResponseBuilder: (_, { ttl }) => createRateLimitError(ttl),
  });
  return app;
}

/** Adds security headers, CORS, cookies, the instance's limits, the access log and metrics to `scope`. */
export async function registerRequestHooks(
  scope: FastifyInstance,
  { settings, metrics }: ServerContext,
  corsOrigin: RegExp | undefined,
): Promise<void> {
  const isHttps = settings.publicUrl.startsWith('https:');
  // An external style loads its tiles, sprites and fonts from hosts that only it names.
  const mapSources = settings.mapStyleUrl ? [new URL(settings.mapStyleUrl).origin, 'https:'] : [];
  pacePublicRequests(scope);
  await scope.register(helmet, {
    strictTransportSecurity: isHttps,
    crossOriginResourcePolicy: { policy: corsOrigin ? 'cross-origin' : 'same-origin' },
    contentSecurityPolicy: {
      directives: {
        connectSrc: ["'self'", ...mapSources],
        imgSrc: ["'self'", 'data:', 'blob:', ...mapSources],
        workerSrc: ["'self'", 'blob:'],
        upgradeInsecureRequests: isHttps ? [] : null,
      },
    },
  });
  if (corsOrigin) {
    await scope.register(cors, {
      origin: corsOrigin,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      maxAge: HOUR_MS / SECOND_MS,
    });
  }
  await scope.register(cookie);
  scope.addHook('onRequest', scope.rateLimit());
  scope.addHook(
    'onResponse',
    async ({ log, method, routeOptions }, { statusCode, elapsedTime }) => {
      // The route pattern is logged instead of the URL, whose values may be personal data.
      const route = routeOptions.url ?? 'unmatched';
      log.info(
        { method, route, statusCode, durationMs: Math.round(elapsedTime) },
        'Request completed',
      );
      metrics.requestDuration.observe(
        { method, route, status: statusCode },
        elapsedTime / SECOND_MS,
      );
    },
  );
}
