import { mergeParkingRecords } from '@guide/core/parking';
import type { ServerModule } from '../../server-module';
import { registerCalendarRoutes } from './calendar-routes';
import { endPushJob } from './end-push';
import { parkingRuleFeed, parkingZoneFeed, swappedDayFeed } from './feeds';
import { registerZoneRoutes } from './moderation-routes';
import { registerRuleRoutes } from './rule-routes';
import { listRecords, registerSessionRoutes } from './session-routes';
import { listVehicles, registerVehicleRoutes } from './vehicle-routes';

export { parkingZoneFeed, parkingZoneView } from './feeds';
export { parkingRuleImporter } from './rule-importer';
export { parkingZoneImporter } from './zone-importer';

export const parkingModule: ServerModule = {
  routeGroups: [
    registerSessionRoutes,
    registerVehicleRoutes,
    registerZoneRoutes,
    registerRuleRoutes,
    registerCalendarRoutes,
  ],
  publicFeeds: [parkingZoneFeed, parkingRuleFeed, swappedDayFeed],
  jobs: [endPushJob],
  exportAccountData: async (userId, { database }) => ({
    vehicles: await listVehicles(database, userId),
    parkingSessions: mergeParkingRecords(await listRecords(database, userId)),
  }),
};
