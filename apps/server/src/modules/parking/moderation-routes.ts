import { parkingModerationRoutes as routes } from '@guide/core/contracts/parking';
import { formatLocalDate } from '@guide/core/time';
import { and, desc, eq, not } from 'drizzle-orm';
import { recordAuditEntry, type NewAuditEntry } from '../../infrastructure/audit';
import { matchSearchWords, selectPage, type Transaction } from '../../infrastructure/database';
import { writeFeedRows, type PublicFeed } from '../../infrastructure/feeds';
import { createNotFoundError, type Router } from '../../infrastructure/http';
import type { ServerContext } from '../../server-module';
import { convertToParkingZone, parkingZoneFeed, swappedDayFeed } from './feeds';
import { parkingZones, swappedDays } from './tables';

/** Drizzle leaves a column unchanged for `undefined`, but a replacement must clear it. */
const CLEARED_ZONE_COLUMNS = {
  maxMinutes: null,
  billingIncrementMinutes: null,
  minimumMinutes: null,
  paidPeriods: null,
};

/** Writes, publishes and audits a record. Rejects with a 404 problem if the query returns no row. */
function moderateRecord<TRow extends { id: string }>(
  { database, clock }: ServerContext,
  feed: PublicFeed,
  entry: NewAuditEntry,
  buildQuery: (transaction: Transaction) => { execute(): Promise<TRow[]> },
): Promise<TRow> {
  return database.transaction(async (transaction) => {
    const [row] = await writeFeedRows(transaction, feed, buildQuery(transaction));
    if (!row) throw createNotFoundError('Record', entry.targetId);
    await recordAuditEntry(transaction, entry, clock);
    return row;
  });
}

export function registerZoneRoutes(router: Router, context: ServerContext): void {
  const { database, clock } = context;

  router.registerRoute(routes.listZones, async ({ query: { search, offset } }) => {
    const isListed = and(
      not(parkingZones.isRemoved),
      matchSearchWords(search, [parkingZones.code, parkingZones.city]),
    );
    const matches = database.select().from(parkingZones).where(isListed);
    const order = [parkingZones.code, parkingZones.id];
    const { rows, ...page } = await selectPage(database, matches, order, offset);
    return { ...page, zones: rows.map(convertToParkingZone) };
  });

  router.registerRoute(routes.saveZone, async ({ params: { id }, body, caller }) => {
    const { polygon, ...details } = body;
    const values = {
      ...CLEARED_ZONE_COLUMNS,
      ...body,
      dataDate: formatLocalDate(clock.getTimeMs()),
      isEdited: true,
      isRemoved: false,
    };
    const entry = { actorId: caller.id, action: 'parking-zone.save', targetId: id, details };
    const row = await moderateRecord(context, parkingZoneFeed, entry, (transaction) =>
      transaction
        .insert(parkingZones)
        .values({ id, ...values })
        .onConflictDoUpdate({ target: parkingZones.id, set: values })
        .returning(),
    );
    return { zone: convertToParkingZone(row) };
  });

  router.registerRoute(routes.removeZone, async ({ params: { id }, caller }) => {
    const entry = { actorId: caller.id, action: 'parking-zone.remove', targetId: id };
    await moderateRecord(context, parkingZoneFeed, entry, (transaction) =>
      transaction
        .update(parkingZones)
        .set({ isRemoved: true, isEdited: true })
        .where(and(eq(parkingZones.id, id), not(parkingZones.isRemoved)))
        .returning({ id: parkingZones.id }),
    );
  });
}

export function registerSwappedDayRoutes(router: Router, context: ServerContext): void {
  router.registerRoute(routes.listSwappedDays, async () => ({
    swappedDays: await context.database.select().from(swappedDays).orderBy(desc(swappedDays.id)),
  }));

  router.registerRoute(routes.saveSwappedDay, async ({ params: { id }, body, caller }) => {
    const entry = { actorId: caller.id, action: 'swapped-day.save', targetId: id, details: body };
    await moderateRecord(context, swappedDayFeed, entry, (transaction) =>
      transaction
        .insert(swappedDays)
        .values({ id, ...body })
        .onConflictDoUpdate({ target: swappedDays.id, set: body })
        .returning(),
    );
  });

  router.registerRoute(routes.removeSwappedDay, async ({ params: { id }, caller }) => {
    const entry = { actorId: caller.id, action: 'swapped-day.remove', targetId: id };
    await moderateRecord(context, swappedDayFeed, entry, (transaction) =>
      transaction.delete(swappedDays).where(eq(swappedDays.id, id)).returning(),
    );
  });
}
