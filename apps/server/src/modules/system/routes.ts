import { systemRoutes } from '@guide/core/contracts/system';
import { sql } from 'drizzle-orm';
import { createBulkReadHandler, ProblemError, type Router } from '../../infrastructure/http';
import type { ServerContext } from '../../server-module';

export function registerSystemRoutes(
  router: Router,
  { database, feedStatus, settings }: ServerContext,
): void {
  router.registerRoute(systemRoutes.getLiveness, async () => ({ status: 'ok' as const }));

  router.registerRoute(systemRoutes.getHealth, async () => {
    if (feedStatus.isStale()) {
      const detail = `The feeds were last refreshed ${Math.round(feedStatus.getAgeMs())} ms ago`;
      throw new ProblemError(503, 'database-unavailable', detail);
    }
    await database.execute(sql`SELECT 1`);
    return { status: 'ok' as const };
  });

  router.registerRoute(systemRoutes.getWebsiteSettings, async () => ({
    mapStyleUrl: settings.mapStyleUrl,
    operatorContact: settings.operatorContact,
    appStoreUrl: settings.appStoreUrl,
    playStoreUrl: settings.playStoreUrl,
  }));

  router.registerRoute(
    systemRoutes.getOpenApiDocument,
    createBulkReadHandler(systemRoutes.getOpenApiDocument, async ({ request }) => ({
      ...request.server.swagger(),
    })),
  );
}
