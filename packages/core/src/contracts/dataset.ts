import { z } from 'zod';
import { datasetMetadataSchema } from '../domain/dataset';
import { boundingBoxSchema, coordinatesSchema } from '../lib/geo';
import { API_PREFIX, defineRoute } from './api';

/** Maps enlarge the tiles of this zoom level to show higher ones. */
export const MAX_TILE_ZOOM = 14;

const datasetDescriptionSchema = datasetMetadataSchema
  .omit({ coverage: true })
  .extend({ bounds: boundingBoxSchema });

const settlementSchema = z.object({
  name: z.string(),
  ...coordinatesSchema.shape,
  bounds: boundingBoxSchema,
});
export type Settlement = z.infer<typeof settlementSchema>;

const tileIndexSchema = z.coerce.number<number>().int().min(0);

export const datasetRoutes = {
  getDescription: defineRoute({
    method: 'GET',
    path: '/dataset',
    summary: 'Describe the loaded dataset',
    access: 'public',
    response: datasetDescriptionSchema,
  }),
  searchSettlements: defineRoute({
    method: 'GET',
    path: '/settlements',
    summary: 'Find settlements by name, ignoring case and accents',
    access: 'public',
    query: z.object({ searchText: z.string().max(100) }),
    response: z.object({ settlements: z.array(settlementSchema) }),
  }),
  getRoadBearing: defineRoute({
    method: 'GET',
    path: '/road-bearing',
    summary: 'Get the axis of the road at a position, from 0 to 179 degrees, or null off the roads',
    access: 'member',
    query: z.object({
      lat: z.coerce.number<number>().pipe(coordinatesSchema.shape.lat),
      lon: z.coerce.number<number>().pipe(coordinatesSchema.shape.lon),
    }),
    response: z.object({ bearingDegrees: z.int().nullable() }),
  }),
  getTile: defineRoute({
    method: 'GET',
    path: '/tiles/:zoom/:x/:y',
    summary: 'Get a vector tile of the base map',
    access: 'public',
    params: z
      .object({ zoom: tileIndexSchema.max(MAX_TILE_ZOOM), x: tileIndexSchema, y: tileIndexSchema })
      .refine(({ zoom, x, y }) => Math.max(x, y) < 2 ** zoom, 'x and y must be below 2^zoom'),
    responseMediaType: 'application/vnd.mapbox-vector-tile',
    successStatuses: [200, 204],
  }),
};

export function getTileUrlTemplate(serverUrl: string): string {
  return `${serverUrl}${API_PREFIX}/tiles/{z}/{x}/{y}`;
}
