import { formatTimestamp } from '@guide/core/time';
import { and, eq, lte } from 'drizzle-orm';
import { publishFeedChanges } from '../../infrastructure/feeds';
import { defineCronJob } from '../../infrastructure/jobs';
import { withEventLock } from './event-store';
import { roadEventFeed } from './road-event-feed';
import { roadEvents } from './tables';

/** Keeps the feed small. Clients do not wait for it: they compare `validTo` with their own clock. */
export const expireEventsJob = defineCronJob(
  'expire-road-events',
  '* * * * *',
  ({ database, clock }) =>
    withEventLock(database, async (transaction) => {
      const events = await transaction
        .update(roadEvents)
        .set({ status: 'expired' })
        .where(
          and(
            eq(roadEvents.status, 'active'),
            lte(roadEvents.validTo, formatTimestamp(clock.getTimeMs())),
          ),
        )
        .returning({ id: roadEvents.id });
      await publishFeedChanges(
        transaction,
        roadEventFeed,
        events.map((event) => event.id),
      );
    }),
);
