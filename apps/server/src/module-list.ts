import { accountsModule } from './modules/accounts';
import { auditModule } from './modules/audit';
import { cardsModule } from './modules/cards';
import { clubModule } from './modules/club';
import { datasetModule } from './modules/dataset';
import { importsModule } from './modules/imports';
import { moderationModule } from './modules/moderation';
import { parkingModule } from './modules/parking';
import { photosModule } from './modules/photos';
import { placesModule } from './modules/places';
import { promotionsModule } from './modules/promotions';
import { pushModule } from './modules/push';
import { roadEventsModule } from './modules/road-events';
import { submissionsModule } from './modules/submissions';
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
  submissionsModule,
  moderationModule,
  auditModule,
];

export const PUBLIC_FEEDS = SERVER_MODULES.flatMap((module) => module.publicFeeds ?? []);
