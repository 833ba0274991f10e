import {
  getBearingDegrees,
  getDistanceMeters,
  offsetCoordinates,
  type Coordinates,
} from '@guide/core/geo';
import type { RoadOffset } from '../../dataset';
import type { RoadLocation, RoadPoint } from './locations';

/** A driver who joins a stretch midway is alerted at its next point. */
const MIN_POINT_SPACING_METERS = 2000;
const MAX_INTERVAL_COUNT = 8;
/** Lines start with vertices that are centimetres apart, in any direction. */
const MIN_BEARING_BASE_METERS = 30;
/** A shorter distance makes no difference to an alert. */
const POSITION_TOLERANCE_METERS = 50;
const ROAD_NUMBER_PATTERN = /^[A-Z]{0,2} ?\d{1,6}[A-Z]?$/i;

/** A position at which an event alerts. */
export interface AlertPoint extends Coordinates {
  /** The publisher's road number, or empty. */
  street: string;
  heading?: number;
  isApproximate?: true;
  /** Gives the exact position on the dataset's roads. `lat` and `lon` are a straight-line estimate. */
  roadOffset?: RoadOffset;
}

function estimatePosition({ lat, lon, offset }: RoadPoint): Omit<AlertPoint, 'street'> {
  const origin = { lat, lon };
  if (!offset) return origin;
  const { meters, bearing } = offset;
  const isApproximate = meters > POSITION_TOLERANCE_METERS || undefined;
  if (bearing === undefined) return { ...origin, isApproximate };
  return {
    ...offsetCoordinates(origin, bearing, meters),
    isApproximate,
    roadOffset: { origin, meters, bearing },
  };
}

function findLineBearing([start, ...rest]: Coordinates[]): number | undefined {
  if (!start) return undefined;
  const end =
    rest.find((point) => getDistanceMeters(start, point) >= MIN_BEARING_BASE_METERS) ?? rest.at(-1);
  return end && getDistanceMeters(start, end) >= 1 ? getBearingDegrees(start, end) : undefined;
}

/** Returns where each affected direction enters `location`, and points along a long stretch. */
export function selectAlertPoints(location: RoadLocation): {
  points: AlertPoint[];
  lengthMeters: number;
} {
  const { isDirected, roadNumber = '' } = location;
  const line = location.points.map(estimatePosition);
  let lengthMeters = 0;
  const vertices = line.map((point, index) => {
    lengthMeters += getDistanceMeters(line[index - 1] ?? point, point);
    return { point, index, distanceMeters: lengthMeters };
  });

  const spacingMeters = Math.max(MIN_POINT_SPACING_METERS, lengthMeters / MAX_INTERVAL_COUNT);
  let previousMeters = -Infinity;
  const points = vertices.flatMap(({ point, index, distanceMeters }) => {
    const isEnd = index > 0 && distanceMeters === lengthMeters;
    const isDirectedEnd =
      index > 0 && isDirected && lengthMeters - distanceMeters < MIN_BEARING_BASE_METERS;
    if (
      isDirectedEnd ||
      distanceMeters - previousMeters < (isEnd ? POSITION_TOLERANCE_METERS : spacingMeters)
    )
      return [];
    previousMeters = distanceMeters;
    const heading =
      (isDirected ? findLineBearing(line.slice(index)) : undefined) ?? location.heading;
    return {
      ...point,
      lat: Number(point.lat.toFixed(6)),
      lon: Number(point.lon.toFixed(6)),
      // `street` is input to text-to-speech, so it takes no free text from a publisher.
      street: ROAD_NUMBER_PATTERN.test(roadNumber) ? roadNumber : '',
      heading: heading === undefined ? undefined : Math.round(heading) % 360,
    };
  });
  return { points, lengthMeters };
}
