import { getHeadingDifferenceDegrees, reverseHeading } from '@guide/core/geo';
import type { SqlExecutor } from '../../infrastructure/database';
import { findNearestStreets, followRoads } from '../dataset';
import type { OfficialPart } from '../road-events';
import type { AlertPoint } from './datex/alert-points';
import type { SituationPart } from './datex/situation';

/** Following this many roads blocks the event loop for about 10 ms. */
const OFFSET_BATCH_SIZE = 25;

function getPointKey({ lat, lon, street, heading, isApproximate }: AlertPoint): string {
  return [lat, lon, street, heading, isApproximate].join();
}

/** A stated heading is a compass point or a chord, while alerts compare it with the road's own bearing. */
function alignHeading(heading: number | undefined, roadBearing: number | undefined) {
  if (heading === undefined || roadBearing === undefined) return heading;
  const isAligned = getHeadingDifferenceDegrees(heading, roadBearing) <= 90;
  return Math.round(isAligned ? roadBearing : reverseHeading(roadBearing)) % 360;
}

/** Moves each of `points` that has a `roadOffset` to its exact position, where the dataset has that road. */
async function resolveOffsets(executor: SqlExecutor, points: AlertPoint[]): Promise<void> {
  const entries = points.flatMap((point) =>
    point.roadOffset ? { point, ...point.roadOffset } : [],
  );
  for (let index = 0; index < entries.length; index += OFFSET_BATCH_SIZE) {
    const batch = entries.slice(index, index + OFFSET_BATCH_SIZE);
    const roads = await findNearestStreets(
      executor,
      batch.map(({ origin, bearing, point }) => ({
        ...origin,
        heading: bearing,
        roadNumber: point.street,
      })),
    );
    const positions = await followRoads(
      executor,
      batch.map((offset, index) => ({
        ...offset,
        road: roads[index]?.roadNumber ?? roads[index]?.street ?? '',
      })),
    );
    for (const [batchIndex, { point, bearing }] of batch.entries()) {
      const position = positions[batchIndex];
      if (!position) continue;
      Object.assign(point, {
        lat: Number(position.lat.toFixed(6)),
        lon: Number(position.lon.toFixed(6)),
        isApproximate: undefined,
      });
      if (point.heading === undefined) continue;
      const isAligned = getHeadingDifferenceDegrees(point.heading, bearing) <= 90;
      point.heading = isAligned ? position.bearing : reverseHeading(position.bearing);
    }
  }
}

/** Gives each part the position, street, settlement and heading that the dataset's roads give. */
export async function locateEvents<TEvent extends { parts: SituationPart[] }>(
  executor: SqlExecutor,
  events: readonly TEvent[],
): Promise<(Omit<TEvent, 'parts'> & { parts: OfficialPart[] })[]> {
  // A recurring event repeats each of its points.
  const pointByKey = new Map(
    events.flatMap(({ parts }) => parts).map((part) => [getPointKey(part), { ...part }]),
  );
  const points = [...pointByKey.values()];
  await resolveOffsets(executor, points);
  const roads = await findNearestStreets(
    executor,
    points.map((point) => ({ ...point, roadNumber: point.street })),
  );
  const locationByKey = new Map(
    [...pointByKey].map(([key, { lat, lon, street, heading, isApproximate }], index) => {
      const road = roads[index];
      const names = { street: road?.street || street, settlement: road?.settlement };
      return [
        key,
        { lat, lon, isApproximate, ...names, heading: alignHeading(heading, road?.bearing) },
      ];
    }),
  );
  return events.map((event) => ({
    ...event,
    parts: event.parts.map((part) => ({ ...part, ...locationByKey.get(getPointKey(part)) })),
  }));
}
