import type { ServerModule } from '../../server-module';
import { registerAuditRoutes } from './audit-routes';
import { registerQueueRoutes } from './routes';

/** Separate from `moderation`, which the modules that a decision changes depend on. */
export const moderationQueueModule: ServerModule = {
  registerRoutes(router, context) {
    registerQueueRoutes(router, context);
    registerAuditRoutes(router, context);
  },
};
