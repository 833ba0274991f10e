import { formatTimestamp } from '@guide/core/time';
import { and, eq, lte } from 'drizzle-orm';
import { writeFeedRows } from '../../infrastructure/feeds';
import { defineCronJob } from '../../infrastructure/jobs';
import { closeObsoleteReviews } from './reviews';
import { roadEventFeed } from './road-event-feed';
import { EVENT_ID, roadEvents } from './tables';

/** Bounds the feed's size. Clients do not depend on it: they compare `validTo` with their clock. */
export const expireEventsJob = defineCronJob(
  'expire-road-events',
  '* * * * *',
  ({ database, clock }) =>
    database.transaction(async (transaction) => {
      const hasEnded = lte(roadEvents.validTo, formatTimestamp(clock.getTimeMs()));
      const update = transaction
        .update(roadEvents)
        .set({ status: 'expired' })
        .where(and(eq(roadEvents.status, 'active'), hasEnded));
      await writeFeedRows(transaction, roadEventFeed, update.returning({ id: EVENT_ID }));
      await closeObsoleteReviews(transaction);
    }),
);
