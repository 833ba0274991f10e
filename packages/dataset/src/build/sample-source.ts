import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { sourceParkingZoneSchema, sourcePlaceSchema } from '@guide/core/dataset';
import type { z } from 'zod';
import { DATASET_FILE_NAMES } from '../dataset-files';
import { parseJsonFile } from '../parse-json-file';
import type { DatasetSource } from './dataset-source';
import { parseOsmFeature } from './osm-feature';

const SAMPLE_DIRECTORY = fileURLToPath(new URL('../../../../data', import.meta.url));

async function readRecords<TRecord>(fileName: string, schema: z.ZodType<TRecord>) {
  const filePath = path.join(SAMPLE_DIRECTORY, fileName);
  return parseJsonFile(filePath, await readFile(filePath, 'utf8'), schema.array());
}

export async function openSampleSource(): Promise<DatasetSource> {
  const filePath = path.join(SAMPLE_DIRECTORY, 'map.geojsonl');
  return {
    filePath,
    dataDate: '2027-01-01',
    isSample: true,
    attribution: 'Traffic Camera Parking Guide',
    places: await readRecords(DATASET_FILE_NAMES.places, sourcePlaceSchema),
    parkingZones: await readRecords(DATASET_FILE_NAMES.parkingZones, sourceParkingZoneSchema),
    demoDrivePath: path.join(SAMPLE_DIRECTORY, DATASET_FILE_NAMES.demoDrive),
    async *readFeatures() {
      const text = await readFile(filePath, 'utf8');
      yield* text.trim().split('\n').map(parseOsmFeature);
    },
  };
}
