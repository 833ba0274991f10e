import type { BoundingBox, Coordinates } from '@guide/core/geo';
import type { Place, PlaceCategory } from '@guide/core/places';
import type { SqlExecutor } from '../sqlite/database';
import { selectJsonArray } from '../sqlite/select-json-array';
import {
  BAND_SHIFT,
  createRange,
  fromGridPoint,
  getCellShift,
  MAX_COUNTED_ZOOM,
  MIN_COUNTED_ZOOM,
  toGridPoint,
} from './place-grid';

export interface PlaceCellQuery {
  bounds: BoundingBox;
  zoom: number;
  categories: readonly PlaceCategory[];
}

/** The places in a square of 64 to 128 dp, at their centroid. */
export interface PlaceCell extends Coordinates {
  placeCount: number;
  /** The most frequent category in the cell. */
  category: PlaceCategory;
  /** Present when `placeCount` is 1. */
  place?: Place;
}

type CellRow = [
  x: number,
  y: number,
  placeCount: number,
  category: PlaceCategory,
  place: Place | null,
];

/**
 * Returns the occupied cells that intersect `bounds`. The cost depends on the size of the screen,
 * not on the number of places: wide views read counts that the table maintains.
 */
export async function readPlaceCells(
  executor: SqlExecutor,
  query: PlaceCellQuery,
): Promise<PlaceCell[]> {
  const { bounds, categories } = query;
  const zoom = Math.max(MIN_COUNTED_ZOOM, Math.floor(query.zoom));
  const shift = getCellShift(zoom);
  const min = toGridPoint({ lat: bounds.minLat, lon: bounds.minLon });
  const max = toGridPoint({ lat: bounds.maxLat, lon: bounds.maxLon });
  const getCellStart = (value: number) => (value >> shift) << shift;
  const getCellEnd = (value: number) => getCellStart(value) + (1 << shift) - 1;
  const categorySql = `category IN (${categories.map(() => '?').join()})`;

  const categoryCellsSql =
    zoom <= MAX_COUNTED_ZOOM
      ? `SELECT cell_y, cell_x, category, place_count, x_sum, y_sum, key_sum FROM place_cells
         WHERE zoom = ${zoom} AND ${categorySql}
           AND cell_y IN (${createRange(min.y >> shift, max.y >> shift).join()})
           AND cell_x BETWEEN ${min.x >> shift} AND ${max.x >> shift}`
      : `SELECT y >> ${shift}, x >> ${shift}, category, count(*), sum(x), sum(y), sum(key)
         FROM places
         WHERE end_ms IS NULL AND ${categorySql} AND is_car_park_without_details IN (0, 1)
           AND band IN (${createRange(min.y >> BAND_SHIFT, max.y >> BAND_SHIFT).join()})
           AND x BETWEEN ${getCellStart(min.x)} AND ${getCellEnd(max.x)}
           AND y BETWEEN ${getCellStart(min.y)} AND ${getCellEnd(max.y)}
         GROUP BY 1, 2, 3`;

  // SQLite takes the bare column `category` from the row that has the maximum.
  const rows = await selectJsonArray<CellRow>(
    executor,
    `WITH
       category_cells (cell_y, cell_x, category, place_count, x_sum, y_sum, key_sum)
         AS (${categoryCellsSql}),
       cells (category, max_place_count, place_count, x_sum, y_sum, key_sum) AS (
         SELECT category, max(place_count), sum(place_count), sum(x_sum), sum(y_sum), sum(key_sum)
         FROM category_cells GROUP BY cell_y, cell_x)
     SELECT json_group_array(json_array(
       x_sum / place_count, y_sum / place_count, place_count, category,
       json((SELECT record FROM place_records WHERE place_count = 1 AND key = key_sum))
     )) AS items FROM cells`,
    categories,
  );
  return rows.map(([x, y, placeCount, category, place]) =>
    place
      ? { lat: place.lat, lon: place.lon, placeCount, category, place }
      : { ...fromGridPoint({ x, y }), placeCount, category },
  );
}
