import { OperatorError } from '@guide/core/errors';
import { formatTimestamp, type Clock } from '@guide/core/time';
import { readDataset } from '@guide/dataset';
import { sql } from 'drizzle-orm';
import type { Database } from '../../infrastructure/database';
import { findLoadedManifest, replaceGeography } from '../dataset';
import { loadedDataset } from '../dataset/tables';
import { planImport, type ImportTarget } from './import-plan';
import { parkingZoneTarget, placeTarget, speedCameraTarget } from './import-targets';

interface LoadOptions {
  clock: Clock;
  allowSample?: boolean;
  /** Allows retiring over 10% of the previous dataset's records. */
  force?: boolean;
}

/** Loads the dataset in `directory` into a migrated database, in one transaction. */
export async function loadDataset(
  database: Database,
  directory: string,
  { clock, allowSample, force }: LoadOptions,
) {
  const dataset = await readDataset(directory);
  const { isSample } = dataset.manifest;
  if (isSample && !allowSample) {
    throw new OperatorError(`${directory} is a sample. Pass --allow-sample to load it.`);
  }

  return database.transaction(async (transaction) => {
    // Blocks another load, but no reader.
    await transaction.execute(sql`LOCK TABLE ${loadedDataset} IN EXCLUSIVE MODE`);
    const previousManifest = await findLoadedManifest(transaction);
    const holdsRealData = previousManifest?.isSample === false;
    if (isSample && holdsRealData) {
      throw new OperatorError(
        `${directory} is a sample, which never replaces real data. Use another database.`,
      );
    }

    async function loadRecords<TRecord>(target: ImportTarget<TRecord>, records: TRecord[]) {
      const plan = await planImport(transaction, target, records, {
        sourceName: 'dataset',
        isSample,
      });
      if (plan.rejectionReason && holdsRealData && !force) {
        throw new OperatorError(`${plan.rejectionReason} Pass --force to load it.`);
      }
      await plan.applyChanges(formatTimestamp(clock.getTimeMs()));
      return plan.changes;
    }

    // Road events come last, because drivers' reports wait while their feed is locked.
    await replaceGeography(transaction, dataset);
    return {
      places: await loadRecords(placeTarget, dataset.places),
      parkingZones: await loadRecords(parkingZoneTarget, dataset.parkingZones),
      speedCameras: await loadRecords(speedCameraTarget, dataset.speedCameras),
    };
  });
}
