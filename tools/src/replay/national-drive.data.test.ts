import { roadEventRoutes } from '@guide/core/contracts/road-events';
import { getDistanceMeters } from '@guide/core/geo';
import { readStreetFile } from '@guide/dataset';
import { getDatasetDirectory } from '@guide/dataset/test';
import { createTestDevice } from '@guide/mobile/test';
import { loadDataset } from '@guide/server/data';
import { listPublicRecords, startTestServer } from '@guide/server/test';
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
      'Speed camera in 800 metres on the M1. Speed limit 100.',
      'Speed camera in 800 metres on the M1. Speed limit 100.',
      'Speed camera in 800 metres on the M7. Speed limit 130.',
    ],
  },
  {
    language: 'hu',
    seed: 2,
    expectedTexts: [
      'Traffipax 800 méter múlva az M1-esen. A sebességhatár 100!',
      'Traffipax 800 méter múlva az M1-esen. A sebességhatár 100!',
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
