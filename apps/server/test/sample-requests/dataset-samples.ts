import { randomInt, randomUUID } from 'node:crypto';
import { datasetRoutes } from '@guide/core/contracts/dataset';
import { importRoutes } from '@guide/core/contracts/imports';
import { defineSample } from './sample-definition';

const CAR_PARK_CSV = 'Név;Szélesség;Hosszúság;Óradíj\nMinta parkoló;47,5;19,05;600 Ft';

function createUploadInput() {
  const fileBase64 = Buffer.from(CAR_PARK_CSV).toString('base64');
  return {
    body: { recordType: 'car-parks' as const, sourceName: `${randomUUID()}.csv`, fileBase64 },
  };
}

export const DATASET_SAMPLES = [
  defineSample(datasetRoutes.searchSettlements, () => ({ query: { searchText: 'buda' } })),
  defineSample(datasetRoutes.getRoadBearing, () => ({ query: { lat: 47.507, lon: 19.066 } })),
  // One of the tiles of Budapest, so that repeated requests seldom hit a cache.
  defineSample(datasetRoutes.getTile, () => ({
    params: { zoom: 14, x: randomInt(9054, 9066), y: randomInt(5724, 5736) },
  })),
  defineSample(importRoutes.previewImport, createUploadInput),
  defineSample(importRoutes.applyImport, createUploadInput),
];
