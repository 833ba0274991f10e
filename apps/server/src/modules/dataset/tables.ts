import type { BaseMapProperties, DatasetManifest } from '@guide/dataset';
import { sql } from 'drizzle-orm';
import { customType, index, integer, jsonb, pgTable, smallint, text } from 'drizzle-orm/pg-core';
import { bytea, coordinateColumns } from '../../infrastructure/database/columns';

/** Read and written only through PostGIS functions. */
const postgisGeometry = customType<{ data: string }>({ dataType: () => 'geometry' });

/** Has one row once a dataset is loaded. */
export const loadedDataset = pgTable('loaded_dataset', {
  manifest: jsonb().$type<Omit<DatasetManifest, 'coverage'>>().notNull(),
  /** WGS 84. */
  coverage: postgisGeometry().notNull(),
});

/** The dataset's files that are used whole, under their file names. */
export const datasetFiles = pgTable('dataset_files', {
  name: text().primaryKey(),
  content: bytea().notNull(),
});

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
