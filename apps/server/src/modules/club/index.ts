import type { ServerModule } from '../../server-module';
import { cardProgramFeed, registerCardProgramRoutes } from './card-programs';

export const clubModule: ServerModule = {
  registerRoutes(router, context) {
    registerCardProgramRoutes(router, context);
  },
  publicFeeds: [cardProgramFeed],
};
