import {
  getDistanceMeters,
  getHeadingDifferenceDegrees,
  offsetCoordinates,
  type Coordinates,
  type LocationFix,
} from '@guide/core/geo';
import type { RoadEvent } from '@guide/core/road-events';
import { findShortestRoute, type StreetNetwork } from '@guide/streets';
import { parseGpx } from '@guide/streets/gpx';
import {
  joinLegs,
  simulateRoute,
  simulateStandstill,
  traceStraightestRoute,
} from '@guide/streets/test';
import type { AppRuntime } from '../../src/runtime/create-app-runtime';
import { fetchPublicFile } from './public-files';

const ON_ROAD_METERS = 10;
const MAX_HEADING_DIFFERENCE_DEGREES = 20;
const ROUTE_EXTENT = { beforeMeters: 700, afterMeters: 150 };
const APPROACH_FIX_COUNT = 40;
const DEPARTURE_FIX_COUNT = 10;
const MAX_CAMERA_CANDIDATE_COUNT = 5;
const MAX_PARKING_DISTANCE_METERS = 200;
const DEPARTURE_EXTENT = { beforeMeters: 0, afterMeters: 500 };
const DRIVING = { speedKmh: 45 };
const WALKING = { speedKmh: 5 };
const BOARDING_SECONDS = 15;
/** The driver walks back along the last 75 m of the drive. */
const WALKED_FIX_COUNT = 7;

/** Returns a pass in each of the camera's directions that has the minimum approach length. */
function listCameraPasses({ graph }: StreetNetwork, camera: RoadEvent): LocationFix[][] {
  return graph
    .findNearbyEdges(camera, ON_ROAD_METERS)
    .filter(
      ({ segment: { bearingDegrees } }) =>
        getHeadingDifferenceDegrees(bearingDegrees, camera.heading ?? bearingDegrees) <
        MAX_HEADING_DIFFERENCE_DEGREES,
    )
    .flatMap((origin) => {
      const fixes = simulateRoute(traceStraightestRoute(graph, origin, ROUTE_EXTENT), DRIVING);
      const passIndex = fixes.findIndex((fix) => getDistanceMeters(fix, camera) < ON_ROAD_METERS);
      if (passIndex < APPROACH_FIX_COUNT) return [];
      return [fixes.slice(passIndex - APPROACH_FIX_COUNT, passIndex + DEPARTURE_FIX_COUNT)];
    });
}

function listNearestCameras({ roadEvents }: AppRuntime, position: Coordinates): RoadEvent[] {
  return roadEvents.store
    .getState()
    .events.filter(({ isFixed }) => isFixed)
    .sort(
      (first, second) => getDistanceMeters(position, first) - getDistanceMeters(position, second),
    );
}

/** Returns the sample's drive, or on real streets a drive past the fixed camera nearest `position`. */
export async function loadDemoDrive(
  runtime: AppRuntime,
  position: Coordinates,
): Promise<LocationFix[]> {
  if (runtime.installedMap.store.getState().isSample) {
    return parseGpx(await (await fetchPublicFile('demo-drive.gpx')).text());
  }
  const network = await runtime.loadStreetNetwork();
  for (const camera of listNearestCameras(runtime, position)) {
    const [fixes] = listCameraPasses(network, camera);
    if (fixes) return fixes;
  }
  throw new Error('The dataset has no fixed camera on a road. Play a GPX file instead.');
}

function findParkingSpot({ graph }: StreetNetwork, destination: Coordinates): Coordinates | null {
  const [nearest] = graph.findNearbyEdges(destination, MAX_PARKING_DISTANCE_METERS);
  if (!nearest) return null;
  const { start, bearingDegrees, offsetMeters } = nearest.segment;
  return offsetCoordinates(start, bearingDegrees, nearest.offsetMeters - offsetMeters);
}

/** Continues `pass` by the shortest route to `spot`, and from there straight on. */
function extendPass({ graph }: StreetNetwork, pass: LocationFix[], spot: Coordinates) {
  const passEnd = pass.at(-1);
  const edges = passEnd ? findShortestRoute(graph, passEnd, spot) : [];
  const parkedAt = graph
    .findNearbyEdges(spot, ON_ROAD_METERS)
    .find(({ edge }) => edge.key === edges.at(-1)?.key);
  if (!passEnd || !parkedAt) return [];
  const route = [
    ...edges.slice(0, -1).flatMap(({ segments }) => segments.map(({ start }) => start)),
    ...traceStraightestRoute(graph, parkedAt, DEPARTURE_EXTENT),
  ];
  const fixes = simulateRoute(route, DRIVING);
  const [startIndex, stopIndex] = [passEnd, spot].map(
    (position) => fixes.findIndex((fix) => getDistanceMeters(fix, position) < ON_ROAD_METERS) + 1,
  );
  return {
    drive: joinLegs(pass, fixes.slice(startIndex, stopIndex)),
    onward: fixes.slice(stopIndex),
  };
}

/** Returns the legs of a trip past a fixed camera to the road that is nearest to `destination`. */
export async function planDemoTrip(runtime: AppRuntime, destination: Coordinates) {
  const network = await runtime.loadStreetNetwork();
  const spot = findParkingSpot(network, destination);
  const [route] = listNearestCameras(runtime, destination)
    .slice(0, MAX_CAMERA_CANDIDATE_COUNT)
    .flatMap((camera) => listCameraPasses(network, camera))
    .flatMap((pass) => (spot ? extendPass(network, pass, spot) : []))
    .sort((first, second) => first.drive.length - second.drive.length);
  const car = route?.drive.at(-1);
  if (!route || !car) throw new Error('No road leads from a fixed camera to this destination.');

  const footpath = route.drive.slice(-WALKED_FIX_COUNT);
  const boarding = simulateStandstill(car, BOARDING_SECONDS);
  return {
    drive: route.drive,
    arrival: joinLegs(boarding, simulateRoute([...footpath].reverse(), WALKING)),
    departure: joinLegs(simulateRoute(footpath, WALKING), boarding, route.onward),
  };
}
