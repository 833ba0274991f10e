import type { CardRequest, CardRequestChange, CardRequestContent } from '@guide/core/club';
import { cardRequestRoutes as routes } from '@guide/core/contracts/club';
import { formatTimestamp, type Clock } from '@guide/core/time';
import { and, desc, eq } from 'drizzle-orm';
import { computeVersion } from '../../infrastructure/content-version';
import type { SqlExecutor, Transaction } from '../../infrastructure/database';
import { advanceItemVersion, readItemVersions } from '../../infrastructure/feeds';
import { ProblemError, type Router } from '../../infrastructure/http';
import type { ServerContext } from '../../server-module';
import { lockUser, matchSameMailbox } from '../accounts';
import { cardRequests } from './tables';

const DOCUMENT_NAME = 'card-requests';

export function convertToCardRequest(row: typeof cardRequests.$inferSelect): CardRequest {
  const { userId, cardNumberHash, ...request } = row;
  return {
    ...request,
    cardProgramId: row.cardProgramId ?? undefined,
    reason: row.reason ?? undefined,
    correctedAt: row.correctedAt ?? undefined,
  };
}

export function getContentVersion({
  name,
  postalAddress,
  cardProgramId,
}: CardRequestContent): string {
  return computeVersion([name, postalAddress, cardProgramId]);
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

async function readDocument(executor: SqlExecutor, userId: string) {
  return {
    versions: await readItemVersions(executor, { name: DOCUMENT_NAME, userId }),
    requests: await listOwnRequests(executor, userId),
  };
}

/** A change that the stored request already reflects is a retry, so it succeeds after a decision too. */
async function writeChange(
  transaction: Transaction,
  userId: string,
  { id, content }: CardRequestChange,
  clock: Clock,
): Promise<void> {
  const isRequest = and(eq(cardRequests.id, id), eq(cardRequests.userId, userId));
  const [row] = await transaction.select().from(cardRequests).where(isRequest);
  const timestamp = formatTimestamp(clock.getTimeMs());
  if (!row) {
    if (!content) return;
    const { rowCount } = await transaction
      .insert(cardRequests)
      .values({ ...content, id, userId, createdAt: timestamp })
      .onConflictDoNothing();
    const isOpen = and(
      matchSameMailbox(cardRequests.userId, userId),
      eq(cardRequests.status, 'requested'),
    );
    if (rowCount && (await transaction.$count(cardRequests, isOpen)) === 1) return;
    const detail = `The mailbox of member ${userId} has an open request`;
    throw new ProblemError(409, 'card-request-open', detail);
  }

  if (content && getContentVersion(content) === getContentVersion(convertToCardRequest(row)))
    return;
  if (row.status !== 'requested')
    throw new ProblemError(409, 'already-decided', `Card request ${id} is ${row.status}`);
  if (content) {
    const values = {
      ...content,
      cardProgramId: content.cardProgramId ?? null,
      correctedAt: timestamp,
    };
    await transaction.update(cardRequests).set(values).where(isRequest);
  } else {
    await transaction.delete(cardRequests).where(isRequest);
  }
}

function changeRequest(
  userId: string,
  change: CardRequestChange,
  { database, clock }: ServerContext,
) {
  return database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    if (await advanceItemVersion(transaction, { name: DOCUMENT_NAME, userId }, change, clock))
      await writeChange(transaction, userId, change, clock);
    return readDocument(transaction, userId);
  });
}

export function registerOwnRequestRoutes(router: Router, context: ServerContext): void {
  router.registerRoute(routes.listOwnRequests, ({ caller }) =>
    readDocument(context.database, caller.id),
  );
  router.registerRoute(routes.createRequest, async ({ body, caller }) => {
    const { id, version, ...content } = body;
    const document = await changeRequest(caller.id, { id, content, version }, context);
    return { ...document, request: document.requests.find((request) => request.id === id) };
  });
  router.registerRoute(
    routes.cancelRequest,
    ({ params, query, caller }) =>
      changeRequest(caller.id, { ...params, ...query, content: null }, context),
    { allowsSuspendedCaller: true },
  );
}
