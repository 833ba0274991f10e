import type { ApiClient } from '@guide/core/api';
import { MINUTE_MS, type Clock } from '@guide/core/time';
import { PUBLIC_FEEDS } from '@guide/replica/feeds';
import { createStore } from 'zustand/vanilla';
import type { PlatformServices } from '../platform/platform-services';
import { openPublicDatabase } from '../storage/public-database';
import { openFeedReplica, openInMemoryFeedReplica } from '../sync/feed-replica';
import type { SyncScheduler } from '../sync/sync-scheduler';

const REFERENCE_DATA_INTERVAL_MS = 5 * MINUTE_MS;

export type PublicData = Awaited<ReturnType<typeof openPublicData>>;

export async function openPublicData(
  platform: PlatformServices,
  api: ApiClient,
  sync: SyncScheduler,
  referenceClock: Clock,
  bundleId: string,
) {
  const { database, roadEvents, ...referenceFeeds } = await openPublicDatabase(
    platform,
    bundleId,
    async (database) => {
      const context = { api, database, platform, referenceClock };
      return {
        database,
        roadEvents: await openInMemoryFeedReplica(context, PUBLIC_FEEDS.roadEvents),
        places: await openFeedReplica(context, PUBLIC_FEEDS.places),
        parkingZones: await openInMemoryFeedReplica(context, PUBLIC_FEEDS.parkingZones),
        parkingRules: await openInMemoryFeedReplica(context, PUBLIC_FEEDS.parkingRules),
        swappedDays: await openInMemoryFeedReplica(context, PUBLIC_FEEDS.swappedDays),
        promotions: await openInMemoryFeedReplica(context, PUBLIC_FEEDS.promotions),
        cardPrograms: await openInMemoryFeedReplica(context, PUBLIC_FEEDS.cardPrograms),
      };
    },
  );

  // Unlike an age by the present time, this one is not high between a launch and its first poll.
  const lastPollStore = createStore(() => ({ dataAgeMs: 0 }));
  const recordPoll = () =>
    lastPollStore.setState({
      dataAgeMs: Math.abs(platform.clock.getTimeMs() - roadEvents.store.getState().syncedAtMs),
    });
  sync.registerTask({
    intervalMs: 0,
    synchronizeData: () => roadEvents.synchronizeData().finally(recordPoll),
  });
  for (const { synchronizeData } of Object.values(referenceFeeds)) {
    sync.registerTask({ intervalMs: REFERENCE_DATA_INTERVAL_MS, synchronizeData });
  }
  const hasSkippedRecords = () =>
    [roadEvents, ...Object.values(referenceFeeds)].some(
      ({ store }) => store.getState().skippedByVersion === platform.application.version,
    );
  return { database, hasSkippedRecords, lastPollStore, roadEvents, ...referenceFeeds };
}
