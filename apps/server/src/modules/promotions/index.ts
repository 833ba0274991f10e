import type { ServerModule } from '../../server-module';
import { broadcastJob } from './broadcast';
import { listOwnPromotions, promotionFeed } from './promotion-feed';
import { expirePromotionsJob } from './promotion-writes';
import { registerPromotionRoutes } from './routes';

export { createPromotion, endPromotions, republishPromotions } from './promotion-writes';

export const promotionsModule: ServerModule = {
  routeGroups: [registerPromotionRoutes],
  publicFeeds: [promotionFeed],
  jobs: [broadcastJob, expirePromotionsJob],
  exportAccountData: async (userId, { database }) => ({
    promotions: await listOwnPromotions(database, userId),
  }),
};
