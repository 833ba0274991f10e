import { systemRoutes } from '@guide/core/contracts/system';
import { sql } from 'drizzle-orm';
import type { Router } from '../../infrastructure/http';
import type { ServerContext } from '../../server-module';

export function registerSystemRoutes(router: Router, { database, settings }: ServerContext): void {
  router.registerRoute(systemRoutes.getHealth, async () => {
    await database.execute(sql`SELECT 1`);
    return { status: 'ok' as const };
  });

  router.registerRoute(systemRoutes.getWebsiteSettings, async () => ({
    mapStyleUrl: settings.mapStyleUrl,
    operatorContact: settings.operatorContact,
  }));

  router.registerRoute(systemRoutes.getOpenApiDocument, async ({ request }) => ({
    ...request.server.swagger(),
  }));
}
