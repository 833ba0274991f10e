import type { ImportRecordType } from '@guide/core/contracts/imports';
import {
  isWithinCoverage,
  type SourceParkingZone,
  type SourcePlace,
  type SourceSpeedCamera,
} from '@guide/core/dataset';
import type { Coordinates } from '@guide/core/geo';
import type { ParkingRuleContent } from '@guide/core/parking';
import type { Transaction } from '../../infrastructure/database';
import type { Importer, ImportPlan } from '../../infrastructure/importer';
import { findCoverage } from '../dataset';
import { parkingRuleImporter, parkingZoneImporter } from '../parking';
import { placeImporter } from '../places';
import { speedCameraImporter } from '../road-events';
import { skipKnownCameras } from './known-cameras';
import type { ImportFile } from './parsing/decode-text';
import { parseParkingRules } from './parsing/parse-parking-rules';
import { parseParkingZones } from './parsing/parse-parking-zones';
import { parseCarParks, parsePlaces } from './parsing/parse-places';
import { checkRecords, type ParseResult } from './parsing/parse-result';
import { parseSpeedCameras } from './parsing/parse-speed-cameras';

export type ImportRecord = SourcePlace | SourceSpeedCamera | SourceParkingZone | ParkingRuleContent;

interface FileFormat<TRecord> {
  importer: Importer<TRecord>;
  parseFile(file: ImportFile): Promise<ParseResult<TRecord>>;
  skipKnownRecords?(
    transaction: Transaction,
    result: ParseResult<TRecord>,
    sourceName: string,
  ): Promise<ParseResult<TRecord>>;
}

const FILE_FORMATS: Record<ImportRecordType, FileFormat<ImportRecord>> = {
  'parking-zones': { importer: parkingZoneImporter, parseFile: parseParkingZones },
  'parking-rules': { importer: parkingRuleImporter, parseFile: parseParkingRules },
  'car-parks': { importer: placeImporter, parseFile: parseCarParks },
  places: { importer: placeImporter, parseFile: parsePlaces },
  'speed-cameras': {
    importer: speedCameraImporter,
    parseFile: parseSpeedCameras,
    skipKnownRecords: skipKnownCameras,
  },
};

export const NO_RECORDS_MESSAGE = 'The file has no record that can be imported.';

/** A parking rule has no position. */
export function findRecordPosition(record: ImportRecord): Coordinates | null {
  if (!('polygon' in record)) return 'lat' in record ? record : null;
  const [lon = 0, lat = 0] = record.polygon.coordinates.flat(3);
  return { lat, lon };
}

/** Needs no database. Rejects with `ImportFileError` if the file as a whole is unreadable. */
export function parseImportFile(
  recordType: ImportRecordType,
  file: ImportFile,
): Promise<ParseResult<ImportRecord>> {
  return FILE_FORMATS[recordType].parseFile(file);
}

/** Applies the checks that need the database to a parsed file, and plans its import. */
export async function planFileImport(
  transaction: Transaction,
  source: { recordType: ImportRecordType; sourceName: string; dataDate?: string },
  parsedFile: ParseResult<ImportRecord>,
): Promise<ImportPlan & ParseResult<ImportRecord>> {
  const format = FILE_FORMATS[source.recordType];
  const sourceName = `${source.recordType}/${source.sourceName}`;
  const coverage = await findCoverage(transaction);
  const coveredResult = checkRecords(parsedFile, ({ record }) => {
    const position = findRecordPosition(record);
    if (!position || !coverage || isWithinCoverage(coverage, position)) return null;
    const { lat, lon } = position;
    return {
      severity: 'error',
      message: `lat ${lat}, lon ${lon} is outside the dataset's coverage`,
    };
  });
  const { entries, issues } =
    (await format.skipKnownRecords?.(transaction, coveredResult, sourceName)) ?? coveredResult;

  const records = entries.map(({ record }) => record);
  const plan = await format.importer.planImport(transaction, records, {
    sourceName,
    isSample: false,
    dataDate: source.dataDate,
  });
  const { retiredCount } = plan.changes;
  // An invalid row must not retire the record that it described in the previous import.
  if (retiredCount > 0 && issues.some(({ severity }) => severity === 'error')) {
    plan.rejectionReason ??= `This would retire ${retiredCount} records, which may be the file's invalid rows.`;
  }
  return { ...plan, entries, issues };
}
