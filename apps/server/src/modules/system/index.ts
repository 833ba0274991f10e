import { pruneFeedsJob } from '../../infrastructure/feeds';
import { pruneRateLimitsJob } from '../../infrastructure/rate-limits';
import type { ServerModule } from '../../server-module';
import { SYSTEM_GAUGES } from './gauges';
import { registerSystemRoutes } from './routes';

export const systemModule: ServerModule = {
  routeGroups: [registerSystemRoutes],
  jobs: [pruneFeedsJob, pruneRateLimitsJob],
  gauges: SYSTEM_GAUGES,
};
