import { readDataset } from '@guide/dataset';
import { getDatasetDirectory } from '@guide/dataset/test';
import {
  addPositionNoise,
  createTestEvent,
  runDrive,
  simulateRoute,
  traceStraightestRoute,
} from '@guide/streets/test';
import { describe, expect, it } from 'vitest';
import { readStreetNetwork } from './replay-files';

const ON_ROAD_METERS = 15;
const TIE_MARGIN_METERS = 0.3;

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

  const passes = cameras.flatMap((camera): Pass[] => {
    const projections = graph.findNearbyEdges(camera, ON_ROAD_METERS);
    return projections
      .filter(
        ({ distanceMeters }) =>
          distanceMeters <= projections[0]!.distanceMeters + TIE_MARGIN_METERS,
      )
      .map((projection) => ({ camera, ...projection }));
  });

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
    const results = passes.map(drivePast);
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

  it('give no alert when their heading is reversed', () => {
    const results = passes
      .map((pass) => {
        const heading = (pass.segment.bearingDegrees + 180) % 360;
        return { ...pass, camera: { ...pass.camera, heading } };
      })
      .map(drivePast);

    expect(results.filter((result) => result.alertDistancesMeters.length > 0)).toEqual([]);
  });
});
