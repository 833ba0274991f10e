import type { ConditionalLimit } from '@guide/streets/encoder';
import { parseCondition } from './limit-conditions';
import type { OsmTags } from './osm-feature';

type WayDirection = 'forward' | 'backward';

const LIVING_STREET_LIMIT_KMH = 20;
const IMPLICIT_LIMITS_KMH = new Map([
  ['walk', 5],
  ['HU:living_street', LIVING_STREET_LIMIT_KMH],
  ['HU:urban', 50],
  ['HU:rural', 90],
  ['HU:trunk', 110],
  ['HU:motorway', 130],
]);
/** These name the rule behind a limit, and often replace `maxspeed`. */
const IMPLICIT_LIMIT_KEYS = ['maxspeed:type', 'source:maxspeed', 'zone:maxspeed', 'zone:traffic'];
/** A semicolon that starts another `VALUE @`. Any other separates the rules of one condition. */
const CLAUSE_SEPARATOR_PATTERN = /;(?=[^;@()]*@)/;
const KMH_PER_MPH = 1.609344;
const MAX_LIMIT_KMH = 200;

/** Returns `undefined` for a value that is not one definite limit, such as `signals` or `50;70`. */
export function parseSpeedLimitKmh(value: string | undefined): number | undefined {
  if (value === undefined) return undefined;
  const match = /^(?:[A-Z]{2}:(?:zone:?)?)?(\d+) ?(km\/h|mph)?$/.exec(value);
  if (!match) return IMPLICIT_LIMITS_KMH.get(value);
  const limitKmh = Math.round(Number(match[1]) * (match[2] === 'mph' ? KMH_PER_MPH : 1));
  return limitKmh > 0 && limitKmh <= MAX_LIMIT_KMH ? limitKmh : undefined;
}

export function findLowestLimitKmh(limitsKmh: (number | undefined)[]): number | undefined {
  const knownLimitsKmh = limitsKmh.filter((limitKmh) => limitKmh !== undefined);
  return knownLimitsKmh.length > 0 ? Math.min(...knownLimitsKmh) : undefined;
}

/** Parses a value such as `30 @ (Mo-Fr 07:00-16:00); 40 @ wet`. */
function parseConditionalLimits(value: string): ConditionalLimit[] {
  return value.split(CLAUSE_SEPARATOR_PATTERN).flatMap((clause) => {
    const [limitText = '', condition = ''] = clause.split('@');
    const limitKmh = parseSpeedLimitKmh(limitText.trim());
    const schedule = limitKmh !== undefined && parseCondition(condition);
    return schedule ? { limitKmh, ...schedule } : [];
  });
}

export function extractRoadLimitKmh(tags: OsmTags, direction: WayDirection): number | undefined {
  const statedValue = tags[`maxspeed:${direction}`] ?? tags.maxspeed;
  const values = statedValue ? [statedValue] : IMPLICIT_LIMIT_KEYS.map((key) => tags[key]);
  const isLivingStreet = tags.highway === 'living_street' || tags.living_street === 'yes';
  return findLowestLimitKmh([
    ...values.map(parseSpeedLimitKmh),
    isLivingStreet ? LIVING_STREET_LIMIT_KMH : undefined,
  ]);
}

export function extractConditionalLimits(
  tags: OsmTags,
  direction: WayDirection,
): ConditionalLimit[] | undefined {
  const values = [tags[`maxspeed:${direction}:conditional`], tags['maxspeed:conditional']];
  const limits = values.filter((value) => value !== undefined).flatMap(parseConditionalLimits);
  return limits.length > 0 ? limits : undefined;
}

/** A road event has one limit, so a camera takes the lowest that its tags state for cars. */
export function extractCameraLimitKmh(tags: OsmTags): number | undefined {
  return findLowestLimitKmh(
    (['forward', 'backward'] as const).flatMap((direction) => [
      extractRoadLimitKmh(tags, direction),
      ...(extractConditionalLimits(tags, direction) ?? []).map(({ limitKmh }) => limitKmh),
    ]),
  );
}
