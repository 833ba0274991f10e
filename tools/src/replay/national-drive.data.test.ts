import { readFile } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';
import { roadEventRoutes } from '@guide/core/contracts/road-events';
import { getDistanceMeters } from '@guide/core/geo';
import { getTestDataPath } from '@guide/core/test/test-data';
import { formatTimestamp, MINUTE_MS } from '@guide/core/time';
import { readStreetFile } from '@guide/dataset';
import { getDatasetDirectory } from '@guide/dataset/test';
import { createTestDevice } from '@guide/mobile/test';
import { addSubscription, loadDataset } from '@guide/server/data';
import {
  formatPostOffset,
  formatPoint,
  formatElements,
  formatPublication,
  listPublicRecords,
  runSourcePolls,
  startSourceServer,
  startTestServer,
} from '@guide/server/test';
import { findShortestRoute } from '@guide/streets';
import { addPositionNoise, simulateRoute } from '@guide/streets/test';
import { afterAll, expect, it } from 'vitest';
import { readStreetNetwork } from './replay-files';

const BUDAPEST = { lat: 47.4858, lon: 19.0248 };
const SIOFOK = { lat: 46.9062, lon: 18.0535 };
/** Farther from both endpoints, the route stays on the M7. */
const ACCESS_RADIUS_METERS = 3200;

const directory = await getDatasetDirectory('hungary');
const server = await startTestServer();
afterAll(() => server.stopServer());
await loadDataset(server.database, directory, { clock: server.clock });
await server.refreshFeeds();
const bundle = {
  streetFile: await readStreetFile(directory),
  roadEvents: await listPublicRecords(server, roadEventRoutes.listChanges),
};
const route = findShortestRoute(
  (await readStreetNetwork(directory)).graph,
  BUDAPEST,
  SIOFOK,
  ({ roadNumber = '', segments }) =>
    /\bM7\b/.test(roadNumber) ||
    [BUDAPEST, SIOFOK].some(
      (endpoint) => getDistanceMeters(endpoint, segments[0]!.start) < ACCESS_RADIUS_METERS,
    ),
).flatMap(({ segments }) => segments.map(({ start }) => start));
const townIndex = route.findIndex(
  (vertex) => getDistanceMeters(vertex, SIOFOK) < ACCESS_RADIUS_METERS,
);
const motorwayFixes = simulateRoute(route.slice(0, townIndex + 1), { speedKmh: 98 });
const townFixes = simulateRoute(route.slice(townIndex), {
  speedKmh: 45,
  startTimeMs: motorwayFixes.at(-1)!.timestampMs + 1000,
});

it.each([
  {
    language: 'en',
    seed: 1,
    expectedTexts: [
      'Speed camera in 800 metres on the M1 and M7. Speed limit 100.',
      'Speed camera in 800 metres on the M1 and M7. Speed limit 100.',
      'Speed camera in 800 metres on the M7. Speed limit 130.',
    ],
  },
  {
    language: 'hu',
    seed: 2,
    expectedTexts: [
      'Traffipax 800 méter múlva az M1-es és M7-es közös szakaszán. A sebességhatár 100!',
      'Traffipax 800 méter múlva az M1-es és M7-es közös szakaszán. A sebességhatár 100!',
      'Traffipax 800 méter múlva az M7-esen. A sebességhatár 130!',
    ],
  },
])(
  'announces each camera site from Budapest to Siófok once, with its limit, in $language',
  async ({ language, seed, expectedTexts }) => {
    const device = createTestDevice({ bundle, clock: server.clock, localeTags: [language] });
    await (await device.launchApp()).drive.startDrive();

    await device.playDrive(
      addPositionNoise([...motorwayFixes, ...townFixes], { sigmaMeters: 4, seed }),
    );

    const { announcements } = device.audio.store.getState();
    expect(announcements.map(({ text }) => text)).toEqual(expectedTexts);
  },
);

/** Rebuilds real Hungarian records from a third party's flattened log. */
async function readHungarianSituations() {
  const text = await readFile(getTestDataPath('feeds/utinform-flattened-2027-01-02.json'), 'utf8');
  const entries = (JSON.parse(text) as Record<string, string>[]).map((record) => [
    record.situation_id,
    {
      type: record.xsi_type,
      location:
        formatPoint({ lat: Number(record.lat_start), lon: Number(record.lon_start) }) +
        formatElements({ roadNumber: record.road_number }),
      details: formatElements({
        impact: formatElements({ capacityRemaining: record.capacity_remaining }),
      }),
    },
  ]);
  return Object.fromEntries(entries);
}

it('announces an official accident within 30 s of its poll, and the next poll removes it', async ({
  onTestFinished,
}) => {
  const publisher = await startSourceServer();
  onTestFinished(() => publisher.stopServer());
  const situations = await readHungarianSituations();
  const setSituations = (others = {}) =>
    publisher.setContent(
      formatPublication(formatTimestamp(server.clock.getTimeMs()), { ...situations, ...others }),
    );
  setSituations();
  await addSubscription(
    { recordType: 'road-events', name: 'Útinform', url: publisher.url },
    server.context,
  );
  server.clock.advanceTime(5 * MINUTE_MS);

  const device = createTestDevice({ apiUrl: server.url, clock: server.clock, bundle });
  const { drive, roadEvents, sync } = await device.launchApp();
  const listOfficialEvents = () =>
    roadEvents.store.getState().events.filter(({ source }) => source);
  await sync.runAllTasks();
  await drive.startDrive();
  device.device.setForeground(false);
  // One fix a second on the M7, 35 km from Budapest.
  const fixes = motorwayFixes.slice(1300);
  await device.playDrive(fixes.slice(0, 31));
  expect(listOfficialEvents().filter(({ street }) => street)).toHaveLength(60);

  setSituations({
    accident: {
      location: formatPostOffset({
        post: fixes[40],
        nextPost: fixes[77],
        meters: (20 * 98) / 3.6,
        direction: 'aligned',
        roadNumber: 'M7',
      }),
    },
  });
  await runSourcePolls(server);
  for (const fix of fixes.slice(31, 61)) {
    await device.playDrive([fix]);
    // The phone does not wait for its poll, so the drive leaves real time for the response.
    await setTimeout(100);
  }
  expect(device.audio.store.getState().announcements).toMatchObject([
    { text: expect.stringMatching(/^Accident in \d+ metres on the M7\.$/) },
  ]);
  expect(
    getDistanceMeters(
      listOfficialEvents().find(({ type }) => type === 'accident'),
      fixes[60],
    ),
  ).toBeLessThan(5);

  server.clock.advanceTime(5 * MINUTE_MS);
  setSituations();
  await runSourcePolls(server);
  await device.playDrive(fixes.slice(361, 376));
  await expect.poll(listOfficialEvents).toHaveLength(60);
});
