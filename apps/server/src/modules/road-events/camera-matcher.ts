import type { SourceSpeedCamera } from '@guide/core/dataset';
import { createPointIndex, getHeadingDifferenceDegrees } from '@guide/core/geo';
import { createSearchKey } from '@guide/core/text';
import { and, eq, isNull } from 'drizzle-orm';
import type { MatchCandidate, RecordMatcher } from '../../infrastructure/importer';
import { roadEvents, type RoadEventRow } from './tables';

const MAX_CERTAIN_DISTANCE_METERS = 25;
/** Cameras this close on one road are announced as one site. */
const MAX_SAME_ROAD_DISTANCE_METERS = 60;
const MAX_POSSIBLE_DISTANCE_METERS = 100;
const MAX_HEADING_DIFFERENCE_DEGREES = 45;
const MAX_CANDIDATE_COUNT = 10;
/** Lists abbreviate both words as "u.", and confuse them. */
const STREET_TYPE_PATTERN = /\b(utca|ut)\b/g;

/** A list adds a house number or a kilometre post, as in "M1 17+000". */
function isOnRoad(camera: SourceSpeedCamera, row: RoadEventRow): boolean {
  const getWords = (street: string) =>
    `${createSearchKey(street).replace(STREET_TYPE_PATTERN, 'u').replace(/\W+/g, ' ').trim()} `;
  return row.street !== '' && getWords(camera.street).startsWith(getWords(row.street));
}

function getConfidence(
  camera: SourceSpeedCamera,
  row: RoadEventRow,
  distanceMeters: number,
): MatchCandidate['confidence'] {
  const hasOtherLimit = camera.speedLimit && row.speedLimit && camera.speedLimit !== row.speedLimit;
  if (distanceMeters <= MAX_CERTAIN_DISTANCE_METERS) return hasOtherLimit ? 'probable' : 'certain';
  // Merging a camera of a parallel or crossing road would silence it.
  const isSameSite = distanceMeters <= MAX_SAME_ROAD_DISTANCE_METERS && isOnRoad(camera, row);
  return isSameSite && !hasOtherLimit ? 'probable' : 'possible';
}

function isForSameTraffic({ heading }: SourceSpeedCamera, row: RoadEventRow): boolean {
  if (heading === undefined || row.heading === null) return true;
  return getHeadingDifferenceDegrees(heading, row.heading) <= MAX_HEADING_DIFFERENCE_DEGREES;
}

export const cameraMatcher: RecordMatcher<SourceSpeedCamera, RoadEventRow> = {
  getRowCondition: () =>
    and(
      eq(roadEvents.isFixed, true),
      eq(roadEvents.isReviewed, true),
      isNull(roadEvents.mergedIntoId),
    ),
  createSearch(rows) {
    const findNeighbors = createPointIndex(rows);
    return (camera) =>
      findNeighbors(camera, MAX_POSSIBLE_DISTANCE_METERS, MAX_CANDIDATE_COUNT)
        .filter(({ point }) => isForSameTraffic(camera, point))
        .map(({ point: row, distanceMeters }) => ({
          row,
          distanceMeters,
          confidence: getConfidence(camera, row, distanceMeters),
        }));
  },
};
