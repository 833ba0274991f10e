// `@guide/server/data`: what the data tools and benchmarks use without a running server.

// The modules' routes rely on this plugin's additions to Fastify's types.
import type {} from '@fastify/swagger';

export {
  withAdvisoryLock,
  withDatabase,
  withMigratedDatabase,
  type Database,
} from './infrastructure/database';
export { readFeedSnapshot, republishOutdatedRecords } from './infrastructure/feeds';
export { assignCandidates } from './infrastructure/importer';
export { PUBLIC_FEEDS } from './module-list';
export { findLoadedManifest } from './modules/dataset';
export {
  formatDatasetChanges,
  IMPORT_LOCK_NAME,
  loadDataset,
  parseParkingZones,
} from './modules/imports';
export { addSubscription, downloadSource, readContent } from './modules/sources';
export { createPlaceSearch } from './modules/places';
export { runCommand } from './run-command';
export { parseDatabaseUrl } from './settings';
