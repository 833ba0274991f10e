import { cardRequestRoutes as routes, type CardRequestFilter } from '@guide/core/contracts/club';
import { and, asc, desc, eq } from 'drizzle-orm';
import { createAuditedHandler, recordAuditEntry } from '../../infrastructure/audit';
import {
  createReadOnlyView,
  matchSearchWords,
  selectPage,
  type SqlExecutor,
} from '../../infrastructure/database';
import type { Router } from '../../infrastructure/http';
import type { ServerContext } from '../../server-module';
import { userView } from '../accounts';
import { decideCardRequest } from './decide-card-request';
import { convertToCardRequest, getContentVersion } from './own-requests';
import { cardRequests } from './tables';

export const cardRequestView = createReadOnlyView(cardRequests);

type CardRequestRow = typeof cardRequests.$inferSelect;

function selectRequests(executor: SqlExecutor, { status, search }: CardRequestFilter) {
  const { id, name, postalAddress, createdAt } = cardRequests;
  const hasStatus = eq(cardRequests.status, status ?? 'requested');
  const matches = executor
    .select({ request: cardRequests, email: userView.email })
    .from(cardRequests)
    .innerJoin(userView, eq(userView.id, cardRequests.userId))
    .where(and(hasStatus, matchSearchWords(search, [name, postalAddress, userView.email])));
  return { matches, order: [(status ? desc : asc)(createdAt), id] };
}

function convertToModeratedRequest(row: { request: CardRequestRow; email: string }) {
  const request = convertToCardRequest(row.request);
  return { ...request, email: row.email, version: getContentVersion(request) };
}

export function registerCardRequestRoutes(router: Router, context: ServerContext): void {
  const { database, clock } = context;

  router.registerRoute(routes.listRequests, async ({ query }) => {
    const { matches, order } = selectRequests(database, query);
    const { rows, ...page } = await selectPage(database, matches, order, query.offset);
    return { ...page, requests: rows.map(convertToModeratedRequest) };
  });

  router.registerRoute(routes.exportRequests, ({ body, caller }) =>
    database.transaction(async (transaction) => {
      const { matches, order } = selectRequests(transaction, body);
      const requests = (await matches.orderBy(...order)).map(convertToModeratedRequest);
      const entry = {
        actorId: caller.id,
        action: 'card-request.export',
        targetId: body.status ?? 'requested',
        details: { rowCount: requests.length },
      };
      await recordAuditEntry(transaction, entry, clock);
      return { requests };
    }),
  );

  router.registerRoute(routes.decideRequest, createAuditedHandler(decideCardRequest, context));
}
