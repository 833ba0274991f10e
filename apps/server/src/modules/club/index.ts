import { anonymizeAuditTarget } from '../../audit';
import type { ServerModule } from '../../server-module';
import { cardProgramFeed, registerCardProgramRoutes } from './card-programs';
import { listOwnRequests, registerCardRequestRoutes } from './card-requests';

export const clubModule: ServerModule = {
  registerRoutes(router, context) {
    registerCardProgramRoutes(router, context);
    registerCardRequestRoutes(router, context);
  },
  publicFeeds: [cardProgramFeed],
  exportAccountData: async (userId, { database }) => ({
    cardRequests: await listOwnRequests(database, userId),
  }),
  async deleteAccountData(transaction, userId) {
    for (const { id } of await listOwnRequests(transaction, userId))
      await anonymizeAuditTarget(transaction, id);
  },
};
