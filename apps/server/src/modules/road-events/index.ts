import type { ServerModule } from '../../server-module';
import { roadEventFeed } from './road-event-feed';

export { roadEventFeed };

export const roadEventsModule: ServerModule = {
  publicFeeds: [roadEventFeed],
};
