import { getDistanceMeters, offsetCoordinates } from '@guide/core/geo';
import { combineReports, findDuplicateEvent } from '@guide/core/road-events';
import { getDatasetDirectory } from '@guide/dataset/test';
import {
  addPositionNoise,
  createTestEvent,
  runDrive,
  simulateRoute,
  traceStraightestRoute,
} from '@guide/streets/test';
import { expect, it } from 'vitest';
import { readStreetNetwork } from './replay-files';

const OPERA = { lat: 47.5026, lon: 19.0585 };
const network = await readStreetNetwork(await getDatasetDirectory('budapest'));
const { graph } = network;

function findNearestPoint(streetName: string, position: typeof OPERA) {
  const projection = graph
    .findNearbyEdges(position, 300)
    .find(({ edge }) => edge.name === streetName)!;
  const { start, bearingDegrees, offsetMeters } = projection.segment;
  const point = offsetCoordinates(start, bearingDegrees, projection.offsetMeters - offsetMeters);
  const report = createTestEvent([0, 0], {
    ...point,
    type: 'police',
    street: network.findStreet(point)!.name,
    isFixed: false,
    isReviewed: false,
  });
  return { streetName, projection, report };
}

const junction = findNearestPoint(
  'Andrássy út',
  findNearestPoint('Hajós utca', OPERA).report,
).report;
const avenue = findNearestPoint('Andrássy út', offsetCoordinates(junction, 45, 30));
const sideStreet = findNearestPoint('Hajós utca', offsetCoordinates(junction, 330, 70));

it.each([avenue, sideStreet])(
  'announces two merged police checks once on $streetName',
  ({ streetName, projection }) => {
    expect(getDistanceMeters(avenue.report, sideStreet.report)).toBeGreaterThan(60);
    expect(findDuplicateEvent(sideStreet.report, [avenue.report])).toBe(avenue.report);
    const events = [combineReports([avenue.report, sideStreet.report])];
    const route = traceStraightestRoute(graph, projection, { beforeMeters: 60, afterMeters: 30 });
    const fixes = addPositionNoise(simulateRoute(route, { speedKmh: 30 }), {
      sigmaMeters: 4,
      seed: 1,
    });

    expect(runDrive({ network, events, fixes }).alerts).toMatchObject([{ streetName }]);
  },
);
