import { mergeParkingRecords } from '@guide/core/parking';
import type { ServerModule } from '../../server-module';
import { endPushJob } from './end-push';
import { parkingZoneFeed, swappedDayFeed } from './feeds';
import { registerSwappedDayRoutes, registerZoneRoutes } from './moderation-routes';
import { listRecords, registerSessionRoutes } from './session-routes';
import { listVehicles, registerVehicleRoutes } from './vehicle-routes';

export { parkingZoneFeed, parkingZoneView } from './feeds';
export { parkingZoneImporter } from './zone-importer';

export const parkingModule: ServerModule = {
  routeGroups: [
    registerSessionRoutes,
    registerVehicleRoutes,
    registerZoneRoutes,
    registerSwappedDayRoutes,
  ],
  publicFeeds: [parkingZoneFeed, swappedDayFeed],
  jobs: [endPushJob],
  exportAccountData: async (userId, { database }) => ({
    vehicles: await listVehicles(database, userId),
    parkingSessions: mergeParkingRecords(await listRecords(database, userId)),
  }),
};
