import type { ApiClientOptions } from '@guide/core/api';
import type { MapRelease } from '@guide/core/contracts/map-release';
import { formatTimestamp, MINUTE_MS } from '@guide/core/time';
import { publishTestMap, startTestServer } from '@guide/server/test';
import { encodeAddressFile } from '@guide/streets/addresses';
import { convertToCoordinates, createTestRoad, encodeTestRoads } from '@guide/streets/test';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { createTestDevice } from '../../../test/test-device';

const server = await startTestServer();
afterAll(() => server.stopServer());

const POSITION = convertToCoordinates([0, 50]);
/** Three of the street file, and one of the search index. */
const CHUNK_COUNT = 4;

/** Both files have something called `name` at `POSITION`. */
function createMapFiles(name: string) {
  return {
    streets: encodeTestRoads([
      createTestRoad('0,0 0,100', { name }),
      createTestRoad('900,0 900,100', { name: ''.padEnd(600_000, `${name} utca`) }),
    ]),
    addresses: encodeAddressFile(
      [{ ...POSITION, name, kind: 'settlement', population: 0, postcodes: [] }],
      [],
    ),
  };
}

function createBundle(name: string) {
  const { streets, addresses } = createMapFiles(name);
  const createdAt = formatTimestamp(server.clock.getTimeMs());
  const manifest = { createdAt, isSample: false };
  return { bundleId: name, manifest, streetFile: streets, addressFile: addresses };
}

function publishMap(files = createMapFiles('Newer'), metadata: Partial<MapRelease> = {}) {
  server.clock.advanceTime(MINUTE_MS);
  // Without a difference, the server would keep the previous test's release.
  const attribution = `Map of ${server.clock.getTimeMs()}`;
  return publishTestMap(server, files, { attribution, ...metadata });
}

/** Launches an app with the map "Bundled", on mobile data. */
async function launchPhone() {
  const chunkUrls: string[] = [];
  const interceptors = new Map<number, () => unknown>();
  const fetchAndRecord: ApiClientOptions['fetch'] = async (url, init) => {
    const result =
      url.includes('/map/chunks/') && (await interceptors.get(chunkUrls.push(url))?.());
    return result instanceof Response ? result : fetch(url, init);
  };
  const device = createTestDevice({
    apiUrl: server.url,
    clock: server.clock,
    fetch: fetchAndRecord,
    bundle: createBundle('Bundled'),
  });
  await device.launchApp();
  const setWifi = (isOnWifi: boolean) => device.network.store.setState({ isOnWifi });

  return {
    device,
    chunkUrls,
    setWifi,
    /** Runs `intercept` at that request, counted from 1. A `Response` result replaces the server's. */
    interceptChunkRequest: (requestNumber: number, intercept: () => unknown) =>
      void interceptors.set(requestNumber, intercept),
    getState: () => device.runtime.mapUpdate.store.getState(),
    /** Connects to Wi-Fi, and waits until the attempt that this starts has ended. */
    async runUpdate() {
      const { store } = device.runtime.mapUpdate;
      const initialState = store.getState();
      setWifi(false);
      setWifi(true);
      await vi.waitUntil(
        () => store.getState() !== initialState && store.getState().status !== 'downloading',
        { timeout: 10_000, interval: 10 },
      );
      return store.getState();
    },
    async expectMap(name: string) {
      const { loadStreetNetwork, loadAddressIndex } = device.runtime;
      expect((await loadStreetNetwork()).findStreet(POSITION)).toMatchObject({ name });
      const index = await loadAddressIndex();
      expect(index.searchAddresses(name, { origin: POSITION, limit: 1 })).toMatchObject([{ name }]);
    },
  };
}

it('installs a newer map on Wi-Fi only, and keeps it across an offline restart', async () => {
  const { device, chunkUrls, runUpdate, expectMap } = await launchPhone();
  const { dataDate, coverage } = await publishMap(undefined, { dataDate: '2027-02-03' });
  await device.runtime.mapUpdate.updateMap();
  expect(chunkUrls).toEqual([]);
  await expectMap('Bundled');

  expect(await runUpdate()).toEqual({ status: 'idle' });
  await expectMap('Newer');
  await runUpdate();
  expect(chunkUrls).toHaveLength(CHUNK_COUNT);

  device.network.setMode('offline');
  const { installedMap } = await device.launchApp();
  await expectMap('Newer');
  expect(installedMap.store.getState()).toMatchObject({ dataDate, coverage });
});

it.each(['172.20.10.2', '192.168.43.7', '192.168.170.125', '10.84.3.9', '0.0.0.0'])(
  'downloads nothing unasked at the address %s, which may be on a hotspot',
  async (wifiAddress) => {
    const { device, chunkUrls, runUpdate } = await launchPhone();
    const { files } = await publishMap();
    device.network.store.setState({ wifiAddress });

    const sizeBytes = files.streets.sizeBytes + files.addresses.sizeBytes;
    expect([await runUpdate(), chunkUrls]).toEqual([{ status: 'available', sizeBytes }, []]);
  },
);

it('an approved download continues only on the network of the approval', async () => {
  const { device, chunkUrls, interceptChunkRequest, getState, expectMap } = await launchPhone();
  const { store } = device.network;
  await publishMap();
  store.setState({ isOnWifi: true, wifiAddress: '192.168.178.20' });
  interceptChunkRequest(1, () => store.setState({ wifiAddress: '172.20.10.2' }));

  await device.runtime.mapUpdate.approveDownload();
  expect([getState().status, chunkUrls.length]).toEqual(['available', 1]);
  await device.runtime.mapUpdate.approveDownload();
  await expectMap('Newer');
});

it('checks at launch, downloads only the changed file, and deletes the replaced one', async () => {
  const { device, chunkUrls, runUpdate } = await launchPhone();
  await publishMap();
  await runUpdate();
  const { addresses } = createMapFiles('Latest');
  const { files } = await publishMap({ ...createMapFiles('Newer'), addresses });

  await device.launchApp();

  await expect
    .poll(() => [...device.mapStorage.files.keys()], { timeout: 10_000 })
    .toEqual([files.streets.sha256, files.addresses.sha256]);
  expect(chunkUrls).toHaveLength(CHUNK_COUNT + 1);
});

it('never replaces real data with a sample', async () => {
  const { chunkUrls, runUpdate } = await launchPhone();
  await publishMap(undefined, { isSample: true });

  expect([await runUpdate(), chunkUrls]).toEqual([{ status: 'idle' }, []]);
});

describe('an interrupted download keeps the old map, and resumes', () => {
  it('when the connection changes from Wi-Fi to mobile data', async () => {
    const { chunkUrls, interceptChunkRequest, setWifi, runUpdate, expectMap } = await launchPhone();
    await publishMap();
    interceptChunkRequest(1, () => setWifi(false));

    expect(await runUpdate()).toEqual({ status: 'paused', progress: expect.closeTo(0.44) });
    await expectMap('Bundled');

    await runUpdate();
    await expectMap('Newer');
    expect(chunkUrls).toHaveLength(CHUNK_COUNT);
  });

  const headers = { 'content-type': 'application/octet-stream' };
  it.each([
    ['the connection fails', () => Promise.reject(new TypeError('Network request failed')), 0],
    ['a captive portal answers', () => new Response('<html>Sign in</html>'), 0],
    ['a chunk is corrupted', () => new Response(new Uint8Array(256 * 1024), { headers }), 1],
  ])('when %s', async (_fault, intercept, expectedErrorCount) => {
    const { device, chunkUrls, interceptChunkRequest, runUpdate, expectMap } = await launchPhone();
    await publishMap();
    interceptChunkRequest(2, intercept);

    expect(await runUpdate()).toEqual({ status: 'failed' });
    await expectMap('Bundled');
    expect(device.reportedErrors.splice(0)).toHaveLength(expectedErrorCount);

    await runUpdate();
    await expectMap('Newer');
    expect(chunkUrls).toHaveLength(CHUNK_COUNT + 1);
  });

  it('when the app is killed, and a stored chunk is damaged', async () => {
    const { device, chunkUrls, interceptChunkRequest, setWifi, runUpdate, expectMap } =
      await launchPhone();
    const { files } = await publishMap();
    await new Promise((resolve) => {
      interceptChunkRequest(CHUNK_COUNT, () => device.killApp().then(resolve));
      setWifi(true);
    });
    device.mapStorage.files.get(files.streets.sha256)!.fill(0, 300_000, 300_010);
    setWifi(false);
    await device.launchApp();
    await expectMap('Bundled');

    await runUpdate();
    await expectMap('Newer');
    expect(chunkUrls.slice(CHUNK_COUNT)).toEqual([chunkUrls[1], chunkUrls[3]]);
  });

  it('with the next release, if one replaces it', async () => {
    const { device, interceptChunkRequest, setWifi, runUpdate, expectMap } = await launchPhone();
    await publishMap();
    interceptChunkRequest(1, () => setWifi(false));
    await runUpdate();
    await publishMap(createMapFiles('Latest'));

    await runUpdate();
    await expectMap('Latest');
    expect(device.mapStorage.files.size).toBe(2);
  });
});

it.each([1, CHUNK_COUNT])('waits for the end of a drive that starts at chunk %i', async (count) => {
  const { device, chunkUrls, interceptChunkRequest, getState, runUpdate, expectMap } =
    await launchPhone();
  await publishMap();
  interceptChunkRequest(count, device.runtime.drive.startDrive);

  expect(await runUpdate()).toMatchObject({ status: 'paused' });
  // The system restarts the process during the drive.
  const { drive, installedMap, mapUpdate } = await device.launchApp();
  await mapUpdate.updateMap();
  expect(chunkUrls).toHaveLength(count);
  await expectMap('Bundled');

  await Promise.all([new Promise(installedMap.store.subscribe), drive.stopDrive()]);
  await expectMap('Newer');
  await expect.poll(getState).toEqual({ status: 'idle' });
});

it('keeps the downloaded map on a full disk, and releases the space of the partial one', async () => {
  const { device, chunkUrls, interceptChunkRequest, runUpdate, expectMap } = await launchPhone();
  const { store, files } = device.mapStorage;
  await publishMap();
  await runUpdate();
  const installedFileNames = [...files.keys()];
  await publishMap(createMapFiles('Latest'));
  interceptChunkRequest(CHUNK_COUNT + 2, () => store.setState({ capacityBytes: 1e6 }));

  const expectedState = { status: 'diskFull', missingBytes: expect.closeTo(50.2e6, -4) };
  expect([await runUpdate(), await runUpdate()]).toEqual([expectedState, expectedState]);
  expect(chunkUrls).toHaveLength(CHUNK_COUNT + 2);
  expect([...files.keys()]).toEqual(installedFileNames);
  await expectMap('Newer');

  store.setState({ capacityBytes: 52e6 });
  await runUpdate();
  await expectMap('Latest');
});

it.each(['streets', 'addresses'] as const)(
  'does not install %s of a later format version, or download them twice',
  async (fileType) => {
    const { device, chunkUrls, runUpdate, expectMap } = await launchPhone();
    const files = createMapFiles('Newer');
    // The version follows the signature of four bytes.
    files[fileType][4] = 99;
    await publishMap(files);

    expect(await runUpdate()).toEqual({ status: 'appOutdated' });
    await device.launchApp();
    expect(await runUpdate()).toEqual({ status: 'appOutdated' });

    await expectMap('Bundled');
    expect([chunkUrls.length, device.mapStorage.files.size]).toEqual([CHUNK_COUNT, 0]);
  },
);

describe('a downloaded map', () => {
  async function launchUpdatedPhone() {
    const phone = await launchPhone();
    await publishMap();
    await phone.runUpdate();
    phone.setWifi(false);
    return phone;
  }

  it('outlasts a store update with an older bundle, but not one with a newer bundle', async () => {
    const olderBundle = createBundle('Older');
    const { device, expectMap } = await launchUpdatedPhone();
    await device.launchApp(olderBundle);
    await expectMap('Newer');

    await device.launchApp(createBundle('Latest'));
    await expectMap('Latest');
    expect(device.mapStorage.files.size).toBe(0);
  });

  it.each<[string, (files: Map<string, Uint8Array>) => void, number]>([
    ['deleted', (files) => files.clear(), 0],
    ['damaged', (files) => files.forEach((content) => content.fill(0)), 1],
  ])(
    'that is %s yields to the bundled one until Wi-Fi',
    async (_fault, changeFiles, errorCount) => {
      const { device, runUpdate, expectMap } = await launchUpdatedPhone();
      changeFiles(device.mapStorage.files);

      const { installedMap } = await device.launchApp();
      await expectMap('Bundled');
      expect(installedMap.store.getState().attribution).toBe('Test data');
      expect(device.reportedErrors.splice(0)).toHaveLength(errorCount);

      await runUpdate();
      await expectMap('Newer');
    },
  );
});
