import { DAY_MS, formatTimestamp } from '@guide/core/time';
import { and, eq, lte, not } from 'drizzle-orm';
import { defineCronJob } from '../../infrastructure/jobs';
import type { ServerModule } from '../../server-module';
import { IS_ATTACHED, IS_SUBMITTED } from './photo-references';
import { exportPhotos } from './photo-store';
import { registerPhotoRoutes } from './routes';
import { photos } from './tables';

export { encodePhoto, encodePhotoVariants } from './encode-photo';

/** A phone may lose its connection between the upload and the submission that uses it. */
const UNUSED_PHOTO_LIFETIME_MS = 7 * DAY_MS;

export const prunePhotosJob = defineCronJob(
  'prune-photos',
  '37 2 * * *',
  async ({ database, clock }) => {
    const isExpired = lte(
      photos.createdAt,
      formatTimestamp(clock.getTimeMs() - UNUSED_PHOTO_LIFETIME_MS),
    );
    await database.delete(photos).where(and(isExpired, not(IS_ATTACHED), not(IS_SUBMITTED)));
  },
);

export const photosModule: ServerModule = {
  registerRoutes: registerPhotoRoutes,
  jobs: [prunePhotosJob],
  exportAccountData: async (userId, { database }) => ({
    listingPhotos: exportPhotos(database, userId),
  }),
  /** Runs after the places module has detached the photos of the member's own listings. */
  async deleteAccountData(transaction, userId) {
    await transaction.delete(photos).where(and(eq(photos.authorId, userId), not(IS_ATTACHED)));
  },
};
