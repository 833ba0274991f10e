import type { ServerModule } from '../../server-module';
import { pollSourcesJob } from './poll-sources';
import { registerSourceRoutes, sourceAgeGauge } from './status-routes';

export { SOURCE_COMMANDS } from './commands';
export { importRoadEventFile } from './import-road-events';
export { addSubscription } from './subscriptions';

export const sourcesModule: ServerModule = {
  routeGroups: [registerSourceRoutes],
  jobs: [pollSourcesJob],
  gauges: [sourceAgeGauge],
};
