import type { ServerModule } from '../../server-module';
import { parkingZoneFeed, swappedDayFeed } from './feeds';
import { registerSwappedDayRoutes, registerZoneRoutes } from './moderation-routes';
import { listVehicles, registerVehicleRoutes } from './vehicle-routes';

export { parkingZoneFeed };

export const parkingModule: ServerModule = {
  registerRoutes(router, context) {
    registerVehicleRoutes(router, context);
    registerZoneRoutes(router, context);
    registerSwappedDayRoutes(router, context);
  },
  publicFeeds: [parkingZoneFeed, swappedDayFeed],
  exportAccountData: async (userId, { database }) => ({
    vehicles: await listVehicles(database, userId),
  }),
};
