import type { MapFileType, MapRelease } from '@guide/core/contracts/map-release';
import type { BaseMapProperties, DatasetManifest } from '@guide/dataset';
import { sql } from 'drizzle-orm';
import {
  customType,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
} from 'drizzle-orm/pg-core';
import { bytea, coordinateColumns, isoTimestamp } from '../../infrastructure/database/columns';

/** Read and written only through PostGIS functions. */
const postgisGeometry = customType<{ data: string }>({ dataType: () => 'geometry' });

/** Has one row once a dataset is loaded. */
export const loadedDataset = pgTable('loaded_dataset', {
  manifest: jsonb().$type<Omit<DatasetManifest, 'coverage'>>().notNull(),
  /** WGS 84. */
  coverage: postgisGeometry().notNull(),
});

/** Has at most one row. A dataset that release 1.0 loaded has none. */
export const mapRelease = pgTable('map_release', {
  publishedAt: isoTimestamp().notNull(),
  content: jsonb().$type<Omit<MapRelease, 'publishedAt'>>().notNull(),
});

/** The content of the files in `mapRelease`. */
export const mapChunks = pgTable(
  'map_chunks',
  {
    fileType: text().$type<MapFileType>().notNull(),
    chunkIndex: integer().notNull(),
    sha256: text().notNull(),
    content: bytea().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.fileType, table.chunkIndex] }),
    index().on(table.sha256),
  ],
);

export const settlements = pgTable(
  'settlements',
  {
    name: text().notNull(),
    searchKey: text().notNull(),
    ...coordinateColumns,
    population: integer().notNull(),
    /** WGS 84. */
    boundary: postgisGeometry().notNull(),
  },
  (table) => [index().using('gist', table.boundary)],
);

/** Lower zoom levels show roads merged, simplified and without names. */
export const MIN_DETAIL_ZOOM = 12;

export const baseMapFeatures = pgTable(
  'base_map_features',
  {
    layer: text().$type<BaseMapProperties['layer']>().notNull(),
    kind: text().$type<BaseMapProperties['kind']>().notNull(),
    name: text(),
    ref: text(),
    population: integer(),
    minZoom: smallint().notNull(),
    maxZoom: smallint().notNull(),
    /** Web Mercator. */
    geometry: postgisGeometry().notNull(),
  },
  (table) => [
    index().using('gist', table.geometry),
    index('base_map_features_overview_index')
      .using('gist', table.geometry)
      .where(sql.raw(`min_zoom < ${MIN_DETAIL_ZOOM}`)),
  ],
);
