import { systemClock, type Clock } from '@guide/core/time';
import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';
import { closeDatabase, openDatabase } from './infrastructure/database';
import { republishOutdatedRecords } from './infrastructure/feeds';
import { createPublicFeedServer } from './infrastructure/feeds/public-feed-server';
import { createHttpApp, registerRequestHooks } from './infrastructure/http/create-http-app';
import { recordRouteTable, type RouteTableEntry } from './infrastructure/http/route-table';
import { createRouter } from './infrastructure/http/router';
import { serveWebsite } from './infrastructure/http/serve-website';
import { registerJobWorker } from './infrastructure/jobs/job-worker';
import { createLogger } from './infrastructure/logger';
import { instrumentGateways } from './infrastructure/metrics/instrument-gateways';
import { createMetrics } from './infrastructure/metrics/metrics';
import { startMetricsServer } from './infrastructure/metrics/metrics-server';
import { createRejectionCache } from './infrastructure/rate-limits';
import { PUBLIC_FEEDS, SERVER_MODULES } from './module-list';
import { authenticateRequest } from './modules/accounts';
import type { ServerContext, ServerGateways } from './server-module';
import type { Settings } from './settings';

export interface ServerOptions {
  settings: Settings;
  gateways: ServerGateways;
  clock?: Clock;
  logger?: Logger;
  /** The website's build. Without it, only the API is served. */
  websiteDirectory?: string;
  /** Other origins whose pages may call the API with a bearer token. */
  corsOrigin?: RegExp;
  shouldRunJobs?: boolean;
}

export interface Server {
  /** `app.close()` drains requests and jobs, then closes the database pool. */
  app: FastifyInstance;
  context: ServerContext;
  routeTable: readonly RouteTableEntry[];
  /** The origin that serves `/metrics`, if `METRICS_PORT` is set. */
  metricsUrl: string | undefined;
  /** Loads committed feed changes now instead of within the next second. */
  refreshFeeds: () => Promise<void>;
}

/** Assembles a server on a migrated database. The caller starts it with `app.listen()`. */
export async function buildServer({
  settings,
  gateways,
  clock = systemClock,
  logger = createLogger(settings.logLevel),
  websiteDirectory,
  corsOrigin,
  shouldRunJobs = true,
}: ServerOptions): Promise<Server> {
  const database = openDatabase(settings.databaseUrl, {
    poolSize: settings.databasePoolSize,
    timeoutMs: settings.databaseTimeoutMs,
    logger,
  });
  const metrics = createMetrics();
  const baseContext = { settings, database, clock, logger, metrics, modules: SERVER_MODULES };
  const { registerFeedRoutes, refresher } = createPublicFeedServer(PUBLIC_FEEDS, baseContext);
  const context = {
    ...baseContext,
    gateways: instrumentGateways(gateways, metrics),
    rejectionCache: createRejectionCache(),
    feedStatus: refresher,
  };
  const app = await createHttpApp(context);
  // Fastify runs `onClose` hooks in reverse order, so the pool closes last.
  app.addHook('onClose', () => closeDatabase(database));
  const routeTable = recordRouteTable(app);

  // After an upgrade this can exceed the 10 s that Fastify allows an `onReady` hook.
  for (const feed of PUBLIC_FEEDS) await republishOutdatedRecords(database, feed);

  // Polls are most of the traffic, so they stay outside the scope that has per-request hooks.
  registerFeedRoutes(app);

  await app.register(async (scope) => {
    await registerRequestHooks(scope, context, corsOrigin);
    const router = createRouter(scope, context, {
      authenticateRequest: (request) => authenticateRequest(request, context),
      afterWrite: refresher.attemptRefresh,
    });
    const routeGroups = SERVER_MODULES.flatMap((module) => module.routeGroups ?? []);
    for (const registerRoutes of routeGroups) registerRoutes(router, context);
    if (websiteDirectory === undefined) return;
    const previewRoutes = SERVER_MODULES.flatMap((module) => module.linkPreviews ?? []).map(
      (createRoute) => createRoute(context),
    );
    await serveWebsite(scope, websiteDirectory, previewRoutes);
  });
  if (shouldRunJobs) registerJobWorker(app, context);
  const metricsUrl = await startMetricsServer(app, context);

  return { app, context, routeTable, metricsUrl, refreshFeeds: refresher.attemptRefresh };
}
