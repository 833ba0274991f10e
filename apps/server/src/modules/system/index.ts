import { pruneFeedsJob } from '../../feeds';
import { pruneRateLimitsJob } from '../../rate-limits';
import type { ServerModule } from '../../server-module';
import { registerSystemRoutes } from './routes';

export const systemModule: ServerModule = {
  registerRoutes: registerSystemRoutes,
  jobs: [pruneFeedsJob, pruneRateLimitsJob],
};
