import { KMH_PER_MPS } from './alert-rules';
import type { Detection } from './event-detector';
import type { VehicleState } from './vehicle-tracker';

/** The probability that an alert requires. It is lower within `SHORT_LEAD_RATIO` of the lead. */
const FULL_LEAD_PROBABILITY = 0.95;
const SHORT_LEAD_PROBABILITY = 0.85;
const SHORT_LEAD_RATIO = 0.75;
/** A habit postpones an alert for the road straight ahead when turning off is more likely than this. */
const MAX_TURN_OFF_PROBABILITY = 1 - FULL_LEAD_PROBABILITY;
/** A postponed alert is dropped only if the car has more likely than not begun to turn off. */
const MIN_POSTPONED_PROBABILITY = 0.5;

/** The shortest adequate warning is 80 m. The rest covers the error of the matched position. */
const MIN_WARNING_METERS = 85;
/** The time to hear an announcement and react. */
const REACTION_SECONDS = 4;
const DECELERATION_MPS2 = 3.5;
/** At the minimum warning distance, for an event just past a turn and for one that far past it. */
const MIN_TURN_PROBABILITY = 0.1;
const MAX_TURN_PROBABILITY = 0.45;

/**
 * The branches of a shallow fork can stay within the position error of each other for hundreds of
 * meters. An event on either is announced when this little time is left, even if it is the less likely.
 * An unneeded alert costs less than a missed camera.
 */
const FORK_WARNING_SECONDS = 5.5;
const MIN_FORK_PROBABILITY = 0.2;
/** Nearer than this, the doubt is usually that of an ordinary turn, which the next fix resolves. */
const MIN_FORK_WARNING_METERS = 50;

export function isOnContinuation({ continuationProbability }: Detection): boolean {
  return continuationProbability >= MIN_FORK_PROBABILITY;
}

function isPastPredictedTurn({ probability, continuationProbability }: Detection): boolean {
  return probability - continuationProbability >= MIN_TURN_PROBABILITY;
}

/** Whether the event is likely enough to alert at some distance. */
export function isPossiblyAhead(detection: Detection): boolean {
  return isOnContinuation(detection) || isPastPredictedTurn(detection);
}

/**
 * An uncertain alert waits for the car to resolve the doubt, but only while a useful warning remains
 * possible. The required probability therefore falls with the distance.
 */
export function isAlertDue(
  detection: Detection,
  vehicle: VehicleState,
  leadMeters: number,
): boolean {
  const { distanceMeters, probability, continuationProbability } = detection;
  if (distanceMeters > leadMeters) return false;
  if (probability >= FULL_LEAD_PROBABILITY) return true;

  const canWait = distanceMeters > getLastAlertMeters(vehicle);
  const isPostponed = probability < (1 - MAX_TURN_OFF_PROBABILITY) * continuationProbability;
  const isDueWithoutHabits = isDueOnContinuation(detection, vehicle, leadMeters);
  if (canWait) return isDueWithoutHabits && !isPostponed;
  return (
    isDueWithoutHabits ||
    (isPostponed ? continuationProbability >= MIN_POSTPONED_PROBABILITY : isDuePastTurn(detection))
  );
}

/** Returns the distance within which the next fix would be too late to hear an alert and stop. */
function getLastAlertMeters({
  leadSpeedKmh,
  fixIntervalSeconds,
  tunnelExitMeters,
}: VehicleState): number {
  const speedMps = leadSpeedKmh / KMH_PER_MPS;
  const nextFixMeters = Math.max(tunnelExitMeters, speedMps * fixIntervalSeconds);
  const stoppingMeters = speedMps * REACTION_SECONDS + speedMps ** 2 / (2 * DECELERATION_MPS2);
  return nextFixMeters + Math.max(MIN_WARNING_METERS, stoppingMeters);
}

function isDueOnContinuation(
  { distanceMeters, continuationProbability }: Detection,
  { leadSpeedKmh, fixIntervalSeconds }: VehicleState,
  leadMeters: number,
): boolean {
  const forkMeters = (leadSpeedKmh / KMH_PER_MPS) * (FORK_WARNING_SECONDS + fixIntervalSeconds);
  if (distanceMeters >= MIN_FORK_WARNING_METERS && distanceMeters <= forkMeters) {
    return continuationProbability >= MIN_FORK_PROBABILITY;
  }
  const isLeadShort = distanceMeters < SHORT_LEAD_RATIO * leadMeters;
  return continuationProbability >= (isLeadShort ? SHORT_LEAD_PROBABILITY : FULL_LEAD_PROBABILITY);
}

/** The less warning the driver would get after the turn, the less likely the turn needs to be. */
function isDuePastTurn(detection: Detection): boolean {
  if (!isPastPredictedTurn(detection)) return false;
  const { distanceMeters, probability, horizons } = detection;
  // A path that branches beyond the event leads to it too.
  const turnMeters = Math.max(
    ...horizons.map((horizon) => (horizon.turnMeters <= distanceMeters ? horizon.turnMeters : 0)),
  );
  const warningRatio = Math.min(1, (distanceMeters - turnMeters) / MIN_WARNING_METERS);
  return (
    probability >=
    MIN_TURN_PROBABILITY + warningRatio * (MAX_TURN_PROBABILITY - MIN_TURN_PROBABILITY)
  );
}
