import { runStepsInSlices } from '@guide/core/async';
import {
  mapReleaseSchema,
  type MapFileType,
  type MapRelease,
} from '@guide/core/contracts/map-release';
import type { BundleManifest } from '@guide/core/dataset';
import type { Database } from '@guide/replica/sqlite';
import { openStreetNetwork, type ByteSource, type StreetNetwork } from '@guide/streets';
import { openAddressIndex, type AddressIndex } from '@guide/streets/addresses';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { PlatformServices } from '../platform/platform-services';
import { openPersistentStore } from '../storage/persistent-store';
import { createLazyLoader } from './lazy-loader';

const downloadedMapSchema = z.object({ release: mapReleaseSchema.nullable().default(null) });

/** The bundled map has no `files`. Those of a downloaded one are named by their `sha256`. */
type MapDescription = Omit<MapRelease, 'files'> & Partial<Pick<MapRelease, 'files'>>;

interface MapVersion {
  description: MapDescription;
  loadStreetNetwork: () => Promise<StreetNetwork>;
  loadAddressIndex: () => Promise<AddressIndex>;
}

function createMapVersion(
  description: MapDescription,
  openFile: (fileType: MapFileType) => Promise<ByteSource>,
): MapVersion {
  return {
    description,
    loadStreetNetwork: createLazyLoader(async () => openStreetNetwork(await openFile('streets'))),
    loadAddressIndex: createLazyLoader(async () =>
      runStepsInSlices(openAddressIndex(await openFile('addresses'))),
    ),
  };
}

export type InstalledMap = Awaited<ReturnType<typeof openInstalledMap>>;

/** Selects the newer of the bundled and the downloaded map, or the bundled one if the other is unreadable. */
export async function openInstalledMap(
  { dataset, mapStorage, reportError }: PlatformServices,
  userDatabase: Database,
  bundleManifest: BundleManifest,
) {
  const downloadedMap = await openPersistentStore(
    userDatabase,
    'downloaded-map',
    downloadedMapSchema,
  );
  // `data:bundle` bundles only the release that is current at `createdAt`.
  const bundledVersion = createMapVersion(
    { ...bundleManifest, publishedAt: bundleManifest.createdAt },
    (fileType) => (fileType === 'streets' ? dataset.openStreetFile() : dataset.openAddressFile()),
  );
  const createDownloadedVersion = (release: MapRelease) =>
    createMapVersion(release, (fileType) => mapStorage.openFile(release.files[fileType].sha256));
  const store = createStore(() => bundledVersion.description);
  let activeVersion = bundledVersion;

  function activateVersion(version: MapVersion): void {
    activeVersion = version;
    store.setState(version.description, true);
  }

  async function restoreRelease(release: MapRelease): Promise<void> {
    const sizeByName = await mapStorage.listFileSizes();
    const files = Object.values(release.files);
    if (Date.parse(release.publishedAt) <= Date.parse(bundleManifest.createdAt)) {
      for (const { sha256 } of files)
        if (sizeByName.has(sha256)) await mapStorage.deleteFile(sha256);
      await downloadedMap.updateState({ release: null });
    } else if (files.every(({ sha256, sizeBytes }) => sizeByName.get(sha256) === sizeBytes)) {
      // The files are absent from a restored backup, and after the system has cleared the cache.
      activateVersion(createDownloadedVersion(release));
    }
  }

  async function loadWithFallback<TValue>(
    loadValue: (version: MapVersion) => Promise<TValue>,
  ): Promise<TValue> {
    const version = activeVersion;
    try {
      return await loadValue(version);
    } catch (error) {
      if (version === bundledVersion) throw error;
      reportError(error);
      if (version === activeVersion) activateVersion(bundledVersion);
      return loadWithFallback(loadValue);
    }
  }

  const { release: storedRelease } = downloadedMap.store.getState();
  if (storedRelease) await restoreRelease(storedRelease).catch(reportError);

  return {
    store,
    loadStreetNetwork: () => loadWithFallback((version) => version.loadStreetNetwork()),
    loadAddressIndex: () => loadWithFallback((version) => version.loadAddressIndex()),
    /**
     * Opens the downloaded files of `release`, and returns the function that switches to both of
     * them with one database write. A network or index that a caller already holds stays usable.
     * @throws {StreetFileError} if this build cannot read them.
     */
    async prepareRelease(release: MapRelease): Promise<() => Promise<void>> {
      const version = createDownloadedVersion(release);
      await version.loadStreetNetwork();
      await version.loadAddressIndex();
      return async () => {
        await downloadedMap.updateState({ release });
        activateVersion(version);
      };
    },
  };
}
