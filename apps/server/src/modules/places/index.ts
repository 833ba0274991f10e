import type { ServerModule } from '../../server-module';
import { placeFeed } from './place-feed';
import { releaseOwnedPlaces, retireEventsJob } from './place-writes';
import { listOwnPlaces, registerPlaceRoutes } from './routes';

export { applyPlaceSubmission } from './apply-submission';
export { convertToPlace, placeFeed } from './place-feed';
export { createPlace, removeAcceptedProgram, updatePlace } from './place-writes';

export const placesModule: ServerModule = {
  registerRoutes: registerPlaceRoutes,
  publicFeeds: [placeFeed],
  jobs: [retireEventsJob],
  exportAccountData: async (userId, { database }) => ({
    listings: await listOwnPlaces(database, userId),
  }),
  deleteAccountData: releaseOwnedPlaces,
};
