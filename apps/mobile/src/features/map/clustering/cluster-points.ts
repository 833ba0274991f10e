import type { Coordinates } from '@guide/core/geo';
import type { LegendKind } from '@guide/design/map-style';
import Supercluster from 'supercluster';
import { getLonDegreesPerDp } from '../../../platform/map/map-geometry';

/** One item, or `count` items at their centroid. */
export interface WeightedPoint<TItem> extends Coordinates {
  count: number;
  /** The kind of the majority of the items, if there is one: the Boyer–Moore vote finds it. */
  kind: LegendKind;
  /** The counter of that vote. The default is `count`. */
  voteCount?: number;
  /** Present when `count` is 1. */
  item?: TItem;
}

/** Clustering is too slow for thousands of points, so those that share a grid cell merge first. */
function mergeByGridCell<TItem>(
  points: readonly WeightedPoint<TItem>[],
  cellDegrees: number,
): WeightedPoint<TItem>[] {
  const columnCount = Math.ceil(360 / cellDegrees);
  const pointsByCell = new Map<number, WeightedPoint<TItem>>();
  for (const point of points) {
    const cellIndex =
      Math.floor(point.lat / cellDegrees) * columnCount + Math.floor(point.lon / cellDegrees);
    const other = pointsByCell.get(cellIndex);
    pointsByCell.set(cellIndex, other ? mergePoints(other, point) : point);
  }
  return [...pointsByCell.values()];
}

function mergePoints<TItem>(
  first: WeightedPoint<TItem>,
  second: WeightedPoint<TItem>,
): WeightedPoint<TItem> {
  const count = first.count + second.count;
  const voteBalance =
    (first.voteCount ?? first.count) +
    (first.kind === second.kind ? 1 : -1) * (second.voteCount ?? second.count);
  return {
    lat: (first.lat * first.count + second.lat * second.count) / count,
    lon: (first.lon * first.count + second.lon * second.count) / count,
    count,
    kind: voteBalance >= 0 ? first.kind : second.kind,
    voteCount: Math.abs(voteBalance),
  };
}

/** Merges the points that lie within `radiusDp` of each other at the integer `zoom`. */
export function clusterPoints<TItem>(
  points: readonly WeightedPoint<TItem>[],
  zoom: number,
  radiusDp: number,
): WeightedPoint<TItem>[] {
  type Properties = { point: WeightedPoint<TItem> };
  const features = mergeByGridCell(points, (getLonDegreesPerDp(zoom) * radiusDp) / 2)
    // The algorithm is greedy. Sorting by descending `count` keeps clusters stable on a pan.
    .sort((first, second) => second.count - first.count || first.lat - second.lat)
    .map((point) => ({
      type: 'Feature' as const,
      geometry: { type: 'Point' as const, coordinates: [point.lon, point.lat] },
      properties: { point },
    }));

  return new Supercluster<Properties, Properties>({
    minZoom: zoom,
    maxZoom: zoom,
    radius: radiusDp,
    map: ({ point }) => ({ point }),
    reduce(cluster, { point }) {
      cluster.point = mergePoints(cluster.point, point);
    },
  })
    .load(features)
    .getClusters([-180, -90, 180, 90], zoom)
    .map(({ properties }) => properties.point);
}
