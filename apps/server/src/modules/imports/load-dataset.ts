import { OperatorError } from '@guide/core/errors';
import { formatTimestamp, type Clock } from '@guide/core/time';
import { readDataset } from '@guide/dataset';
import type { Database } from '../../infrastructure/database';
import { DATASET_SOURCE_NAME, type Importer } from '../../infrastructure/importer';
import { findLoadedManifest, lockDataset, publishMap, replaceGeography } from '../dataset';
import { parkingZoneImporter } from '../parking';
import { speedCameraImporter } from '../road-events';
import { placeImporter } from './place-importer';

const MIN_KEPT_ROAD_FRACTION = 0.9;

interface LoadOptions {
  clock: Clock;
  allowSample?: boolean;
  /** Allows retiring over 10% of the previous dataset's records or roads. */
  force?: boolean;
}

/** Loads the dataset in `directory` into a migrated database, in one transaction. */
export async function loadDataset(
  database: Database,
  directory: string,
  { clock, allowSample, force }: LoadOptions,
) {
  const dataset = await readDataset(directory);
  const { isSample, counts } = dataset.manifest;
  if (isSample && !allowSample) {
    throw new OperatorError(`${directory} is a sample. Pass --allow-sample to load it.`);
  }

  return database.transaction(async (transaction) => {
    await lockDataset(transaction);
    const previousManifest = await findLoadedManifest(transaction);
    const holdsRealData = previousManifest?.isSample === false;
    if (isSample && holdsRealData) {
      throw new OperatorError(
        `${directory} is a sample, which never replaces real data. Use another database.`,
      );
    }

    const previousRoadCount = holdsRealData ? previousManifest.counts.roads : 0;
    if (counts.roads < MIN_KEPT_ROAD_FRACTION * previousRoadCount && !force) {
      throw new OperatorError(
        `The dataset has ${counts.roads} roads, and the loaded one ${previousRoadCount}. Pass --force to load it.`,
      );
    }

    async function loadRecords<TRecord>(importer: Importer<TRecord>, records: TRecord[]) {
      const plan = await importer.planImport(transaction, records, {
        sourceName: DATASET_SOURCE_NAME,
        isSample,
      });
      if (plan.rejectionReason && holdsRealData && !force) {
        throw new OperatorError(`${plan.rejectionReason} Pass --force to load it.`);
      }
      await plan.applyChanges(formatTimestamp(clock.getTimeMs()));
      return plan.changes;
    }

    await replaceGeography(transaction, dataset);
    await publishMap(transaction, dataset, clock);
    return {
      places: await loadRecords(placeImporter, dataset.places),
      parkingZones: await loadRecords(parkingZoneImporter, dataset.parkingZones),
      speedCameras: await loadRecords(speedCameraImporter, dataset.speedCameras),
    };
  });
}
