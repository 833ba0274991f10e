import type { SourceSpeedCamera } from '@guide/core/dataset';
import { getHeadingDifferenceDegrees, RADIANS_PER_DEGREE, type Coordinates } from '@guide/core/geo';
import type { StreetLookup } from '@guide/streets';
import type { Road } from '@guide/streets/encoder';
import { getCenter } from './geometry';
import type { OsmFeature, OsmTags } from './osm-feature';
import { parseSpeedLimitKmh } from './road-tags';

const STREET_RADIUS_METERS = 50;
const MAX_HEADING_SPREAD_DEGREES = 45;
/** VÉDA is Hungary's network of high-capability cameras; KKEP is the official name of a unit. */
const SUPER_CAMERA_PATTERN = /\b(v[eé]da|kkep)\b/i;

interface CameraNode extends Coordinates {
  id: string;
  tags: OsmTags;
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

/** A wrong heading silences an alert, so there is one only if all traffic at the node agrees. */
function findCommonHeading([firstHeading, ...otherHeadings]: number[]): number | undefined {
  if (firstHeading === undefined) return undefined;
  const isCommon = otherHeadings.every(
    (heading) => getHeadingDifferenceDegrees(firstHeading, heading) < MAX_HEADING_SPREAD_DEGREES,
  );
  return isCommon ? firstHeading : undefined;
}

/** Collects speed cameras. Their `direction` tag is ignored: it usually describes the lens. */
export function createCameraCollector() {
  // Keyed by a number, because every road vertex is looked up.
  const nodesByLon = new Map<number | undefined, CameraNode[]>();

  return {
    addFeature({ id, tags, geometry }: OsmFeature): void {
      if (geometry.type !== 'Point' || tags.highway !== 'speed_camera') return;
      const node = { id, tags, ...getCenter(geometry), trafficHeadings: [] };
      nodesByLon.set(node.lon, [...(nodesByLon.get(node.lon) ?? []), node]);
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

    listCameras(streetLookup: StreetLookup): SourceSpeedCamera[] {
      return [...nodesByLon.values()].flat().map(({ id, tags, lat, lon, trafficHeadings }) => {
        const heading = findCommonHeading(trafficHeadings);
        const street = streetLookup.findStreet({ lat, lon, heading }, STREET_RADIUS_METERS);
        const label = [tags.name, tags.description, tags.note, tags.network].join(' ');
        return {
          sourceId: id,
          type: SUPER_CAMERA_PATTERN.test(label) ? 'superSpeedcam' : 'speedcam',
          lat,
          lon,
          street: street?.name ?? '',
          settlement: street?.settlement,
          heading,
          speedLimit: parseSpeedLimitKmh(tags.maxspeed),
        };
      });
    },
  };
}
