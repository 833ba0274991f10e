import type { ServerModule } from '../../server-module';
import { accountHooks } from './account-hooks';
import { pruneContributorsJob } from './contributors/deleted-contributors';
import { registerContributorRoutes } from './contributors/routes';
import { expireEventsJob } from './expire-events-job';
import { createEventPreviewRoute } from './link-preview';
import { registerRoadEventModerationRoutes } from './moderation-routes';
import { roadEventFeed } from './road-event-feed';
import { registerRoadEventRoutes } from './routes';

export { speedCameraImporter } from './camera-importer';
export { convertToModeratedRoadEvent } from './event-rows';
export { createEventRow, roadEventView, saveEvent, withEventLock } from './event-store';
export * from './official-events';
export { applyRoadReview, getReviewVersion } from './reviews';
export { roadEventFeed } from './road-event-feed';

export const roadEventsModule: ServerModule = {
  routeGroups: [
    registerRoadEventRoutes,
    registerRoadEventModerationRoutes,
    registerContributorRoutes,
  ],
  linkPreviews: [createEventPreviewRoute],
  publicFeeds: [roadEventFeed],
  jobs: [expireEventsJob, pruneContributorsJob],
  ...accountHooks,
};
