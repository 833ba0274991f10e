import { eq } from 'drizzle-orm';
import type { ServerModule } from '../../server-module';
import { broadcastJob } from './broadcast';
import { promotionFeed } from './promotion-feed';
import { expirePromotionsJob } from './promotion-writes';
import { registerPromotionRoutes } from './routes';
import { promotions } from './tables';

export { createPromotion, deletePromotions, republishPromotions } from './promotion-writes';

export const promotionsModule: ServerModule = {
  registerRoutes: registerPromotionRoutes,
  publicFeeds: [promotionFeed],
  jobs: [broadcastJob, expirePromotionsJob],
  exportAccountData: async (userId, { database }) => ({
    promotions: await database.select().from(promotions).where(eq(promotions.authorId, userId)),
  }),
};
