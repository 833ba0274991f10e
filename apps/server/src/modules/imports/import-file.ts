import type { ImportOptions, ImportRecordType } from '@guide/core/contracts/imports';
import {
  isWithinCoverage,
  type SourceParkingZone,
  type SourcePlace,
  type SourceSpeedCamera,
} from '@guide/core/dataset';
import type { Coordinates } from '@guide/core/geo';
import type { ParkingRuleContent } from '@guide/core/parking';
import type { SqlExecutor, Transaction } from '../../infrastructure/database';
import {
  describeDroppedRows,
  type Importer,
  type ImportPlan,
  type ImportSource,
} from '../../infrastructure/importer';
import { findCoverage } from '../dataset';
import { parkingRuleImporter, parkingZoneImporter } from '../parking';
import { speedCameraImporter } from '../road-events';
import { convertNoticeToIssue } from './import-notices';
import type { ImportFile } from './parsing/decode-text';
import { ImportFileError } from './parsing/errors';
import { parseParkingRules } from './parsing/parse-parking-rules';
import { parseParkingZones } from './parsing/parse-parking-zones';
import { parseCarParks, parsePlaces } from './parsing/parse-places';
import { checkRecords, type ParseResult } from './parsing/parse-result';
import { parseSpeedCameras } from './parsing/parse-speed-cameras';
import { placeImporter } from './place-importer';

export type ImportRecord = SourcePlace | SourceSpeedCamera | SourceParkingZone | ParkingRuleContent;

interface FileFormat<TRecord> {
  importer: Importer<TRecord>;
  parseFile(file: ImportFile): Promise<ParseResult<TRecord>>;
}

const FILE_FORMATS: Record<ImportRecordType, FileFormat<ImportRecord>> = {
  'parking-zones': { importer: parkingZoneImporter, parseFile: parseParkingZones },
  'parking-rules': { importer: parkingRuleImporter, parseFile: parseParkingRules },
  'car-parks': { importer: placeImporter, parseFile: parseCarParks },
  places: { importer: placeImporter, parseFile: parsePlaces },
  'speed-cameras': { importer: speedCameraImporter, parseFile: parseSpeedCameras },
};

export type SourceIdentity = Pick<ImportOptions, 'sourceName' | 'isSeparateSource'>;
type PlanOptions = SourceIdentity & Pick<ImportSource, 'matchDecisions'>;
export type FilePlan = ImportPlan<ImportRecord> & ParseResult<ImportRecord>;

/** Imports run one at a time, since each must see the rows that another is still creating. */
export const IMPORT_LOCK_NAME = 'imports';

export function createNoRecordsError(): ImportFileError {
  return new ImportFileError('The file has no record that can be imported.', {
    code: 'no-records',
  });
}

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
export async function planFile<TPlan extends ImportPlan<ImportRecord>>(
  executor: SqlExecutor,
  {
    recordType,
    sourceName,
    isSeparateSource,
    matchDecisions,
  }: PlanOptions & { recordType: string },
  parsedFile: ParseResult<ImportRecord>,
  createPlan: (records: ImportRecord[], source: ImportSource) => Promise<TPlan>,
): Promise<TPlan & FilePlan> {
  const coverage = await findCoverage(executor);
  const { entries, issues } = checkRecords(parsedFile, ({ record }) => {
    const position = findRecordPosition(record);
    if (!position || !coverage || isWithinCoverage(coverage, position)) return null;
    return {
      severity: 'error',
      message: `lat ${position.lat}, lon ${position.lon} is outside the dataset's coverage`,
      problem: { code: 'outside-coverage' },
    };
  });

  const prefix = `${recordType}/`;
  const locationByRecord = new Map(entries.map(({ record, location }) => [record, location]));
  const plan = await createPlan([...locationByRecord.keys()], {
    sourceName: prefix + sourceName,
    isSample: false,
    predecessorPrefix: isSeparateSource ? undefined : prefix,
    matchDecisions,
  });
  // An invalid row must not retire the record that it described in the previous import.
  if (plan.droppedCount > 0 && issues.some(({ severity }) => severity === 'error')) {
    plan.rejectionReason ??= `This would ${describeDroppedRows(plan)} records, which may be the file's invalid rows.`;
  }
  const noticeIssues = plan.notices.map((notice) =>
    convertNoticeToIssue(notice, notice.record && locationByRecord.get(notice.record)),
  );
  const predecessorName = plan.predecessorName?.slice(prefix.length);
  return { ...plan, predecessorName, entries, issues: [...issues, ...noticeIssues] };
}

/** Plans an import that `transaction` writes as a whole. */
export function planFileImport(
  transaction: Transaction,
  options: ImportOptions,
  parsedFile: ParseResult<ImportRecord>,
) {
  const { importer } = FILE_FORMATS[options.recordType];
  return planFile(transaction, options, parsedFile, (records, source) =>
    importer.planImport(transaction, records, source),
  );
}

/** Plans an import without a lock, for a preview or for one transaction per batch. */
export function planFileBatches(
  executor: SqlExecutor,
  options: ImportOptions & PlanOptions,
  parsedFile: ParseResult<ImportRecord>,
): Promise<FilePlan> {
  const { importer } = FILE_FORMATS[options.recordType];
  return planFile(executor, options, parsedFile, (records, source) =>
    importer.planBatches(executor, records, source),
  );
}
