import {
  COMPASS_POINTS,
  COMPASS_STEP_DEGREES,
  getBearingDegrees,
  getDistanceMeters,
  reverseHeading,
  type Coordinates,
} from '@guide/core/geo';
import {
  findChild,
  findElement,
  findText,
  listElements,
  listTexts,
  type XmlElement,
} from '../../../infrastructure/xml';
import { findCoordinates, parseLineString } from './coordinates';
import { RecordIssue } from './errors';

/** A point that is farther from its reference point cannot be shown even as approximate. */
const MAX_OFFSET_METERS = 5000;
const COMPASS_DIRECTION_NAMES = [
  'tpegDirection',
  'directionAtPoint',
  'directionBoundAtPoint',
  'directionOnLinearSection',
  'directionBoundOnLinearSection',
];
const RELATIVE_DIRECTION_NAMES = [
  'directionRelativeAtPoint',
  'directionRelativeOnLinearSection',
  'openlrOrientation',
];
const DIRECTION_NAMES = [
  ...COMPASS_DIRECTION_NAMES,
  ...RELATIVE_DIRECTION_NAMES,
  'alertCDirectionCoded',
  'alertCAffectedDirection',
];

/** With `offset`, the coordinates are those of a reference point, such as a kilometre post. */
export interface RoadPoint extends Coordinates {
  /** Measured along the road. `bearing` is absent if the direction is unknown. */
  offset?: { meters: number; bearing?: number };
}

/** One point or stretch of road. */
export interface RoadLocation {
  /** In the direction of the affected traffic, if `isDirected`. */
  points: RoadPoint[];
  isDirected: boolean;
  /** The stated direction of the affected traffic. */
  heading?: number;
  roadNumber?: string;
}

/** What one of a location's referencing methods gives. */
type Geometry = Pick<RoadLocation, 'points' | 'heading'> & {
  /** The method itself orders the points in the direction of travel. */
  isOrdered?: boolean;
};

function listCoordinates(location: XmlElement | undefined, ...names: string[]): Coordinates[] {
  return names
    .flatMap((name) => listElements(location, name))
    .flatMap((element) => findCoordinates(element) ?? []);
}

function findStatedHeading(location: XmlElement): number | undefined {
  const bearing = Number(findText(location, 'bearing'));
  if (bearing >= 0 && bearing <= 360) return bearing % 360;
  const directions = listTexts(location, ...COMPASS_DIRECTION_NAMES);
  const index = COMPASS_POINTS.findIndex((point) => directions.includes(`${point}Bound`));
  return index < 0 ? undefined : index * COMPASS_STEP_DEGREES;
}

/** Converts between the direction of the affected traffic and that in which offsets are measured. */
function applyRelativeDirection(
  location: XmlElement,
  bearing: number | undefined,
): number | undefined {
  const direction = findText(location, ...RELATIVE_DIRECTION_NAMES) ?? '';
  if (bearing === undefined || /^(aligned|withLineDirection)$/.test(direction)) return bearing;
  return /^(opposite|againstLineDirection)$/.test(direction) ? reverseHeading(bearing) : undefined;
}

function findBearing(
  from: Coordinates | undefined,
  to: Coordinates | undefined,
): number | undefined {
  return from && to && getDistanceMeters(from, to) > 0 ? getBearingDegrees(from, to) : undefined;
}

function addOffset(origin: Coordinates, distanceText = '0', bearing?: number): RoadPoint {
  const meters = Number(distanceText);
  if (!(Math.abs(meters) <= MAX_OFFSET_METERS))
    throw new RecordIssue(
      'error',
      `the offset is not a distance of at most ${MAX_OFFSET_METERS} m`,
    );
  if (meters === 0) return origin;
  const isReversed = meters < 0 && bearing !== undefined;
  return {
    ...origin,
    offset: { meters: Math.abs(meters), bearing: isReversed ? reverseHeading(bearing) : bearing },
  };
}

function readLineString(location: XmlElement): Geometry {
  // The line of a `linearElement` is the whole road, and not the location.
  const lineString =
    findChild(location, 'gmlLineString') ??
    findElement(findChild(location, 'linearExtension'), 'gmlLineString');
  return { points: lineString ? parseLineString(lineString) : [] };
}

function readEndpoints(location: XmlElement): Geometry {
  const tpegPoints = listCoordinates(findChild(location, 'tpegLinearLocation'), 'from', 'to');
  if (tpegPoints.length > 0) return { points: tpegPoints };
  const line = findElement(location, 'linearByCoordinatesExtension', 'linearByCoordinates');
  return {
    points: listCoordinates(
      line,
      'linearCoordinatesStartPoint',
      'start',
      'intermediate',
      'end',
      'linearCoordinatesEndPoint',
    ),
    isOrdered: findText(line, 'directed') !== 'false',
  };
}

function readPoint(location: XmlElement): Geometry {
  return {
    points: listCoordinates(location, 'pointByCoordinates', 'tpegPointLocation').slice(0, 1),
  };
}

function readOpenLr(location: XmlElement): Geometry {
  // Version 3 can repeat the line for the opposite direction.
  const reference = findElement(location, 'firstDirection') ?? location;
  const points: RoadPoint[] = listCoordinates(reference, 'openlrCoordinate', 'openlrCoordinates');
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last || first === last) return { points };
  const bearing = findBearing(first, points[1]);
  const start = addOffset(first, findText(reference, 'openlrPositiveOffset'), bearing);
  if (findElement(location, 'openlrOrientation'))
    return { points: [start], heading: applyRelativeDirection(location, bearing) };
  const end = addOffset(
    last,
    findText(reference, 'openlrNegativeOffset'),
    findBearing(last, points.at(-2)),
  );
  return {
    points: [start, ...points.slice(1, -1), end],
    isOrdered: !findElement(location, 'oppositeDirection'),
  };
}

function readDisplayPoint(location: XmlElement): Geometry {
  return { points: listCoordinates(location, 'locationForDisplay', 'coordinatesForDisplay') };
}

/** Reads distances along a road, from a referent or from the start of the linear element. */
function readLinearReference(location: XmlElement): Geometry {
  const reference = findElement(location, 'pointAlongLinearElement', 'linearWithinLinearElement');
  const [elementStart] = listCoordinates(reference, 'startPointOfLinearElement');
  const [elementEnd] = listCoordinates(reference, 'endPointOfLinearElement');
  const geometry: Geometry = { points: [] };
  for (const name of ['distanceAlongLinearElement', 'fromPoint', 'toPoint']) {
    const distance = findChild(reference, name);
    const referent = findChild(distance, 'fromReferent');
    const origin = referent ? findCoordinates(referent) : elementStart;
    const distanceText = findText(distance, 'distanceAlong');
    if (!origin || distanceText === undefined) continue;
    const bearing =
      findBearing(origin, findCoordinates(findChild(distance, 'towardsReferent')) ?? elementEnd) ??
      applyRelativeDirection(location, findStatedHeading(location));
    geometry.points.push(addOffset(origin, distanceText, bearing));
    geometry.heading ??= applyRelativeDirection(location, bearing);
  }
  return geometry;
}

/** The most precise method comes first. */
const GEOMETRY_READERS = [
  readLineString,
  readEndpoints,
  readPoint,
  readOpenLr,
  readDisplayPoint,
  readLinearReference,
];

function readGeometry(location: XmlElement): Geometry | undefined {
  let firstIssue: RecordIssue | undefined;
  for (const readMethod of GEOMETRY_READERS) {
    try {
      const geometry = readMethod(location);
      if (geometry.points.length > 0) return geometry;
    } catch (error) {
      if (!(error instanceof RecordIssue)) throw error;
      firstIssue ??= error;
    }
  }
  if (firstIssue) throw firstIssue;
  return undefined;
}

/** Returns each point or stretch of a situation record. The list is never empty. */
export function parseLocations(record: XmlElement): RoadLocation[] {
  const group = findChild(record, 'locationReference') ?? findChild(record, 'groupOfLocations');
  if (!group) throw new RecordIssue('error', 'the location is missing');
  if (Object.values(group.attributes).some((value) => /(^|:)Area(Location)?$/.test(value)))
    throw new RecordIssue('skipped', 'the location is an area, not a road');
  const itinerary = listElements(group, 'locationContainedInItinerary').flatMap(
    (entry) => findChild(entry, 'location') ?? [],
  );
  const elements = [...itinerary, ...listElements(group, 'locationContainedInGroup')];

  const locations = (elements.length > 0 ? elements : [group]).flatMap((element) => {
    const geometry = readGeometry(element);
    if (!geometry) return [];
    // The entries of an itinerary share one direction, which any of them may state.
    const directions = listTexts(itinerary.length > 0 ? group : element, ...DIRECTION_NAMES);
    const isTwoWay = directions.some((direction) => /^(both|allDirections)/.test(direction));
    const hasDirection = directions.some((direction) => !/unknown|other/i.test(direction));
    return {
      points: geometry.points,
      isDirected:
        !isTwoWay && (hasDirection || itinerary.length > 0 || geometry.isOrdered === true),
      heading: isTwoWay ? undefined : (geometry.heading ?? findStatedHeading(element)),
      roadNumber: findText(element, 'roadNumber'),
    };
  });
  if (locations.length === 0)
    throw new RecordIssue(
      'error',
      'the location has no coordinates; ALERT-C codes and road numbers alone cannot be placed',
    );
  return locations;
}
