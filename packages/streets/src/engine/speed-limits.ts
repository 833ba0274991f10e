import { toLocalTimeMs } from '@guide/core/time';
import { getMinuteOfWeek } from '../format/conditional-limit';
import type { Edge } from '../network/edge';
import { isOnContinuation } from './alert-timing';
import type { SpeedLimit } from './drive-state';
import type { Detection } from './event-detector';
import type { VehicleState } from './vehicle-tracker';

/**
 * The only default. The statutory 90, 110 and 130 are not assumed, because signs lower them too
 * often: the limit is under 90 at two in three cameras on Hungary's rural primary roads.
 */
const BUILT_UP_LIMIT: SpeedLimit = { speedKmh: 50, isAssumed: true };

export interface LimitContext {
  timestampMs: number;
  isBuiltUpMode: boolean;
}

/** Of two equal limits, the one that is not assumed wins. */
function findLowestLimit(limits: (SpeedLimit | null)[]): SpeedLimit | null {
  let lowest: SpeedLimit | null = null;
  for (const limit of limits) {
    if (!limit || (lowest && limit.speedKmh > lowest.speedKmh)) continue;
    if (!lowest || limit.speedKmh < lowest.speedKmh || lowest.isAssumed) lowest = limit;
  }
  return lowest;
}

function getDefaultLimit(isBuiltUp: boolean | undefined): SpeedLimit | null {
  return isBuiltUp ? BUILT_UP_LIMIT : null;
}

function getConditionalLimit(edge: Edge | undefined, timestampMs: number): SpeedLimit | null {
  if (!edge?.conditionalLimits.length) return null;
  const minute = getMinuteOfWeek(toLocalTimeMs(timestampMs));
  return findLowestLimit(
    edge.conditionalLimits
      .filter(({ periods }) => periods.some(([start, end]) => start <= minute && minute < end))
      .map(({ limitKmh, isUncertain }) => ({ speedKmh: limitKmh, isAssumed: isUncertain })),
  );
}

/** Returns the limit that the street file records for `timestampMs`. */
function getRoadLimit(edge: Edge | undefined, timestampMs: number): SpeedLimit | null {
  const baseLimit = edge?.limitKmh ? { speedKmh: edge.limitKmh, isAssumed: false } : null;
  const conditionalLimit = getConditionalLimit(edge, timestampMs);
  if (!conditionalLimit) return baseLimit;
  return findLowestLimit([conditionalLimit, baseLimit ?? getDefaultLimit(edge?.road.isBuiltUp)]);
}

/**
 * Returns the limit that the event sets in place of the road's, if any. An unreviewed limit counts
 * only below a known or assumed one, since a false one would cost the driver a fine. A reviewed
 * limit is the camera's usual one, so a conditional limit of the road overrides it.
 */
function getEventLimit(
  { event: { speedLimit, isReviewed }, edge }: Detection,
  { timestampMs, isBuiltUpMode }: LimitContext,
): SpeedLimit | null {
  if (speedLimit === undefined) return null;
  const upperBound = isReviewed
    ? getConditionalLimit(edge, timestampMs)
    : (getRoadLimit(edge, timestampMs) ?? getDefaultLimit(isBuiltUpMode || edge?.road.isBuiltUp));
  const isUsable = upperBound ? speedLimit < upperBound.speedKmh : isReviewed;
  return isUsable ? { speedKmh: speedLimit, isAssumed: false } : null;
}

/** Returns the lowest limit at any event of `site`. */
export function getSiteLimit(site: readonly Detection[], context: LimitContext): SpeedLimit | null {
  const limits = site.map(
    (detection) =>
      getEventLimit(detection, context) ?? getRoadLimit(detection.edge, context.timestampMs),
  );
  return findLowestLimit(limits) ?? getDefaultLimit(context.isBuiltUpMode);
}

/** Returns the limit to show while `nextSite`, if any, is ahead. */
export function getCurrentLimit(
  { lastEdge, isOffRoad }: VehicleState,
  nextSite: readonly Detection[] | undefined,
  context: LimitContext,
): SpeedLimit | null {
  const { timestampMs, isBuiltUpMode } = context;
  // The previous street stays on screen off the mapped roads, but its limit does not apply there.
  const edge = isOffRoad ? undefined : lastEdge;
  const roadLimit = getRoadLimit(edge, timestampMs);
  const fallbackLimit = roadLimit ?? getDefaultLimit(isBuiltUpMode);
  // The limit of a camera past a predicted turn is that of another road.
  const limitSource = nextSite?.find(
    (detection) => isOnContinuation(detection) && getEventLimit(detection, context),
  );
  const siteLimit = nextSite && limitSource && getSiteLimit(nextSite, context);
  if (!siteLimit) return fallbackLimit;

  // The 90 of a camera past the end of a village must not show inside the village.
  const isSameZone =
    roadLimit?.speedKmh === getRoadLimit(limitSource.edge, timestampMs)?.speedKmh &&
    edge?.road.isBuiltUp === limitSource.edge?.road.isBuiltUp;
  const zoneLimit = roadLimit ?? getDefaultLimit(edge?.road.isBuiltUp);
  const isRaised = zoneLimit !== null && siteLimit.speedKmh > zoneLimit.speedKmh;
  return isRaised && !isSameZone ? fallbackLimit : siteLimit;
}
