import type { SwappedDays } from '@guide/core/calendar';
import { getOpeningHours } from '@guide/core/compiled-hours';
import {
  isTariffCurrent,
  iterateBillableIntervals,
  quoteStay,
  type Quote,
  type TimeInterval,
  type ZoneTerms,
} from '@guide/core/parking';
import { getPricePerHour, isCarParkWithoutDetails, type Place } from '@guide/core/places';
import { HOUR_MS, MINUTE_MS } from '@guide/core/time';

/** What a metre of distance is taken to be worth, in forints. It only orders the options. */
const COST_PER_METER = 1.3;
const MAX_CAR_PARK_COUNT = 4;

interface Comparison {
  /** In a straight line: the phone's map has no rivers or footpaths to derive a walking time from. */
  distanceMeters: number;
  /** `null` when the tariff is unknown. */
  quote: Quote | null;
  /** The tariff is old or undated, and may have risen. */
  isOutdated?: boolean;
  /** Why the car cannot stay there for the whole time. */
  restriction: 'timeLimit' | 'closed' | null;
}

export type ParkingOption = Comparison & ({ zone: ZoneTerms } | { place: Place });

interface ParkingCandidates {
  street: { zone: ZoneTerms; distanceMeters: number } | null;
  carParks: readonly { place: Place; distanceMeters: number }[];
}

function createStreetOption(
  { zone, distanceMeters }: NonNullable<ParkingCandidates['street']>,
  stay: TimeInterval,
  swappedDays: SwappedDays,
): ParkingOption {
  const limitMs = (zone.maxMinutes ?? Infinity) * MINUTE_MS;
  const exceedsLimit = [...iterateBillableIntervals(zone, stay, swappedDays)].some(
    ({ startMs, endMs }) => endMs - startMs > limitMs,
  );
  return {
    zone,
    distanceMeters,
    quote: quoteStay(zone, stay, swappedDays),
    isOutdated: !isTariffCurrent(zone, stay.startMs),
    restriction: exceedsLimit ? 'timeLimit' : null,
  };
}

/** Car parks bill each started hour. */
function createCarParkOption(
  { place, distanceMeters }: ParkingCandidates['carParks'][number],
  { startMs, endMs }: TimeInterval,
): ParkingOption {
  const pricePerHour = getPricePerHour(place);
  const hourCount = Math.ceil((endMs - startMs) / HOUR_MS);
  const status = getOpeningHours(place)?.getStatus(startMs);
  const isClosed =
    status?.state === 'closed' || (status?.state === 'open' && (status.changeMs ?? endMs) < endMs);
  return {
    place,
    distanceMeters,
    quote:
      pricePerHour === undefined ? null : { cost: pricePerHour * hourCount, isUpperBound: false },
    restriction: isClosed ? 'closed' : null,
  };
}

/** Priced options come first, then named ones without a price, unnamed ones and restricted ones. */
function getRank(option: ParkingOption): number {
  if (option.restriction) return 3;
  if (option.quote) return 0;
  return 'place' in option && isCarParkWithoutDetails(option.place) ? 2 : 1;
}

function compareOptions(first: ParkingOption, second: ParkingOption): number {
  const getScore = ({ quote, distanceMeters }: ParkingOption) =>
    (quote?.cost ?? 0) + distanceMeters * COST_PER_METER;
  return getRank(first) - getRank(second) || getScore(first) - getScore(second);
}

/** Unnamed car parks with the same terms differ only in their distance, so the first one stays. */
function removeEquivalentOptions(options: readonly ParkingOption[]): ParkingOption[] {
  const termKeys = new Set<string>();
  return options.filter((option) => {
    if (!('place' in option && isCarParkWithoutDetails(option.place))) return true;
    const termKey = `${option.quote?.cost}/${option.restriction}`;
    return !termKeys.has(termKey) && termKeys.add(termKey);
  });
}

/**
 * Returns the street zone and the best car parks for `stay`, the best first. The nearest open car park
 * is always among them, since most tariffs are unknown.
 */
export function listParkingOptions(
  { street, carParks }: ParkingCandidates,
  stay: TimeInterval,
  swappedDays: SwappedDays,
): ParkingOption[] {
  const options = removeEquivalentOptions(
    [...carParks]
      .sort((first, second) => first.distanceMeters - second.distanceMeters)
      .map((carPark) => createCarParkOption(carPark, stay)),
  );
  const nearest = options.filter(({ restriction }) => !restriction).slice(0, 1);
  const selection = [...new Set([...nearest, ...options.sort(compareOptions)])];
  return selection
    .slice(0, MAX_CAR_PARK_COUNT)
    .concat(street ? createStreetOption(street, stay, swappedDays) : [])
    .sort(compareOptions);
}

/** Returns the option that is known to cost less than every other priced one, if there is one. */
export function findCheapestOption(options: readonly ParkingOption[]): ParkingOption | null {
  const [first, second] = options
    .flatMap((option) =>
      option.quote && !option.restriction ? { option, cost: option.quote.cost } : [],
    )
    .sort((one, other) => one.cost - other.cost);
  if (!first || !second || first.option.isOutdated) return null;
  return first.cost < second.cost ? first.option : null;
}
