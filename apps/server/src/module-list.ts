import { accountsModule } from './modules/accounts';
import { cardsModule } from './modules/cards';
import { clubModule } from './modules/club';
import { datasetModule } from './modules/dataset';
import { importsModule } from './modules/imports';
import { moderationModule } from './modules/moderation';
import { moderationQueueModule } from './modules/moderation-queue';
import { photosModule } from './modules/photos';
import { placesModule } from './modules/places';
import { promotionsModule } from './modules/promotions';
import { pushModule } from './modules/push';
import { parkingModule } from './modules/parking';
import { roadEventsModule } from './modules/road-events';
import { systemModule } from './modules/system';
import { tilesModule } from './modules/tiles';
import type { ServerModule } from './server-module';

export const SERVER_MODULES: readonly ServerModule[] = [
  // Account hooks run in this order, so it follows the lock order that `lockFeed` states.
  systemModule,
  datasetModule,
  tilesModule,
  importsModule,
  accountsModule,
  cardsModule,
  pushModule,
  clubModule,
  placesModule,
  photosModule,
  promotionsModule,
  parkingModule,
  roadEventsModule,
  moderationModule,
  moderationQueueModule,
];

export const PUBLIC_FEEDS = SERVER_MODULES.flatMap((module) => module.publicFeeds ?? []);
