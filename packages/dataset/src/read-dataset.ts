import { open, readFile } from 'node:fs/promises';
import path from 'node:path';
import { runSteps } from '@guide/core/async';
import {
  sourceParkingZoneSchema,
  sourcePlaceSchema,
  sourceSpeedCameraSchema,
} from '@guide/core/dataset';
import { OperatorError } from '@guide/core/errors';
import { isAdvertisingAllowed } from '@guide/core/places';
import { getErrorMessage } from '@guide/core/text';
import { createBufferSource, openStreetNetwork } from '@guide/streets';
import { encodeAddressFile, openAddressIndex } from '@guide/streets/addresses';
import type { z } from 'zod';
import { createSettlementLocality } from './build/locality-collector';
import {
  DATASET_FILE_NAMES,
  datasetManifestSchema,
  sourceSettlementSchema,
  type DatasetManifest,
} from './dataset-files';
import { parseJsonFile } from './parse-json-file';
import { readLines } from './read-lines';

const BASE_MAP_BATCH_SIZE = 5000;

const datasetPlaceSchema = sourcePlaceSchema.refine(
  ({ category, discountText, discountPercent }) =>
    isAdvertisingAllowed(category) || (discountText ?? discountPercent) === undefined,
  'A tobacco shop must not have discountText or discountPercent',
);

export type Dataset = Awaited<ReturnType<typeof readDataset>>;

export function createDatasetError(problem: string): OperatorError {
  return new OperatorError(`${problem}\nExpected a directory as data:build writes it.`);
}

function createReadError(filePath: string, cause: unknown): OperatorError {
  return createDatasetError(`Cannot read ${filePath}: ${getErrorMessage(cause)}`);
}

async function readDatasetFile<TContent>(
  directory: string,
  fileName: string,
  schema: z.ZodType<TContent>,
) {
  const filePath = path.join(directory, fileName);
  const text = await readFile(filePath, 'utf8').catch((error: unknown) => {
    throw createReadError(filePath, error);
  });
  try {
    return parseJsonFile(filePath, text, schema);
  } catch (error) {
    throw createDatasetError(getErrorMessage(error));
  }
}

/** Yields JSON arrays of features. They stay text, because PostGIS parses them. */
async function* readBaseMapBatches(
  filePath: string,
  expectedCount: number,
): AsyncGenerator<string> {
  const file = await open(filePath).catch((error: unknown) => {
    throw createReadError(filePath, error);
  });
  let lines: string[] = [];
  let featureCount = 0;
  try {
    for await (const line of readLines(file.createReadStream())) {
      if (!line.endsWith('}')) break;
      if (lines.length === BASE_MAP_BATCH_SIZE) {
        yield `[${lines.join(',')}]`;
        lines = [];
      }
      lines.push(line);
      featureCount++;
    }
  } finally {
    await file.close();
  }
  if (featureCount !== expectedCount) {
    throw createDatasetError(
      `${filePath} has ${featureCount} features, expected ${expectedCount}.`,
    );
  }
  yield `[${lines.join(',')}]`;
}

export function readDatasetManifest(directory: string): Promise<DatasetManifest> {
  return readDatasetFile(directory, DATASET_FILE_NAMES.manifest, datasetManifestSchema);
}

/** Rejects unless the street file is complete and has a supported format version. */
export async function readStreetFile(directory: string): Promise<Uint8Array> {
  const filePath = path.join(directory, DATASET_FILE_NAMES.streets);
  try {
    const bytes = await readFile(filePath);
    openStreetNetwork(createBufferSource(bytes));
    return bytes;
  } catch (error) {
    throw createReadError(filePath, error);
  }
}

/**
 * Rejects unless the search index is complete and has a supported format version. For a dataset
 * that was built without one, returns an index of its settlements.
 */
export async function readAddressFile(
  directory: string,
  { counts }: Pick<DatasetManifest, 'counts'>,
): Promise<Uint8Array> {
  if (counts.houseNumbers === undefined) {
    const schema = sourceSettlementSchema.array();
    const settlements = await readDatasetFile(directory, DATASET_FILE_NAMES.settlements, schema);
    return encodeAddressFile(settlements.map(createSettlementLocality), []);
  }
  const filePath = path.join(directory, DATASET_FILE_NAMES.addresses);
  try {
    const bytes = await readFile(filePath);
    runSteps(openAddressIndex(createBufferSource(bytes)));
    return bytes;
  } catch (error) {
    throw createReadError(filePath, error);
  }
}

export async function readDataset(directory: string) {
  const readRecords = <TRecord>(fileName: string, schema: z.ZodType<TRecord>) =>
    readDatasetFile(directory, fileName, schema.array());
  const manifest = await readDatasetManifest(directory);
  const baseMapPath = path.join(directory, DATASET_FILE_NAMES.baseMap);
  return {
    manifest,
    mapFiles: {
      streets: await readStreetFile(directory),
      addresses: await readAddressFile(directory, manifest),
    },
    places: await readRecords(DATASET_FILE_NAMES.places, datasetPlaceSchema),
    speedCameras: await readRecords(DATASET_FILE_NAMES.speedCameras, sourceSpeedCameraSchema),
    parkingZones: await readRecords(DATASET_FILE_NAMES.parkingZones, sourceParkingZoneSchema),
    settlements: await readRecords(DATASET_FILE_NAMES.settlements, sourceSettlementSchema),
    baseMapPath,
    readBaseMapBatches: () => readBaseMapBatches(baseMapPath, manifest.counts.baseMapFeatures),
  };
}
