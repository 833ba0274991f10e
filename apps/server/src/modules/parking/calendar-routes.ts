import { parkingModerationRoutes as routes } from '@guide/core/contracts/parking';
import { desc, eq } from 'drizzle-orm';
import { createAuditedHandler, type ModeratorRequest } from '../../infrastructure/audit';
import type { Transaction } from '../../infrastructure/database';
import { writeFeedRows } from '../../infrastructure/feeds';
import { createNotFoundError, type Router } from '../../infrastructure/http';
import type { ServerContext } from '../../server-module';
import { swappedDayFeed } from './feeds';
import { completeYears, swappedDays } from './tables';

async function saveSwappedDay(
  transaction: Transaction,
  { params: { id }, body }: ModeratorRequest<{ body: { isWorkingDay: boolean } }>,
) {
  const upsert = transaction
    .insert(swappedDays)
    .values({ id, ...body })
    .onConflictDoUpdate({ target: swappedDays.id, set: body });
  await writeFeedRows(transaction, swappedDayFeed, upsert.returning());
  return { action: 'swapped-day.save', details: body };
}

async function removeSwappedDay(transaction: Transaction, { params: { id } }: ModeratorRequest) {
  const deletion = transaction.delete(swappedDays).where(eq(swappedDays.id, id)).returning();
  const [row] = await writeFeedRows(transaction, swappedDayFeed, deletion);
  if (!row) throw createNotFoundError('Swapped day', id);
  return { action: 'swapped-day.remove' };
}

async function saveCalendarYear(
  transaction: Transaction,
  { params: { id }, body: { isComplete } }: ModeratorRequest<{ body: { isComplete: boolean } }>,
) {
  const statement = isComplete
    ? transaction.insert(completeYears).values({ id }).onConflictDoNothing().returning()
    : transaction.delete(completeYears).where(eq(completeYears.id, id)).returning();
  await writeFeedRows(transaction, swappedDayFeed, statement);
  return { action: isComplete ? 'calendar-year.complete' : 'calendar-year.reopen' };
}

export function registerCalendarRoutes(router: Router, context: ServerContext): void {
  const { database } = context;
  router.registerRoute(routes.listSwappedDays, async () => ({
    swappedDays: await database.select().from(swappedDays).orderBy(desc(swappedDays.id)),
    completeYears: await database.select().from(completeYears).orderBy(desc(completeYears.id)),
  }));
  router.registerRoute(routes.saveSwappedDay, createAuditedHandler(saveSwappedDay, context));
  router.registerRoute(routes.removeSwappedDay, createAuditedHandler(removeSwappedDay, context));
  router.registerRoute(routes.saveCalendarYear, createAuditedHandler(saveCalendarYear, context));
}
