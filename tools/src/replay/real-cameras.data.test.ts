import { getHeadingDifferenceDegrees } from '@guide/core/geo';
import { readDataset } from '@guide/server/data';
import {
  addPositionNoise,
  createTestEvent,
  runDrive,
  simulateRoute,
  traceStraightestRoute,
} from '@guide/streets/test';
import { describe, expect, it } from 'vitest';
import { getDatasetDirectory } from '../../test/cached-datasets';
import { readStreetNetwork } from './replay-files';

const ON_ROAD_METERS = 15;
const SAME_NODE_METERS = 0.3;
const CARRIAGEWAY_GAP_METERS = 35;

describe.each(['budapest', 'hungary'] as const)('the real cameras of %s', async (datasetName) => {
  const directory = await getDatasetDirectory(datasetName);
  const network = await readStreetNetwork(directory);
  const { graph } = network;
  const cameras = (await readDataset(directory)).speedCameras.map(({ sourceId, ...camera }) =>
    createTestEvent([0, 0], { ...camera, id: sourceId }),
  );
  type Pass = { camera: (typeof cameras)[number] } & ReturnType<
    typeof graph.findNearbyEdges
  >[number];

  function listPasses(radiusMeters: number): Pass[][] {
    return cameras.map((camera) =>
      graph.findNearbyEdges(camera, radiusMeters).map((projection) => ({ camera, ...projection })),
    );
  }

  function getAngleDegrees({ camera, segment }: Pass): number {
    return getHeadingDifferenceDegrees(
      camera.heading ?? segment.bearingDegrees,
      segment.bearingDegrees,
    );
  }

  function drivePast(pass: Pass, seed: number) {
    const route = traceStraightestRoute(graph, pass, { beforeMeters: 600, afterMeters: 60 });
    const fixes = addPositionNoise(simulateRoute(route, { speedKmh: 45 }), {
      sigmaMeters: 4,
      seed,
    });
    const { alerts } = runDrive({ network, events: [pass.camera], fixes });
    return {
      cameraId: pass.camera.id,
      bearingDegrees: Math.round(pass.segment.bearingDegrees),
      alertDistancesMeters: alerts.map((alert) => Math.round(alert.distanceMeters)),
    };
  }

  it('alert exactly once in each legal direction', () => {
    const results = listPasses(ON_ROAD_METERS)
      .flatMap((passes) =>
        passes.filter(
          (pass) => pass.distanceMeters <= passes[0]!.distanceMeters + SAME_NODE_METERS,
        ),
      )
      .map(drivePast);
    const shortResults = results.filter((result) => result.alertDistancesMeters[0]! < 100);
    console.info(
      datasetName,
      `${results.length} passes, ${shortResults.length} with a lead under 100 m`,
    );

    expect(results.length).toBeGreaterThan(cameras.length);
    expect(results.filter((result) => result.alertDistancesMeters.length !== 1)).toEqual([]);
    // A camera just past a turn is announced only once the car has turned.
    expect(shortResults.length / results.length).toBeLessThan(0.05);
  });

  it('stay silent on the opposite carriageway when they have a heading', () => {
    const results = listPasses(CARRIAGEWAY_GAP_METERS)
      .flatMap(
        (passes) =>
          passes.find((pass) => pass.edge.road.isOneWay && getAngleDegrees(pass) > 160) ?? [],
      )
      .map(drivePast);
    console.info(datasetName, `${results.length} opposite passes`);

    expect(results.length).toBeGreaterThan(10);
    expect(results.filter((result) => result.alertDistancesMeters.length > 0)).toEqual([]);
  });
});
