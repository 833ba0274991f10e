import { DAY_MS, formatTimestamp } from '@guide/core/time';
import { and, lte, not } from 'drizzle-orm';
import { defineCronJob } from '../../infrastructure/jobs';
import { deletePhotos, photoView } from '../photos';
import { retireEndedEvents } from '../places';
import { republishPromotions } from '../promotions';
import { IS_ATTACHED, IS_REPLACED, IS_SUBMITTED } from './photo-references';

/** A client may go offline between an upload and the submission that refers to it. */
const UNUSED_PHOTO_LIFETIME_MS = 7 * DAY_MS;

export const prunePhotosJob = defineCronJob('prune-photos', '37 2 * * *', ({ database, clock }) => {
  const maxCreatedAt = formatTimestamp(clock.getTimeMs() - UNUSED_PHOTO_LIFETIME_MS);
  const isExpired = lte(photoView.createdAt, maxCreatedAt);
  return deletePhotos(
    database,
    and(isExpired, not(IS_ATTACHED), not(IS_SUBMITTED), not(IS_REPLACED)),
  );
});

export const retireEventsJob = defineCronJob('retire-events', '*/10 * * * *', (context) =>
  context.database.transaction(async (transaction) => {
    await republishPromotions(transaction, await retireEndedEvents(transaction, context.clock));
  }),
);
