import { anonymizeAuditTargets } from '../../infrastructure/audit';
import type { ServerModule } from '../../server-module';
import { cardProgramFeed, registerCardProgramRoutes } from './card-programs';
import { registerCardRequestRoutes } from './card-requests';
import { listOwnRequests, registerOwnRequestRoutes } from './own-requests';

export { cardProgramView, listCardProgramIds } from './card-programs';
export { cardRequestView } from './card-requests';

export const clubModule: ServerModule = {
  routeGroups: [registerCardProgramRoutes, registerOwnRequestRoutes, registerCardRequestRoutes],
  publicFeeds: [cardProgramFeed],
  exportAccountData: async (userId, { database }) => ({
    cardRequests: await listOwnRequests(database, userId),
  }),
  async deleteAccountData(transaction, userId) {
    const requests = await listOwnRequests(transaction, userId);
    await anonymizeAuditTargets(transaction, 'card-request', requests);
  },
};
