import type { CardRequest } from '@guide/core/club';
import { cardRequestRoutes as routes, type CardRequestFilter } from '@guide/core/contracts/club';
import { formatTimestamp } from '@guide/core/time';
import { and, asc, desc, eq } from 'drizzle-orm';
import { createAuditedHandler, recordAuditEntry } from '../../infrastructure/audit';
import {
  createReadOnlyView,
  matchSearchWords,
  selectPage,
  type SqlExecutor,
} from '../../infrastructure/database';
import { ProblemError, type Router } from '../../infrastructure/http';
import type { ServerContext } from '../../server-module';
import { lockUser, matchSameMailbox, userView } from '../accounts';
import { decideCardRequest } from './decide-card-request';
import { cardRequests } from './tables';

export const cardRequestView = createReadOnlyView(cardRequests);

type CardRequestRow = typeof cardRequests.$inferSelect;

function convertToCardRequest({ userId, reason, ...row }: CardRequestRow): CardRequest {
  return { ...row, reason: reason ?? undefined };
}

export async function listOwnRequests(
  executor: SqlExecutor,
  userId: string,
): Promise<CardRequest[]> {
  const rows = await executor
    .select()
    .from(cardRequests)
    .where(eq(cardRequests.userId, userId))
    .orderBy(desc(eq(cardRequests.status, 'requested')), desc(cardRequests.createdAt));
  return rows.map(convertToCardRequest);
}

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
  return { ...convertToCardRequest(row.request), email: row.email };
}

export function registerCardRequestRoutes(router: Router, context: ServerContext): void {
  const { database, clock } = context;

  router.registerRoute(routes.createRequest, ({ body, caller }) =>
    database.transaction(async (transaction) => {
      await lockUser(transaction, caller.id);
      const { id, userId, status } = cardRequests;
      const isOpen = and(matchSameMailbox(userId, caller.id), eq(status, 'requested'));
      if ((await transaction.$count(cardRequests, isOpen)) === 0) {
        await transaction
          .insert(cardRequests)
          .values({ ...body, userId: caller.id, createdAt: formatTimestamp(clock.getTimeMs()) })
          .onConflictDoNothing();
      }
      // A retry finds its row too.
      const [row] = await transaction
        .select()
        .from(cardRequests)
        .where(and(eq(id, body.id), eq(userId, caller.id)));
      if (row) return { request: convertToCardRequest(row) };
      const detail = `The mailbox of member ${caller.id} has an open request`;
      throw new ProblemError(409, 'card-request-open', detail);
    }),
  );

  router.registerRoute(routes.listOwnRequests, async ({ caller }) => ({
    requests: await listOwnRequests(database, caller.id),
  }));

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
