import type { ServerModule } from '../../server-module';
import { registerQueueRoutes } from './routes';

/** Separate from `moderation`, which the modules that a decision changes depend on. */
export const moderationQueueModule: ServerModule = { registerRoutes: registerQueueRoutes };
