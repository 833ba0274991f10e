import { randomUUID } from 'node:crypto';
import {
  cardRequestRoutes,
  type CardRequest,
  type CardRequestDecision,
  type CardRequestFilter,
  type ModeratedCardRequest,
} from '@guide/core/club';
import { PAGE_SIZE } from '@guide/core/paging';
import { formatTimestamp } from '@guide/core/time';
import { and, asc, count, desc, eq } from 'drizzle-orm';
import { recordAuditEntry } from '../../audit';
import { matchSearchWords, type SqlExecutor, type Transaction } from '../../database';
import { ProblemError, type Router } from '../../http';
import type { ServerContext } from '../../server-module';
import { users } from '../accounts/tables';
import { addIssuedCard } from '../cards';
import { enqueuePush, type PushContent } from '../push';
import { cardPrograms, cardRequests } from './tables';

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

const IS_REQUESTER = eq(users.id, cardRequests.userId);

function matchFilter({ status, search }: CardRequestFilter) {
  return and(
    eq(cardRequests.status, status ?? 'requested'),
    matchSearchWords(search, [cardRequests.name, cardRequests.postalAddress, users.email]),
  );
}

/** Lists every match, or the page that starts at `filter.offset`. */
async function listRequests(
  executor: SqlExecutor,
  filter: CardRequestFilter,
): Promise<ModeratedCardRequest[]> {
  const { status, offset } = filter;
  const query = executor
    .select({ request: cardRequests, email: users.email })
    .from(cardRequests)
    .innerJoin(users, IS_REQUESTER)
    .where(matchFilter(filter))
    .orderBy((status ? desc : asc)(cardRequests.createdAt), cardRequests.id);
  const rows = await (offset === undefined ? query : query.offset(offset).limit(PAGE_SIZE));
  return rows.map(({ request, email }) => ({ ...convertToCardRequest(request), email }));
}

function createDecisionPush(decision: CardRequestDecision): Pick<PushContent, 'path' | 'texts'> {
  if (decision.status === 'rejected') {
    return {
      path: '/card-request',
      texts: {
        hu: { title: 'Elutasítottuk a kártyaigénylésedet', body: decision.reason },
        en: { title: 'Your card request was rejected', body: decision.reason },
      },
    };
  }
  return {
    path: '/cards',
    texts: {
      hu: {
        title: 'Postáztuk a kedvezménykártyádat',
        body: 'A kártyáid között már most használhatod.',
      },
      en: {
        title: 'Your discount card is in the post',
        body: 'You can already use it from your cards.',
      },
    },
  };
}

async function decideRequest(
  transaction: Transaction,
  id: string,
  decision: CardRequestDecision,
  context: ServerContext,
) {
  const reason = decision.status === 'rejected' ? decision.reason : null;
  const [request] = await transaction
    .update(cardRequests)
    .set({ status: decision.status, reason })
    .where(and(eq(cardRequests.id, id), eq(cardRequests.status, 'requested')))
    .returning();
  if (!request) throw new ProblemError(409, 'already-decided', `Card request ${id} is not open`);
  const { userId } = request;

  if (decision.status === 'sent') {
    const { cardProgramId, cardNumber } = decision;
    const [program] = await transaction
      .select()
      .from(cardPrograms)
      .where(eq(cardPrograms.id, cardProgramId));
    if (!program)
      throw new ProblemError(
        422,
        'unknown-card-program',
        `cardProgramId ${cardProgramId} does not exist`,
      );
    // The number is stored in the wallet only, where it is encrypted.
    await addIssuedCard(context, transaction, {
      id: randomUUID(),
      userId,
      cardProgramId,
      name: program.name,
      color: program.color,
      barcodeValue: cardNumber,
      barcodeFormat: 'code128',
    });
  }
  await enqueuePush(
    transaction,
    { userId, channel: 'moderation', ...createDecisionPush(decision) },
    context.clock,
  );
  return request;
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
    const [matches] = await database
      .select({ totalCount: count() })
      .from(cardRequests)
      .innerJoin(users, IS_REQUESTER)
      .where(matchFilter(query));
    return {
      requests: await listRequests(database, { offset: 0, ...query }),
      totalCount: matches?.totalCount ?? 0,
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
    database.transaction(async (transaction) => {
      const { id, reason } = await decideRequest(transaction, params.id, body, context);
      const action = body.status === 'sent' ? 'card-request.send' : 'card-request.reject';
      await recordAuditEntry(
        transaction,
        { actorId: caller.id, action, targetId: id, reason },
        clock,
      );
    }),
  );
}
