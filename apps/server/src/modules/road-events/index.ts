import type { ServerModule } from '../../server-module';
import { accountHooks } from './account-hooks';
import { expireEventsJob } from './expire-events-job';
import { registerRoadEventModerationRoutes } from './moderation-routes';
import { roadEventFeed } from './road-event-feed';
import { registerRoadEventRoutes } from './routes';

export { speedCameraImporter } from './camera-importer';
export { createEventRow, roadEventView, saveEvent, withEventLock } from './event-store';
export { applyRoadReview, getReviewVersion } from './reviews';
export { convertToPrivateRoadEvent, roadEventFeed } from './road-event-feed';

export const roadEventsModule: ServerModule = {
  registerRoutes(router, context) {
    registerRoadEventRoutes(router, context);
    registerRoadEventModerationRoutes(router, context);
  },
  publicFeeds: [roadEventFeed],
  jobs: [expireEventsJob],
  ...accountHooks,
};
