import type { ServerModule } from '../../server-module';
import { pollSourcesJob } from './poll-sources';
import { registerSourceRoutes, sourceAgeGauge } from './status-routes';

export { readContent } from './byte-streams';
export { SOURCE_COMMANDS } from './commands';
export { downloadSource } from './download-source';
export { importRoadEventFile } from './import-road-events';
export { rotateUrlKey } from './source-urls';
export { addSubscription } from './subscriptions';

export const sourcesModule: ServerModule = {
  routeGroups: [registerSourceRoutes],
  jobs: [pollSourcesJob],
  gauges: [sourceAgeGauge],
};
