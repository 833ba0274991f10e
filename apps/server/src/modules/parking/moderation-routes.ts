import { isDeepStrictEqual } from 'node:util';
import { parkingModerationRoutes as routes } from '@guide/core/contracts/parking';
import type { ParkingZoneInput } from '@guide/core/parking';
import { createSearchKey } from '@guide/core/text';
import { formatLocalDate } from '@guide/core/time';
import { and, eq, ilike, ne, not } from 'drizzle-orm';
import type { z } from 'zod';
import { createAuditedHandler, type ModeratorRequest } from '../../infrastructure/audit';
import { assertExpectedVersion, computeVersion } from '../../infrastructure/content-version';
import {
  getSingleRow,
  matchSearchWords,
  selectPage,
  type Transaction,
} from '../../infrastructure/database';
import { lockFeed, writeFeedRows } from '../../infrastructure/feeds';
import { createNotFoundError, ProblemError, type Router } from '../../infrastructure/http';
import type { ServerContext } from '../../server-module';
import { convertToParkingZone, parkingZoneFeed } from './feeds';
import { parkingZones } from './tables';

/** Drizzle leaves a column unchanged for `undefined`, but a replacement must clear it. */
const CLEARED_ZONE_COLUMNS = {
  maxMinutes: null,
  billingIncrementMinutes: null,
  minimumMinutes: null,
  paidPeriods: null,
  unknownDayTypes: null,
};

/** A code identifies one zone in its city, and one among the zones that share an SMS number. */
async function assertCodeUnused(transaction: Transaction, id: string, zone: ParkingZoneInput) {
  const rows = await transaction
    .select({ city: parkingZones.city, smsNumber: parkingZones.smsNumber })
    .from(parkingZones)
    .where(
      and(
        ilike(parkingZones.code, zone.code),
        ne(parkingZones.id, id),
        not(parkingZones.isRemoved),
      ),
    );
  const conflict = rows.find(
    ({ city, smsNumber }) =>
      smsNumber === zone.smsNumber || createSearchKey(city) === createSearchKey(zone.city),
  );
  if (!conflict) return;
  throw new ProblemError(
    409,
    'zone-code-in-use',
    `code ${zone.code} is in use in ${conflict.city}`,
  );
}

function convertToModeratedZone(row: typeof parkingZones.$inferSelect) {
  const zone = convertToParkingZone(row);
  return { ...zone, version: computeVersion(zone) };
}

async function saveZone(
  transaction: Transaction,
  {
    params: { id },
    body: { expectedVersion, ...body },
  }: ModeratorRequest<{ body: z.output<typeof routes.saveZone.body> }>,
  { clock }: ServerContext,
) {
  const { polygon, ...details } = body;
  const content = { ...CLEARED_ZONE_COLUMNS, ...body };
  await lockFeed(transaction, parkingZoneFeed);
  const [row] = await transaction.select().from(parkingZones).where(eq(parkingZones.id, id));
  const version = row && !row.isRemoved ? convertToModeratedZone(row).version : undefined;
  assertExpectedVersion(expectedVersion, { name: 'Parking zone', id, version });
  const changedFields = (Object.keys(content) as (keyof typeof content)[]).filter(
    (field) => !isDeepStrictEqual(content[field], row?.[field] ?? null),
  );
  if (changedFields.some((field) => ['code', 'city', 'smsNumber'].includes(field))) {
    await assertCodeUnused(transaction, id, body);
  }
  const values = {
    ...content,
    // Moving a corner must not make an old tariff read as today's.
    ...(changedFields.includes('tariffPerHour') && {
      dataDate: formatLocalDate(clock.getTimeMs()),
    }),
    editedFields: [...new Set([...(row?.editedFields ?? []), ...changedFields])].sort(),
    isEdited: true,
    isRemoved: false,
  };
  const upsert = transaction
    .insert(parkingZones)
    .values({ id, ...values })
    .onConflictDoUpdate({ target: parkingZones.id, set: values });
  await writeFeedRows(transaction, parkingZoneFeed, upsert.returning());
  return { action: 'parking-zone.save', details };
}

async function removeZone(transaction: Transaction, { params: { id } }: ModeratorRequest) {
  const update = transaction
    .update(parkingZones)
    .set({ isRemoved: true, isEdited: true })
    .where(and(eq(parkingZones.id, id), not(parkingZones.isRemoved)));
  const [row] = await writeFeedRows(transaction, parkingZoneFeed, update.returning());
  if (!row) throw createNotFoundError('Parking zone', id);
  return { action: 'parking-zone.remove' };
}

export function registerZoneRoutes(router: Router, context: ServerContext): void {
  const { database } = context;

  router.registerRoute(routes.listZones, async ({ query: { search, offset } }) => {
    const isListed = and(
      not(parkingZones.isRemoved),
      matchSearchWords(search, [parkingZones.code, parkingZones.city]),
    );
    const matches = database.select().from(parkingZones).where(isListed);
    const order = [parkingZones.code, parkingZones.id];
    const { rows, ...page } = await selectPage(database, matches, order, offset);
    return { ...page, zones: rows.map(convertToModeratedZone) };
  });

  router.registerRoute(routes.getZone, async ({ params: { id } }) => {
    const isMatch = and(eq(parkingZones.id, id), not(parkingZones.isRemoved));
    const [row] = await database.select().from(parkingZones).where(isMatch);
    if (!row) throw createNotFoundError('Parking zone', id);
    return { zone: convertToModeratedZone(row) };
  });

  router.registerRoute(routes.saveZone, async (request) => {
    await createAuditedHandler(saveZone, context)(request);
    const isSaved = eq(parkingZones.id, request.params.id);
    const rows = await database.select().from(parkingZones).where(isSaved);
    return { zone: convertToParkingZone(getSingleRow(rows)) };
  });
  router.registerRoute(routes.removeZone, createAuditedHandler(removeZone, context));
}
