import { getDistanceMeters } from '@guide/core/geo';
import { readDataset } from '@guide/dataset';
import { getDatasetDirectory } from '@guide/dataset/test';
import { findShortestRoute } from '@guide/streets';
import {
  addPositionNoise,
  createTestEvent,
  removeVelocity,
  runDrive,
  simulateRoute,
} from '@guide/streets/test';
import { expect, it } from 'vitest';
import { readStreetNetwork } from './replay-files';

const SPEED_KMH = 36;
/** An event needs this much straight road before it, in fixes of 10 m, and a quarter after it. */
const STRAIGHT_FIX_COUNT = 20;
const FIXES_PER_EVENT = 25;
/** Five seconds of travel. */
const MIN_LEAD_METERS = 50;
const MAX_POSITION_ERROR_METERS = 20;

const directory = await getDatasetDirectory('sample');
const network = await readStreetNetwork(directory);
const { speedCameras } = await readDataset(directory);
/** From each camera to the next, across the city and its bridges. */
const exactDrives = speedCameras.map((origin, index) => {
  const route = findShortestRoute(network.graph, origin, speedCameras.at(index - 1)!);
  const vertices = route.flatMap(({ segments }) => segments.map(({ start }) => start));
  return simulateRoute(vertices, { speedKmh: SPEED_KMH });
});
type Fixes = (typeof exactDrives)[number];

/** Returns events on the route, and for each a copy that affects the opposite direction. */
function createEvents(fixes: Fixes) {
  const passedEvents = fixes.flatMap(({ lat, lon, headingDegrees }, index) => {
    const isStraight = fixes
      .slice(index - STRAIGHT_FIX_COUNT, index + STRAIGHT_FIX_COUNT / 4)
      .every((fix) => Math.abs(fix.headingDegrees! - headingDegrees!) < 10);
    if (index === 0 || index % FIXES_PER_EVENT !== 0 || !isStraight) return [];
    return createTestEvent([0, 0], { id: `passed-${index}`, lat, lon, heading: headingDegrees! });
  });
  const oppositeEvents = passedEvents.map((event, index) => ({
    ...event,
    id: `opposite-${index}`,
    heading: (event.heading! + 180) % 360,
  }));
  return { passedEvents, oppositeEvents };
}

it.each([
  ['with speed and heading', (fixes: Fixes) => fixes],
  ['with position only', removeVelocity],
])('misses no event and gives no false alert on the sample, %s', (_description, transformFixes) => {
  let passCount = 0;
  let mismatchCount = 0;
  exactDrives.forEach((exactFixes, seed) => {
    const { passedEvents, oppositeEvents } = createEvents(exactFixes);
    const { alerts, alertedIds, states } = runDrive({
      network,
      events: [...passedEvents, ...oppositeEvents],
      fixes: transformFixes(addPositionNoise(exactFixes, { sigmaMeters: 5, seed })),
    });

    expect(alertedIds).toEqual(passedEvents.map(({ id }) => id));
    expect(alerts.filter(({ distanceMeters }) => distanceMeters < MIN_LEAD_METERS)).toEqual([]);
    passCount += passedEvents.length;
    mismatchCount += states.filter(
      ({ isMatched, position }, index) =>
        !isMatched || getDistanceMeters(position, exactFixes[index]!) > MAX_POSITION_ERROR_METERS,
    ).length;
  });

  expect(passCount).toBeGreaterThan(40);
  expect(mismatchCount / exactDrives.flat().length).toBeLessThan(0.01);
});
