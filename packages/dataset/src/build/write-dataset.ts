import { createWriteStream } from 'node:fs';
import { copyFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { getHeapStatistics } from 'node:v8';
import { createBufferSource, openStreetNetwork } from '@guide/streets';
import { encodeAddressFile } from '@guide/streets/addresses';
import { createStreetFileEncoder } from '@guide/streets/encoder';
import {
  DATASET_FILE_NAMES,
  DATASET_FORMAT_VERSION,
  type BaseMapProperties,
  type DatasetManifest,
} from '../dataset-files';
import { createAddressCollector } from './address-collector';
import { classifyArea, classifyPoint, classifyRoad } from './base-map-tags';
import { createCameraCollector } from './camera-collector';
import type { DatasetSource } from './dataset-source';
import { compareInRowOrder, createEmptyBounds, createRectangle, extendBounds } from './geometry';
import type { OsmFeature } from './osm-feature';
import { addLocationTerms, extractPlaces } from './place-tags';
import { createRegionCollector } from './region-collector';
import { extractRoad } from './road-tags';

const ROADS_PER_PROGRESS_MESSAGE = 100_000;
const WRITE_BUFFER_BYTES = 1 << 20;
/** The encoder holds every road. This includes each road's share of the places and regions. */
const HEAP_BYTES_PER_ROAD = 1500;
const MAX_ROAD_COUNT = Math.floor(getHeapStatistics().heap_size_limit / HEAP_BYTES_PER_ROAD);

/** Reads `source` once and writes the dataset's files to the existing `directory`. */
export async function writeDataset(
  source: DatasetSource,
  directory: string,
  reportProgress: (message: string) => void,
): Promise<DatasetManifest> {
  const getPath = (file: keyof typeof DATASET_FILE_NAMES) =>
    path.join(directory, DATASET_FILE_NAMES[file]);
  const encoder = createStreetFileEncoder();
  const cameraCollector = createCameraCollector(source.enforcementRelations);
  const regionCollector = createRegionCollector();
  const addressCollector = createAddressCollector();
  const places = [...(source.places ?? [])];
  const bounds = createEmptyBounds();
  let roadCount = 0;
  let baseMapFeatureCount = 0;

  /** Returns the feature's base map properties, or `null` if the base map omits it. */
  function collectFeature(feature: OsmFeature): BaseMapProperties | null {
    const { tags, geometry } = feature;
    addressCollector.addFeature(feature);
    if (geometry.type !== 'LineString') {
      places.push(...extractPlaces(feature));
      cameraCollector.addFeature(feature);
      regionCollector.addFeature(feature);
      return geometry.type === 'Point' ? classifyPoint(tags) : classifyArea(tags);
    }
    const road = extractRoad(tags, geometry.coordinates);
    if (!road) return null;
    if (roadCount === MAX_ROAD_COUNT) {
      throw new Error(
        `${source.filePath} has more than the ${MAX_ROAD_COUNT} roads that fit Node's heap. Use a smaller extract, or raise NODE_OPTIONS=--max-old-space-size=MEGABYTES.`,
      );
    }
    encoder.addRoad(road);
    cameraCollector.addRoad(road);
    extendBounds(bounds, geometry.coordinates);
    if (++roadCount % ROADS_PER_PROGRESS_MESSAGE === 0) reportProgress(`Read ${roadCount} roads`);
    return classifyRoad(road);
  }

  async function* generateBaseMapLines() {
    for await (const feature of source.readFeatures()) {
      const properties = collectFeature(feature);
      if (!properties) continue;
      baseMapFeatureCount++;
      yield `${JSON.stringify({ geometry: feature.geometry, ...properties })}\n`;
    }
  }

  await pipeline(
    generateBaseMapLines,
    createWriteStream(getPath('baseMap'), { highWaterMark: WRITE_BUFFER_BYTES }),
  );
  if (roadCount === 0) throw new Error(`${source.filePath} contains no drivable roads.`);

  reportProgress(`Encoding ${roadCount} roads`);
  const streetFile = encoder.encodeFile(regionCollector.createSettlementLookup());
  const network = openStreetNetwork(createBufferSource(streetFile));
  const speedCameras = cameraCollector.listCameras(network);
  reportProgress(`Locating ${places.length} places`);
  // In this order, consecutive lookups find their street tiles in the cache.
  const locatedPlaces = places
    .sort(compareInRowOrder)
    .map((place) => addLocationTerms(place, network));
  const settlements = regionCollector.listSettlements();
  reportProgress('Indexing addresses');
  const { localities, streets } = addressCollector.listAddresses(settlements);
  const manifest: DatasetManifest = {
    formatVersion: DATASET_FORMAT_VERSION,
    dataDate: source.dataDate,
    isSample: source.isSample,
    attribution: source.attribution,
    counts: {
      roads: roadCount,
      places: places.length,
      speedCameras: speedCameras.length,
      settlements: settlements.length,
      baseMapFeatures: baseMapFeatureCount,
      houseNumbers: streets.reduce((sum, { houses }) => sum + houses.length, 0),
    },
    bounds,
    coverage: regionCollector.findCoverage() ?? createRectangle(bounds),
  };

  await writeFile(getPath('streets'), streetFile);
  await writeFile(getPath('addresses'), encodeAddressFile(localities, streets));
  await writeFile(getPath('places'), JSON.stringify(locatedPlaces));
  await writeFile(getPath('speedCameras'), JSON.stringify(speedCameras));
  await writeFile(getPath('parkingZones'), JSON.stringify(source.parkingZones ?? []));
  await writeFile(getPath('settlements'), JSON.stringify(settlements));
  await writeFile(getPath('manifest'), JSON.stringify(manifest));
  if (source.demoDrivePath) await copyFile(source.demoDrivePath, getPath('demoDrive'));
  return manifest;
}
