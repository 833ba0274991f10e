import type { SourceSpeedCamera } from '@guide/core/dataset';
import { getHeadingDifferenceDegrees } from '@guide/core/geo';
import { combineCameraSubtypes, type CameraSubtype } from '@guide/core/road-events';
import { findTrafficBearing, type StreetNetwork } from '@guide/streets';
import type { EnforcementRelation, OsmNode } from './enforcement-relations';
import { extractCameraLimitKmh, findLowestLimitKmh } from './limit-tags';
import type { OsmTags } from './osm-feature';

const MAX_HEADING_SPREAD_DEGREES = 45;
/** Any other value, such as `toll` or `maxweight`, is no camera for this app. */
const SUBTYPE_BY_ENFORCEMENT = new Map<string, CameraSubtype | undefined>([
  ['maxspeed', undefined],
  ['average_speed', 'averageSpeed'],
  ['traffic_signals', 'redLight'],
]);

/** What a camera enforces for one direction, or for all without a `heading`. */
export type CameraRule = Pick<SourceSpeedCamera, 'heading' | 'speedLimit' | 'subtype'>;

/** A wrong heading suppresses an alert, so there is one only if all of `headings` agree. */
export function findCommonHeading(headings: (number | undefined)[]): number | undefined {
  const [firstHeading] = headings;
  if (firstHeading === undefined) return undefined;
  const isCommon = headings.every(
    (heading) =>
      heading !== undefined &&
      getHeadingDifferenceDegrees(firstHeading, heading) < MAX_HEADING_SPREAD_DEGREES,
  );
  return isCommon ? firstHeading : undefined;
}

function listSubtypes({ enforcement = '' }: OsmTags): (CameraSubtype | undefined)[] {
  return enforcement
    .split(/; */)
    .filter((value) => SUBTYPE_BY_ENFORCEMENT.has(value))
    .map((value) => SUBTYPE_BY_ENFORCEMENT.get(value));
}

/** Combines the tags of a camera's node with those of its relation, if any. */
export function createCameraRule(heading: number | undefined, ...tagSets: OsmTags[]): CameraRule {
  return {
    heading,
    speedLimit: findLowestLimitKmh(tagSets.map(extractCameraLimitKmh)),
    subtype: combineCameraSubtypes(tagSets.flatMap(listSubtypes)),
  };
}

/** Returns the devices, or the start of the enforced stretch when no device is mapped as a node. */
export function listCameraNodes({ tags, deviceNodes, fromNodes }: EnforcementRelation): OsmNode[] {
  if (listSubtypes(tags).length === 0) return [];
  return deviceNodes.length > 0 ? deviceNodes : fromNodes;
}

/** Returns the heading at `camera` of each enforced route that passes it. */
export function listEnforcedHeadings(
  { graph }: StreetNetwork,
  { fromNodes, toNodes }: EnforcementRelation,
  camera: OsmNode,
): number[] {
  const destinations = toNodes.length > 0 ? toNodes : [camera];
  return fromNodes.flatMap((origin) =>
    destinations
      .filter((destination) => destination.id !== origin.id)
      .flatMap((destination) => findTrafficBearing(graph, { origin, destination }, camera) ?? [])
      .map((bearingDegrees) => Math.round(bearingDegrees) % 360),
  );
}

function combineRules(rules: CameraRule[]): CameraRule {
  return {
    heading: findCommonHeading(rules.map(({ heading }) => heading)),
    speedLimit: findLowestLimitKmh(rules.map(({ speedLimit }) => speedLimit)),
    subtype: combineCameraSubtypes(rules.map(({ subtype }) => subtype)),
  };
}

/** Returns one rule per direction, or a single one if the directions differ in nothing else. */
export function mergeCameraRules(rules: CameraRule[]): CameraRule[] {
  const groups: CameraRule[][] = [];
  for (const rule of rules) {
    const group = groups.find(
      ([first]) =>
        first!.heading === rule.heading ||
        findCommonHeading([first!.heading, rule.heading]) !== undefined,
    );
    if (group) group.push(rule);
    else groups.push([rule]);
  }
  const merged = groups.map(combineRules);
  const variants = new Set(merged.map(({ speedLimit, subtype }) => `${speedLimit}/${subtype}`));
  return variants.size === 1 ? [combineRules(merged)] : merged;
}
