import type { ServerModule } from '../../server-module';
import { listOwnPlaces, registerPlaceListRoutes } from './list-routes';
import { placeFeed } from './place-feed';

export { recordCorrection, recordOwnerEdit } from './claims';
export { eraseOwner, revertTransfer, transferPlace } from './ownership';
export { convertToPlace, placeFeed } from './place-feed';
export * from './place-importer';
export { createPlaceSearch } from './place-matcher';
export * from './place-store';

export const placesModule: ServerModule = {
  routeGroups: [registerPlaceListRoutes],
  publicFeeds: [placeFeed],
  exportAccountData: async (userId, { database }) => ({
    listings: await listOwnPlaces(database, userId),
  }),
};
