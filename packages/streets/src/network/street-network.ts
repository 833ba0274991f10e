import { getHeadingDifferenceDegrees } from '@guide/core/geo';
import type { Clock } from '@guide/core/time';
import type { ByteSource } from '../byte-source';
import { StreetFileError } from '../format/street-file-error';
import type { Street, StreetLookup } from '../street-lookup';
import type { Edge, EdgeProjection } from './edge';
import { filterRoadsByLimit } from './expressways';
import { createRoadGraph, type RoadGraph } from './road-graph';
import { openStreetFile } from './street-file-reader';

const DEFAULT_RADIUS_METERS = 100;
/** A named street this much farther away describes a position better than an unnamed driveway. */
const UNNAMED_PENALTY_METERS = 100;
const HEADING_PENALTY_METERS_PER_DEGREE = 0.4;

export interface StreetNetwork extends StreetLookup {
  graph: RoadGraph;
  /**
   * Runs the synchronous `task`. After `timeoutMs`, each of its lookups that needs another read
   * throws a `StreetFileError`. A read in progress cannot be interrupted, and its block is cached.
   */
  runWithTimeout<TResult>(timeoutMs: number, clock: Clock, task: () => TResult): TResult;
}

/**
 * Reads only the header and the root directory. Tiles are read on demand, into bounded caches.
 * @throws {StreetFileError} here or from a later lookup, when the part that it reads is damaged.
 */
export function openStreetNetwork(source: ByteSource): StreetNetwork {
  let checkDeadline: (() => void) | undefined;
  const graph = createRoadGraph(openStreetFile(source, () => checkDeadline?.()));
  return {
    graph,
    runWithTimeout(timeoutMs, clock, task) {
      const deadlineMs = clock.getTimeMs() + timeoutMs;
      checkDeadline = () => {
        if (clock.getTimeMs() <= deadlineMs) return;
        throw new StreetFileError(`street lookup exceeded timeoutMs=${timeoutMs}`);
      };
      try {
        return task();
      } finally {
        checkDeadline = undefined;
      }
    },
    findStreet(query, radiusMeters = DEFAULT_RADIUS_METERS) {
      const projections = graph.findNearbyEdges(query, radiusMeters);
      const [best] = filterRoadsByLimit(projections, query.speedLimit).sort(
        (first, second) =>
          getCostMeters(first, query.heading) - getCostMeters(second, query.heading),
      );
      return best ? describeStreet(best.edge) : null;
    },
  };
}

export function describeStreet(edge: Edge): Street {
  const roadNumber = edge.roadNumber?.replace(/; */g, ', ');
  return { name: edge.name ?? roadNumber ?? '', roadNumber, settlement: edge.settlement };
}

function getCostMeters(
  { edge, segment, distanceMeters }: EdgeProjection,
  heading?: number,
): number {
  const isUnnamed = edge.name === undefined && edge.roadNumber === undefined;
  const headingErrorDegrees =
    heading === undefined ? 0 : getHeadingDifferenceDegrees(heading, segment.bearingDegrees);
  return (
    distanceMeters +
    (isUnnamed ? UNNAMED_PENALTY_METERS : 0) +
    headingErrorDegrees * HEADING_PENALTY_METERS_PER_DEGREE
  );
}
