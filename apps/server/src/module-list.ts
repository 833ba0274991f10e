import { accountsModule } from './modules/accounts';
import { auditModule } from './modules/audit';
import { cardsModule } from './modules/cards';
import { clientErrorsModule } from './modules/client-errors';
import { clubModule } from './modules/club';
import { datasetModule } from './modules/dataset';
import { importsModule } from './modules/imports';
import { listingsModule } from './modules/listings';
import { moderationModule } from './modules/moderation';
import { parkingModule } from './modules/parking';
import { photosModule } from './modules/photos';
import { placesModule } from './modules/places';
import { promotionsModule } from './modules/promotions';
import { pushModule } from './modules/push';
import { roadEventsModule } from './modules/road-events';
import { sourcesModule } from './modules/sources';
import { submissionsModule } from './modules/submissions';
import { systemModule } from './modules/system';
import type { ServerModule } from './server-module';

export const SERVER_MODULES: readonly ServerModule[] = [
  accountsModule,
  auditModule,
  cardsModule,
  clientErrorsModule,
  clubModule,
  datasetModule,
  importsModule,
  listingsModule,
  moderationModule,
  parkingModule,
  photosModule,
  placesModule,
  promotionsModule,
  pushModule,
  roadEventsModule,
  sourcesModule,
  submissionsModule,
  systemModule,
];

export const PUBLIC_FEEDS = SERVER_MODULES.flatMap((module) => module.publicFeeds ?? []);
