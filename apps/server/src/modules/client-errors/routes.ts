import { clientErrorRoutes } from '@guide/core/contracts/client-errors';
import { HOUR_MS } from '@guide/core/time';
import { and, desc, eq, sql, sum } from 'drizzle-orm';
import { matchSearchWords, selectPage } from '../../infrastructure/database';
import type { Router } from '../../infrastructure/http';
import type { ServerContext } from '../../server-module';
import { storeClientError } from './error-store';
import { clientErrors } from './tables';

export const REPORT_LIMIT_PER_CLIENT = { maxCount: 30, windowMs: HOUR_MS };

const { id, appVersion, chain, reportCount } = clientErrors;
const VERSION_ORDER = desc(sql`string_to_array(${appVersion}, '.')::int[]`);

export function registerClientErrorRoutes(router: Router, context: ServerContext): void {
  const { database } = context;

  router.registerRoute(
    clientErrorRoutes.reportError,
    ({ body }) => storeClientError(body, context),
    {
      rateLimit: REPORT_LIMIT_PER_CLIENT,
    },
  );

  router.registerRoute(clientErrorRoutes.listErrors, async ({ query }) => {
    const isMatch = and(
      query.appVersion ? eq(appVersion, query.appVersion) : undefined,
      matchSearchWords(query.search, [sql`${chain}::text`]),
    );
    const matches = database.select().from(clientErrors).where(isMatch);
    const order = [VERSION_ORDER, desc(reportCount), id];
    const { rows, ...page } = await selectPage(database, matches, order, query.offset);
    const versions = await database
      .select({ appVersion, reportCount: sum(reportCount).mapWith(Number) })
      .from(clientErrors)
      .groupBy(appVersion)
      .orderBy(VERSION_ORDER);
    return { ...page, errors: rows, versions };
  });
}
