import type { ServerModule } from '../../server-module';
import { accountHooks } from './account-hooks';
import { registerSubmissionRoutes } from './routes';

export * from './notify-author';
export * from './removals';
export * from './road-reviews';
export * from './submissions';

export const submissionsModule: ServerModule = {
  routeGroups: [registerSubmissionRoutes],
  ...accountHooks,
};
