import { and, eq, isNotNull } from 'drizzle-orm';
import { isAnyOf } from '../../infrastructure/database';
import { lockFeed } from '../../infrastructure/feeds';
import { defineCronJob } from '../../infrastructure/jobs';
import { placeFeed } from './place-feed';
import { publishPlaces } from './place-writes';
import { places } from './tables';

export const retireEventsJob = defineCronJob(
  'retire-events',
  '*/10 * * * *',
  ({ database, clock }) =>
    database.transaction(async (transaction) => {
      await lockFeed(transaction, placeFeed);
      const eventRows = await transaction
        .select({ id: places.id, event: places.event })
        .from(places)
        .where(and(eq(places.status, 'live'), isNotNull(places.event)));
      // PostgreSQL cannot parse every UTC offset that `endAt` may have.
      const endedIds = eventRows
        .filter(({ event }) => event && Date.parse(event.endAt) <= clock.getTimeMs())
        .map(({ id }) => id);
      const rows = await transaction
        .update(places)
        .set({ status: 'retired' })
        .where(isAnyOf(places.id, endedIds))
        .returning({ id: places.id });
      await publishPlaces(transaction, rows);
    }),
);
