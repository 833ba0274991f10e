import { accountsModule } from './modules/accounts';
import { roadEventsModule } from './modules/road-events';
import { systemModule } from './modules/system';
import type { ServerModule } from './server-module';

export const SERVER_MODULES: readonly ServerModule[] = [
  // Account hooks run in this order.
  systemModule,
  accountsModule,
  roadEventsModule,
];

export const PUBLIC_FEEDS = SERVER_MODULES.flatMap((module) => module.publicFeeds ?? []);
