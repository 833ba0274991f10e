import type { ApiClient } from '@guide/core/api';
import { deleteValue, type Database } from '@guide/replica/sqlite';
import type { StreetNetwork } from '@guide/streets';
import type { AddressIndex } from '@guide/streets/addresses';
import type { i18n as I18n } from 'i18next';
import type { PlatformServices } from '../platform/platform-services';
import { openMemberData, type MemberData } from '../session/member-data';
import { openSessionManager, type SessionManager } from '../session/session-manager';
import { openPersistentStore, type PersistentStore } from '../storage/persistent-store';
import { QUERY_CACHE_KEY } from '../storage/public-database';
import { openUserDatabase } from '../storage/user-database';
import { createConnectivityMonitor, type ConnectivityMonitor } from '../sync/connectivity-monitor';
import { openOutbox, type Outbox } from '../sync/outbox';
import { createSyncScheduler, type SyncScheduler } from '../sync/sync-scheduler';
import { openInstalledMap, type InstalledMap } from './installed-map';
import { startLocalization } from './localization';
import { startLocationTracker, type LocationTracker } from './location-tracker';
import { createPlaceRepository, type PlaceRepository } from './place-repository';
import { openPublicData, type PublicData } from './public-data';
import { openReferenceClock, type ReferenceClock } from './reference-clock';
import { settingsSchema, type Settings } from './settings';

/** The infrastructure on which each feature builds its service. */
export interface RuntimeContext {
  platform: PlatformServices;
  userDatabase: Database;
  publicData: PublicData;
  places: PlaceRepository;
  settings: PersistentStore<Settings>;
  i18n: I18n;
  referenceClock: ReferenceClock;
  connectivity: ConnectivityMonitor;
  session: SessionManager;
  memberData: MemberData;
  api: ApiClient;
  sync: SyncScheduler;
  outbox: Outbox;
  location: LocationTracker;
  installedMap: InstalledMap;
  /** Opens the installed map's street file on first use. */
  loadStreetNetwork: () => Promise<StreetNetwork>;
  /** Loads its search index on first use. Loading pauses in the background on Android. */
  loadAddressIndex: () => Promise<AddressIndex>;
  /** Registers a cleanup function. They run in reverse order when the runtime is disposed. */
  addDisposer: (dispose: () => void | Promise<void>) => void;
}

export async function createRuntimeContext(
  platform: PlatformServices,
  addDisposer: RuntimeContext['addDisposer'],
): Promise<RuntimeContext> {
  const userDatabase = await openUserDatabase(platform.databases);
  addDisposer(() => userDatabase.closeConnection());
  const settings = await openPersistentStore(userDatabase, 'settings', settingsSchema);
  const referenceClock = await openReferenceClock(platform, userDatabase);
  const connectivity = createConnectivityMonitor(referenceClock.fetch);
  const sync = createSyncScheduler(platform, () => connectivity.store.getState().isUpdateRequired);
  const session = await openSessionManager({
    userDatabase,
    secureStorage: platform.secureStorage,
    sync,
    clientOptions: {
      baseUrl: platform.apiUrl,
      fetch: connectivity.fetch,
      appVersion: platform.application.version,
      onItemsSkipped: connectivity.markRecordsSkipped,
    },
  });
  const manifest = await platform.dataset.readManifest();
  const installedMap = await openInstalledMap(platform, userDatabase, manifest);
  const publicData = await openPublicData(
    platform,
    session.api,
    sync,
    referenceClock,
    manifest.bundleId,
  );
  addDisposer(() => publicData.database.closeConnection());
  if (publicData.hasSkippedRecords()) connectivity.markRecordsSkipped();
  session.addDeletionListener(() => deleteValue(publicData.database, QUERY_CACHE_KEY));
  const memberData = await openMemberData({
    userDatabase,
    session,
    sync,
    reportError: platform.reportError,
  });

  return {
    platform,
    userDatabase,
    publicData,
    places: createPlaceRepository(publicData.database, platform.clock),
    settings,
    i18n: await startLocalization(platform, settings.store, addDisposer),
    referenceClock,
    connectivity,
    session,
    memberData,
    api: session.api,
    sync,
    outbox: await openOutbox({ userDatabase, session, memberData, sync }),
    location: await startLocationTracker(platform, addDisposer),
    installedMap,
    loadStreetNetwork: installedMap.loadStreetNetwork,
    loadAddressIndex: installedMap.loadAddressIndex,
    addDisposer,
  };
}
