import {
  getDistanceMeters,
  getHeadingDifferenceDegrees,
  type Coordinates,
  type LocationFix,
} from '@guide/core/geo';
import type { RoadEvent } from '@guide/core/road-events';
import type { StreetNetwork } from '@guide/streets';
import { parseGpx } from '@guide/streets/gpx';
import { simulateRoute, traceStraightestRoute } from '@guide/streets/test';
import type { AppRuntime } from '../../src/runtime/create-app-runtime';
import { fetchPublicFile } from './public-files';

const ON_ROAD_METERS = 10;
const MAX_HEADING_DIFFERENCE_DEGREES = 20;
const ROUTE_EXTENT = { beforeMeters: 700, afterMeters: 150 };
const APPROACH_FIX_COUNT = 40;
const DEPARTURE_FIX_COUNT = 10;

/** Returns `null` if no route to `camera` has the minimum approach length. */
function createCameraPass({ graph }: StreetNetwork, camera: RoadEvent): LocationFix[] | null {
  const origin = graph
    .findNearbyEdges(camera, ON_ROAD_METERS)
    .find(
      ({ segment: { bearingDegrees } }) =>
        getHeadingDifferenceDegrees(bearingDegrees, camera.heading ?? bearingDegrees) <
        MAX_HEADING_DIFFERENCE_DEGREES,
    );
  if (!origin) return null;
  const fixes = simulateRoute(traceStraightestRoute(graph, origin, ROUTE_EXTENT));
  const passIndex = fixes.findIndex((fix) => getDistanceMeters(fix, camera) < ON_ROAD_METERS);
  if (passIndex < APPROACH_FIX_COUNT) return null;
  return fixes.slice(passIndex - APPROACH_FIX_COUNT, passIndex + DEPARTURE_FIX_COUNT);
}

/** Returns the sample's drive, or on real streets a drive past the fixed camera nearest `position`. */
export async function loadDemoDrive(
  runtime: AppRuntime,
  position: Coordinates,
): Promise<LocationFix[]> {
  if (runtime.publicData.manifest.isSample) {
    return parseGpx(await (await fetchPublicFile('demo-drive.gpx')).text());
  }
  const network = await runtime.loadStreetNetwork();
  const cameras = runtime.roadEvents.store
    .getState()
    .events.filter(({ isFixed }) => isFixed)
    .sort(
      (first, second) => getDistanceMeters(position, first) - getDistanceMeters(position, second),
    );
  for (const camera of cameras) {
    const fixes = createCameraPass(network, camera);
    if (fixes) return fixes;
  }
  throw new Error('The dataset has no fixed camera on a road. Play a GPX file instead.');
}
