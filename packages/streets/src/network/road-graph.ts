import { getBoundingBox, type Coordinates } from '@guide/core/geo';
import { createBoundedCache } from '../bounded-cache';
import { convertToUnits } from '../format/grid';
import type { StoredEdge } from '../format/tile-codec';
import { createEdge, getEdgeKey, projectOntoEdge, type Edge, type EdgeProjection } from './edge';
import { createJunction, type Junction } from './junction';
import type { StreetFileReader } from './street-file-reader';

const CACHED_EDGE_COUNT = 1024;
const CACHED_JUNCTION_COUNT = 512;

/** The directed road graph. Every method throws a `StreetFileError` when it reads a damaged block. */
export interface RoadGraph {
  /** Returns the projection onto each edge within `radiusMeters`, nearest first. */
  findNearbyEdges(position: Coordinates, radiusMeters: number): EdgeProjection[];
  /** Returns the junction at the end of `edge`. */
  getJunction(edge: Edge): Junction;
}

export function createRoadGraph(file: StreetFileReader): RoadGraph {
  const edgeCache = createBoundedCache<number, Edge>(CACHED_EDGE_COUNT);
  // Edges do not refer to their junctions: such links would keep a whole drive reachable.
  const junctionCache = createBoundedCache<number, Junction>(CACHED_JUNCTION_COUNT);

  function getEdge(storedEdge: StoredEdge, isReversed: boolean): Edge {
    return edgeCache.getOrCreate(getEdgeKey(storedEdge, isReversed), () =>
      createEdge(file, storedEdge, isReversed),
    );
  }

  function findOutgoingEdges({ lat, lon }: Coordinates): Edge[] {
    const x = convertToUnits(lon);
    const y = convertToUnits(lat);
    const box = { minLat: lat, minLon: lon, maxLat: lat, maxLon: lon };
    const edges: Edge[] = [];
    for (const storedEdge of file.findEdgesInBox(box)) {
      const { vertices, road } = storedEdge;
      if (vertices[0] === x && vertices[1] === y) edges.push(getEdge(storedEdge, false));
      if (!road.isOneWay && vertices.at(-2) === x && vertices.at(-1) === y) {
        edges.push(getEdge(storedEdge, true));
      }
    }
    return edges;
  }

  return {
    findNearbyEdges(position, radiusMeters) {
      const projections: EdgeProjection[] = [];
      for (const storedEdge of file.findEdgesInBox(getBoundingBox(position, radiusMeters))) {
        const projection = projectOntoEdge(getEdge(storedEdge, false), position);
        if (projection.distanceMeters > radiusMeters) continue;
        projections.push(projection);
        if (!storedEdge.road.isOneWay) {
          projections.push(projectOntoEdge(getEdge(storedEdge, true), position));
        }
      }
      return projections.sort((first, second) => first.distanceMeters - second.distanceMeters);
    },

    getJunction(edge) {
      return junctionCache.getOrCreate(edge.key, () =>
        createJunction(edge, findOutgoingEdges(edge.segments.at(-1)!.end)),
      );
    },
  };
}
