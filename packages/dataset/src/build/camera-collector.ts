import type { SourceSpeedCamera } from '@guide/core/dataset';
import { RADIANS_PER_DEGREE } from '@guide/core/geo';
import type { StreetNetwork } from '@guide/streets';
import type { Road } from '@guide/streets/encoder';
import {
  createCameraRule,
  findCommonHeading,
  listCameraNodes,
  listEnforcedHeadings,
  mergeCameraRules,
  type CameraRule,
} from './camera-rules';
import type { EnforcementRelation, OsmNode } from './enforcement-relations';
import { getCenter } from './geometry';
import type { OsmFeature } from './osm-feature';

const STREET_RADIUS_METERS = 50;
/** VÉDA is Hungary's network of high-capability cameras; KKEP is the official name of a unit. */
const SUPER_CAMERA_PATTERN = /\b(v[eé]da|kkep)\b/i;

interface CameraNode extends OsmNode {
  relations: EnforcementRelation[];
  /** Every direction in which traffic reaches or leaves the node. */
  trafficHeadings: number[];
}

type RoadVertex = Road['coordinates'][number];

function getSegmentHeading(
  [fromLon = 0, fromLat = 0]: RoadVertex,
  [toLon = 0, toLat = 0]: RoadVertex,
): number {
  const eastDegrees = (toLon - fromLon) * Math.cos(fromLat * RADIANS_PER_DEGREE);
  return Math.round(Math.atan2(eastDegrees, toLat - fromLat) / RADIANS_PER_DEGREE + 360) % 360;
}

function listTrafficHeadings({ coordinates, isOneWay }: Road, vertexIndex: number): number[] {
  const vertices = coordinates.slice(Math.max(0, vertexIndex - 1), vertexIndex + 2);
  const headings = vertices.flatMap((vertex, index) => {
    const nextVertex = vertices[index + 1];
    return nextVertex ? getSegmentHeading(vertex, nextVertex) : [];
  });
  return isOneWay ? headings : headings.flatMap((heading) => [heading, heading + 180]);
}

function listRules(network: StreetNetwork, node: CameraNode): CameraRule[] {
  const oneWayHeading = findCommonHeading(node.trafficHeadings);
  if (node.relations.length === 0) return [createCameraRule(oneWayHeading, node.tags)];
  const rules = node.relations.flatMap((relation) => {
    // One relation can list the devices of both carriageways, so a device's own road decides first.
    const headings =
      oneWayHeading === undefined ? listEnforcedHeadings(network, relation, node) : [];
    return (headings.length > 0 ? headings : [oneWayHeading]).map((heading) =>
      createCameraRule(heading, node.tags, relation.tags),
    );
  });
  return mergeCameraRules(rules);
}

function convertToCameras(network: StreetNetwork, node: CameraNode): SourceSpeedCamera[] {
  const { id, tags, lat, lon } = node;
  const label = [tags.name, tags.description, tags.note, tags.network].join(' ');
  return listRules(network, node).map((rule, index) => {
    const street = network.findStreet({ lat, lon, ...rule }, STREET_RADIUS_METERS);
    return {
      sourceId: index === 0 ? id : `${id}/${index}`,
      type: SUPER_CAMERA_PATTERN.test(label) ? 'superSpeedcam' : 'speedcam',
      lat,
      lon,
      street: street?.name ?? '',
      settlement: street?.settlement,
      ...rule,
    };
  });
}

/**
 * Collects `highway=speed_camera` nodes and the devices of `relations`. A camera's `direction` tag
 * is ignored: it usually describes the lens.
 */
export function createCameraCollector(relations: readonly EnforcementRelation[] = []) {
  // Keyed by a number, because every road vertex is looked up.
  const nodesByLon = new Map<number | undefined, CameraNode[]>();

  function addNode(osmNode: OsmNode): CameraNode {
    const nodes = nodesByLon.get(osmNode.lon) ?? [];
    const knownNode = nodes.find(({ id }) => id === osmNode.id);
    if (knownNode) return knownNode;
    const node = { ...osmNode, relations: [], trafficHeadings: [] };
    nodesByLon.set(node.lon, [...nodes, node]);
    return node;
  }

  for (const relation of relations) {
    for (const node of listCameraNodes(relation)) addNode(node).relations.push(relation);
  }

  return {
    addFeature({ id, tags, geometry }: OsmFeature): void {
      if (geometry.type !== 'Point' || tags.highway !== 'speed_camera') return;
      addNode({ id, tags, ...getCenter(geometry) });
    },

    /** Call it after all cameras have been added. */
    addRoad(road: Road): void {
      road.coordinates.forEach((vertex, vertexIndex) => {
        nodesByLon.get(vertex[0])?.forEach((node) => {
          if (node.lat !== vertex[1]) return;
          node.trafficHeadings.push(...listTrafficHeadings(road, vertexIndex));
        });
      });
    },

    listCameras(network: StreetNetwork): SourceSpeedCamera[] {
      return [...nodesByLon.values()].flat().flatMap((node) => convertToCameras(network, node));
    },
  };
}
