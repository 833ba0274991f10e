import type { ServerModule } from '../../server-module';
import { registerPlaceEditRoutes } from './edit-routes';
import { listOwnPlaces, registerPlaceListRoutes } from './list-routes';
import { releaseOwnedPlaces } from './ownership';
import { placeFeed } from './place-feed';
import { retireEventsJob } from './retire-events-job';

export { applyPlaceSubmission } from './apply-submission';
export { placeFeed } from './place-feed';
export { createPlace, getPlaceVersion, removeAcceptedProgram, updatePlace } from './place-writes';
export { convertToPlace } from './tables';

export const placesModule: ServerModule = {
  registerRoutes(router, context) {
    registerPlaceListRoutes(router, context);
    registerPlaceEditRoutes(router, context);
  },
  publicFeeds: [placeFeed],
  jobs: [retireEventsJob],
  exportAccountData: async (userId, { database }) => ({
    listings: await listOwnPlaces(database, userId),
  }),
  deleteAccountData: releaseOwnedPlaces,
};
