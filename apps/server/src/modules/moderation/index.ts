import type { ServerModule } from '../../server-module';
import { registerQueueRoutes } from './routes';

export const moderationModule: ServerModule = { routeGroups: [registerQueueRoutes] };
