import { and, eq, not } from 'drizzle-orm';
import { lockFeed } from '../../infrastructure/feeds';
import type { ServerModule } from '../../server-module';
import { deletePhotos, photoView } from '../photos';
import { eraseOwner, placeFeed } from '../places';
import { endPromotions } from '../promotions';
import { recordErasure } from '../submissions';
import { registerPlaceEditRoutes } from './edit-routes';
import { prunePhotosJob, retireEventsJob } from './jobs';
import { IS_ATTACHED } from './photo-references';
import { registerPhotoRoutes } from './photo-routes';
import { registerSubmitRoute } from './submit-content';
import { undoClaim } from './transfer-listing';

export { publishContent } from './publish-content';
export { rebaseContent } from './rebase-content';
export { submitContent } from './submit-content';

/** The operations that span places, promotions, photos and submissions. It has no table. */
export const listingsModule: ServerModule = {
  routeGroups: [registerSubmitRoute, registerPlaceEditRoutes, registerPhotoRoutes],
  jobs: [prunePhotosJob, retireEventsJob],
  accountHookLock: 'places',
  async deleteAccountData(transaction, userId, { clock }) {
    await lockFeed(transaction, placeFeed);
    await endPromotions(transaction, { authorId: userId });
    const { claimedPlaces, deletedPlaces } = await eraseOwner(transaction, userId);
    for (const row of claimedPlaces) await undoClaim(transaction, row, userId, clock);
    for (const { id } of deletedPlaces) await recordErasure(transaction, id);
    await deletePhotos(transaction, and(eq(photoView.authorId, userId), not(IS_ATTACHED)));
  },
};
