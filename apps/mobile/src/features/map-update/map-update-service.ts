import { ApiError, NetworkError } from '@guide/core/api';
import { createSerialQueue } from '@guide/core/async';
import { mapReleaseRoutes, type MapFile, type MapRelease } from '@guide/core/contracts/map-release';
import { MINUTE_MS, timestampSchema } from '@guide/core/time';
import { StreetFileError } from '@guide/streets';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { RuntimeContext } from '../../runtime/runtime-context';
import { openPersistentStore } from '../../storage/persistent-store';
import type { DriveService } from '../drive/runtime';
import { downloadChunk, findMissingChunks, sumSizeBytes } from './map-chunks';

const CHECK_INTERVAL_MS = 5 * MINUTE_MS;
/** A download leaves this much of the disk to cards, parking sessions and the feeds. */
const RESERVED_BYTES = 50e6;
/**
 * The default subnets of home routers, since expo-network does not say whether a network is metered.
 * An iPhone's hotspot uses 172.20.10.x, and Android's 192.168.43.x or a random subnet.
 */
const ROUTER_ADDRESS_PATTERN = /^192\.168\.(0|1|100)\./;

/** Every status but `idle` means that a newer map exists. `progress` is from 0 to 1. */
type MapUpdateState =
  | { status: 'idle' | 'failed' | 'appOutdated' }
  | { status: 'downloading' | 'paused'; progress: number }
  | { status: 'available'; sizeBytes: number }
  | { status: 'diskFull'; missingBytes: number };

const unreadableReleaseSchema = z.object({
  publishedAt: timestampSchema.optional(),
  appVersion: z.string().optional(),
});

export type MapUpdateService = Awaited<ReturnType<typeof createMapUpdateService>>;

/** Downloads and installs a newer map, on Wi-Fi that is not a hotspot and while drive mode is off. */
export async function createMapUpdateService(context: RuntimeContext, drive: DriveService) {
  const { api, installedMap } = context;
  const { application, device, mapStorage, reportError } = context.platform;
  const unreadableRelease = await openPersistentStore(
    context.userDatabase,
    'unreadable-map-release',
    unreadableReleaseSchema,
  );
  const store = createStore<MapUpdateState>(() => ({ status: 'idle' }));
  const enqueueTask = createSerialQueue();
  let isDisposed = false;
  let approvedAddress: string | null = null;

  /** A drive also pauses the download: alerts need the thread, and a car's Wi-Fi is mobile data. */
  async function isUpdateAllowed(): Promise<boolean> {
    const isOnWifi = (await device.getWifiAddress()) !== null;
    return isOnWifi && !isDisposed && drive.store.getState().startedAtMs === null;
  }

  async function needsApproval(): Promise<boolean> {
    const address = await device.getWifiAddress();
    return address !== null && address !== approvedAddress && !ROUTER_ADDRESS_PATTERN.test(address);
  }

  async function deleteUnusedFiles(pendingFiles: readonly MapFile[] = []): Promise<void> {
    const { files } = installedMap.store.getState();
    const usedFiles = [...(files ? Object.values(files) : []), ...pendingFiles];
    for (const fileName of (await mapStorage.listFileSizes()).keys()) {
      if (!usedFiles.some(({ sha256 }) => sha256 === fileName))
        await mapStorage.deleteFile(fileName);
    }
  }

  /** If the rest of `files` does not fit on the disk, deletes the part that was downloaded. */
  async function abandonIfDiskFull(files: readonly MapFile[]): Promise<MapUpdateState | null> {
    const sizeByName = await mapStorage.listFileSizes();
    const storedBytes = files.reduce((sum, { sha256 }) => sum + (sizeByName.get(sha256) ?? 0), 0);
    const requiredBytes = sumSizeBytes(files) - storedBytes + RESERVED_BYTES;
    const missingBytes = requiredBytes - (await mapStorage.getFreeBytes());
    if (missingBytes <= 0) return null;
    await deleteUnusedFiles();
    return { status: 'diskFull', missingBytes };
  }

  async function downloadAndInstall(release: MapRelease): Promise<MapUpdateState> {
    const files = Object.values(release.files);
    const missingChunks = await findMissingChunks(mapStorage, files);
    for (const [index, chunk] of missingChunks.entries()) {
      const sizeBytes = sumSizeBytes(missingChunks.slice(index));
      const progress = 1 - sizeBytes / sumSizeBytes(files);
      if (await needsApproval()) return { status: 'available', sizeBytes };
      if (!(await isUpdateAllowed())) return { status: 'paused', progress };
      store.setState({ status: 'downloading', progress }, true);
      await downloadChunk(api, mapStorage, chunk);
    }
    const lostChunks = await findMissingChunks(mapStorage, files);
    if (lostChunks.length > 0)
      throw new Error(`${lostChunks.length} map chunks fail their hash after being written`);

    const commitRelease = await installedMap.prepareRelease(release);
    if (!(await isUpdateAllowed())) return { status: 'paused', progress: 1 };
    await commitRelease();
    await deleteUnusedFiles();
    return { status: 'idle' };
  }

  async function applyRelease(release: MapRelease): Promise<MapUpdateState> {
    const { publishedAt, appVersion } = unreadableRelease.store.getState();
    if (publishedAt === release.publishedAt && appVersion === application.version)
      return { status: 'appOutdated' };

    const files = Object.values(release.files);
    try {
      await deleteUnusedFiles(files);
      return (await abandonIfDiskFull(files)) ?? (await downloadAndInstall(release));
    } catch (error) {
      if (error instanceof StreetFileError) return rejectRelease(release);
      // The two systems have no error code in common for a full disk.
      const diskFullState = await abandonIfDiskFull(files);
      if (diskFullState) return diskFullState;
      store.setState({ status: 'failed' }, true);
      throw error;
    }
  }

  /** Keeps this app version from downloading again a release whose format it cannot read. */
  async function rejectRelease({ publishedAt }: MapRelease): Promise<MapUpdateState> {
    await deleteUnusedFiles();
    await unreadableRelease.updateState({ publishedAt, appVersion: application.version });
    return { status: 'appOutdated' };
  }

  async function runUpdate(): Promise<void> {
    if (!(await isUpdateAllowed())) {
      if (store.getState().status === 'available') store.setState({ status: 'idle' }, true);
      return;
    }
    const { publishedAt, isSample } = installedMap.store.getState();
    const { release } = await api.request(mapReleaseRoutes.getRelease, {
      query: { publishedAfter: publishedAt },
    });
    // As on the server, a sample never replaces real data.
    if (release && (isSample || !release.isSample))
      return store.setState(await applyRelease(release), true);
    store.setState({ status: 'idle' }, true);
    await deleteUnusedFiles();
  }

  /** Never rejects. A request can fail with 404 too, when a newer release replaces the chunks. */
  function updateMap(): Promise<void> {
    return enqueueTask(runUpdate).catch((error: unknown) => {
      if (!(error instanceof ApiError || error instanceof NetworkError)) reportError(error);
    });
  }

  // The task does not await the download, because callers of `runAllTasks` would wait for it.
  context.sync.registerTask({
    intervalMs: CHECK_INTERVAL_MS,
    synchronizeData: async () => void updateMap(),
  });
  context.addDisposer(() => void (isDisposed = true));
  context.addDisposer(device.addWifiListener(() => void updateMap()));
  context.addDisposer(
    drive.store.subscribe(({ startedAtMs }, previousState) => {
      if (startedAtMs !== previousState.startedAtMs) void updateMap();
    }),
  );

  return {
    store,
    updateMap,
    /** Allows downloads on the current Wi-Fi, until the process ends. */
    approveDownload: async (): Promise<void> => {
      approvedAddress = await device.getWifiAddress();
      await updateMap();
    },
  };
}
