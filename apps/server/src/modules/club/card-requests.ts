import type { CardRequest } from '@guide/core/club';
import {
  cardRequestRoutes,
  type CardRequestFilter,
  type ModeratedCardRequest,
} from '@guide/core/contracts/club';
import { PAGE_SIZE } from '@guide/core/contracts/paging';
import { formatTimestamp } from '@guide/core/time';
import { and, asc, count, desc, eq } from 'drizzle-orm';
import { recordAuditEntry } from '../../infrastructure/audit';
import {
  createReadOnlyView,
  getSingleRow,
  matchSearchWords,
  type SqlExecutor,
} from '../../infrastructure/database';
import { ProblemError, type Router } from '../../infrastructure/http';
import type { ServerContext } from '../../server-module';
import { userView } from '../accounts';
import { decideCardRequest } from './decide-card-request';
import { cardRequests } from './tables';

export const cardRequestView = createReadOnlyView(cardRequests);

function convertToCardRequest({
  userId,
  reason,
  ...row
}: typeof cardRequests.$inferSelect): CardRequest {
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

const IS_REQUESTER = eq(userView.id, cardRequests.userId);

function matchFilter({ status, search }: CardRequestFilter) {
  return and(
    eq(cardRequests.status, status ?? 'requested'),
    matchSearchWords(search, [cardRequests.name, cardRequests.postalAddress, userView.email]),
  );
}

/** Lists every match, or the page that starts at `filter.offset`. */
async function listRequests(
  executor: SqlExecutor,
  filter: CardRequestFilter,
): Promise<ModeratedCardRequest[]> {
  const { status, offset } = filter;
  const query = executor
    .select({ request: cardRequests, email: userView.email })
    .from(cardRequests)
    .innerJoin(userView, IS_REQUESTER)
    .where(matchFilter(filter))
    .orderBy((status ? desc : asc)(cardRequests.createdAt), cardRequests.id);
  const rows = await (offset === undefined ? query : query.offset(offset).limit(PAGE_SIZE));
  return rows.map(({ request, email }) => ({ ...convertToCardRequest(request), email }));
}

export function registerCardRequestRoutes(router: Router, context: ServerContext): void {
  const { database, clock } = context;

  router.registerRoute(cardRequestRoutes.createRequest, async ({ body, caller }) => {
    // The conflict is either a retry or the index that allows one open request per member.
    await database
      .insert(cardRequests)
      .values({ ...body, userId: caller.id, createdAt: formatTimestamp(clock.getTimeMs()) })
      .onConflictDoNothing();
    const [row] = await database
      .select()
      .from(cardRequests)
      .where(and(eq(cardRequests.id, body.id), eq(cardRequests.userId, caller.id)));
    if (!row)
      throw new ProblemError(
        409,
        'card-request-open',
        'The caller already has an open card request',
      );
    return { request: convertToCardRequest(row) };
  });

  router.registerRoute(cardRequestRoutes.listOwnRequests, async ({ caller }) => ({
    requests: await listOwnRequests(database, caller.id),
  }));

  router.registerRoute(cardRequestRoutes.listRequests, async ({ query }) => {
    const totalRows = await database
      .select({ totalCount: count() })
      .from(cardRequests)
      .innerJoin(userView, IS_REQUESTER)
      .where(matchFilter(query));
    return {
      requests: await listRequests(database, { offset: 0, ...query }),
      totalCount: getSingleRow(totalRows).totalCount,
    };
  });

  router.registerRoute(cardRequestRoutes.exportRequests, ({ body, caller }) =>
    database.transaction(async (transaction) => {
      const requests = await listRequests(transaction, body);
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

  router.registerRoute(cardRequestRoutes.decideRequest, ({ params, body, caller }) =>
    database.transaction((transaction) =>
      decideCardRequest(
        transaction,
        { id: params.id, actorId: caller.id, decision: body },
        context,
      ),
    ),
  );
}
