import { randomInt, randomUUID } from 'node:crypto';
import { datasetRoutes } from '@guide/core/contracts/dataset';
import { importRoutes } from '@guide/core/contracts/imports';
import { mapReleaseRoutes } from '@guide/core/contracts/map-release';
import { readDataset } from '@guide/dataset';
import { getDatasetDirectory } from '@guide/dataset/test';
import { findMapRelease } from '../../src/modules/dataset';
import { updateImportJob } from '../../src/modules/imports/run-import-job';
import { publishTestMap } from '../load-sample-dataset';
import { defineSample, type SampleContext } from './sample-definition';

const CAR_PARK_CSV = 'Név;Szélesség;Hosszúság;Óradíj\nMinta parkoló;47,5;19,05;600 Ft';

function createUploadInput() {
  const fileBase64 = Buffer.from(CAR_PARK_CSV).toString('base64');
  return {
    params: { id: randomUUID() },
    body: { recordType: 'car-parks' as const, sourceName: `${randomUUID()}.csv`, fileBase64 },
  };
}

async function createPreviewedImport({ server, moderator }: SampleContext) {
  const input = createUploadInput();
  await moderator.api.request(importRoutes.uploadImport, input);
  await updateImportJob(server.database, input.params.id, { status: 'previewed' });
  return { params: input.params };
}

export const DATASET_SAMPLES = [
  defineSample(datasetRoutes.searchSettlements, () => ({ query: { searchText: 'buda' } })),
  defineSample(datasetRoutes.getRoadBearing, () => ({ query: { lat: 47.507, lon: 19.066 } })),
  // One of the tiles of Budapest, so that repeated requests seldom hit a cache.
  defineSample(datasetRoutes.getTile, () => ({
    params: { zoom: 14, x: randomInt(9054, 9066), y: randomInt(5724, 5736) },
  })),
  defineSample(mapReleaseRoutes.getRelease, () => ({
    query: { publishedAfter: '2020-01-01T00:00:00.000Z' },
  })),
  defineSample(mapReleaseRoutes.getChunk, async ({ server }) => {
    // A database of release 1.0 has no map release before its next data:load.
    const { files } =
      (await findMapRelease(server.database)) ??
      (await publishTestMap(
        server,
        (await readDataset(await getDatasetDirectory('sample'))).mapFiles,
      ));
    return { params: { sha256: files.streets.chunks[0]!.sha256 } };
  }),
  defineSample(importRoutes.uploadImport, createUploadInput),
  defineSample(importRoutes.getImport, createPreviewedImport),
  defineSample(importRoutes.confirmImport, async (context) => ({
    ...(await createPreviewedImport(context)),
    body: { force: false },
  })),
];
