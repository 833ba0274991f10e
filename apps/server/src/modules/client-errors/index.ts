import type { ServerModule } from '../../server-module';
import { pruneClientErrorsJob } from './error-store';
import { registerClientErrorRoutes } from './routes';

export const clientErrorsModule: ServerModule = {
  routeGroups: [registerClientErrorRoutes],
  jobs: [pruneClientErrorsJob],
};
