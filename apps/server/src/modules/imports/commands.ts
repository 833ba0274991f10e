import { createReadStream } from 'node:fs';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import {
  IMPORT_RECORD_TYPES,
  MAX_IMPORT_FILE_BYTES,
  type ChangeCounts,
  type ImportRecordType,
} from '@guide/core/contracts/imports';
import { OperatorError } from '@guide/core/errors';
import { isWithinHungaryBounds } from '@guide/core/text-values';
import { formatTimestamp, systemClock } from '@guide/core/time';
import { Argument, Command, InvalidArgumentError, Option } from 'commander';
import { z } from 'zod';
import {
  withAdvisoryLock,
  withMigratedDatabase,
  type Database,
  type Transaction,
} from '../../infrastructure/database';
import { parseDatabaseUrl } from '../../settings';
import {
  createNoRecordsError,
  findRecordPosition,
  IMPORT_LOCK_NAME,
  parseImportFile,
  planFileImport,
  type ImportRecord,
  type SourceIdentity,
} from './import-file';
import { sortIssues } from './import-notices';
import { loadDataset } from './load-dataset';
import { ImportFileError } from './parsing/errors';
import { checkRecords, type ParseResult } from './parsing/parse-result';

export interface ImportOptions {
  encoding?: string;
  dataDate?: string;
  default?: Record<string, string>;
  source?: string;
  dryRun?: boolean;
  force?: boolean;
}

function parseDataDate(text: string): string {
  if (z.iso.date().safeParse(text).success) return text;
  throw new InvalidArgumentError('Expected a date as YYYY-MM-DD.');
}

export function addDefault(
  text: string,
  defaults: Record<string, string> = {},
): Record<string, string> {
  const [, field, value] = /^([^=]+)=(.*\S.*)$/.exec(text) ?? [];
  if (!field || !value) throw new InvalidArgumentError('Expected FIELD=VALUE.');
  return { ...defaults, [field]: value };
}

export function formatChanges(changes: ChangeCounts): string {
  return `${changes.createdCount} created, ${changes.updatedCount} updated, ${changes.unchangedCount} unchanged, ${changes.retiredCount} retired, ${changes.preservedCount} left as edited`;
}

export async function readImportBytes(filePath: string): Promise<Buffer> {
  // `end` is inclusive, so an oversized file yields one byte more than the limit.
  const bytes = await buffer(createReadStream(filePath, { end: MAX_IMPORT_FILE_BYTES })).catch(
    (cause: Error) => {
      throw new ImportFileError(cause.message, { cause });
    },
  );
  if (bytes.length <= MAX_IMPORT_FILE_BYTES) return bytes;
  throw new ImportFileError(`The file is larger than ${MAX_IMPORT_FILE_BYTES} bytes.`);
}

/** Prints the issues of `result`, errors last, and throws if it has no record. */
export function reportIssues({ entries, issues }: ParseResult<unknown>): void {
  const sortedIssues = sortIssues(issues).sort(
    (first, second) => Number(first.severity === 'error') - Number(second.severity === 'error'),
  );
  for (const { location, severity, message } of sortedIssues)
    console.error(`${location}: ${severity}: ${message}`);
  if (entries.length === 0) throw createNoRecordsError();
}

/** Without a database the coverage is unknown, so a position outside Hungary is only a warning. */
function printDryRun(parsedFile: ParseResult<ImportRecord>): void {
  const result = checkRecords(parsedFile, ({ record }) => {
    const position = findRecordPosition(record);
    if (!position || isWithinHungaryBounds(position)) return null;
    const { lat, lon } = position;
    return {
      severity: 'warning',
      message: `lat ${lat}, lon ${lon} is outside Hungary; a Hungarian dataset rejects it`,
    };
  });
  reportIssues(result);
  for (const { record } of result.entries) console.log(JSON.stringify(record));
}

function withImportLock<TResult>(task: (database: Database) => Promise<TResult>): Promise<TResult> {
  return withMigratedDatabase(parseDatabaseUrl(process.env), (database) =>
    withAdvisoryLock(database, IMPORT_LOCK_NAME, () => task(database)),
  );
}

export async function writeImport(
  recordType: string,
  filePath: string,
  options: ImportOptions,
  planImport: (
    transaction: Transaction,
    source: SourceIdentity,
  ) => ReturnType<typeof planFileImport>,
): Promise<void> {
  const source = {
    sourceName: options.source ?? path.parse(filePath).name,
    isSeparateSource: options.source !== undefined,
  };
  const changes = await withImportLock((database) =>
    database.transaction(async (transaction) => {
      const plan = await planImport(transaction, source);
      reportIssues(plan);
      if (plan.predecessorName) {
        console.error(
          `file: warning: it replaces the source "${plan.predecessorName}", as a new edition. To keep both, name this one with --source.`,
        );
      }
      if (plan.rejectionReason && !options.force) {
        throw new OperatorError(`${plan.rejectionReason} Pass --force to import it.`);
      }
      await plan.applyChanges(formatTimestamp(systemClock.getTimeMs()));
      return plan.changes;
    }),
  );
  console.log(`Imported ${recordType} from "${source.sourceName}": ${formatChanges(changes)}.`);
}

async function runImport(
  recordType: ImportRecordType,
  filePath: string,
  options: ImportOptions,
): Promise<void> {
  const { encoding, dataDate, default: defaults } = options;
  const file = { bytes: await readImportBytes(filePath), encoding, dataDate, defaults };
  const parsedFile = await parseImportFile(recordType, file);
  if (options.dryRun) return printDryRun(parsedFile);
  await writeImport(recordType, filePath, options, (transaction, source) =>
    planFileImport(transaction, { recordType, ...source }, parsedFile),
  );
}

/** `handlers` import the record types that have no entry in `FILE_FORMATS`. */
export const createImportCommand = (
  handlers: Record<string, (filePath: string, options: ImportOptions) => Promise<void>> = {},
) =>
  new Command('data:import')
    .description('import records from a file into DATABASE_URL')
    .addArgument(
      new Argument('<record-type>').choices([...IMPORT_RECORD_TYPES, ...Object.keys(handlers)]),
    )
    .argument('<file>')
    .option(
      '--encoding <name>',
      'the encoding of a text file, such as windows-1250 (default: utf-8)',
    )
    .option('--data-date <YYYY-MM-DD>', 'the day that the file describes', parseDataDate)
    .option(
      '--default <field=value>',
      'the value of a field that a record lacks, such as category=pharmacy (repeatable)',
      addDefault,
    )
    .option(
      '--source <name>',
      'the source whose records the file replaces (default: the file name without its extension)',
    )
    // Without a preceding `--`, npm consumes the flag and only sets this variable.
    .addOption(
      new Option('--dry-run', 'print the parsed records as JSON Lines, without a database').env(
        'npm_config_dry_run',
      ),
    )
    .option('--force', "retire over 10% of the source's records, or retire despite invalid rows")
    .action(async (recordType: ImportRecordType, filePath: string, options: ImportOptions) => {
      try {
        await (handlers[recordType]?.(filePath, options) ??
          runImport(recordType, filePath, options));
      } catch (error) {
        throw error instanceof ImportFileError
          ? new OperatorError(`${filePath}: ${error.message}`)
          : error;
      }
    });

export function formatDatasetChanges(changes: Awaited<ReturnType<typeof loadDataset>>): string {
  return [
    `Places: ${formatChanges(changes.places)}.`,
    `Speed cameras: ${formatChanges(changes.speedCameras)}.`,
    `Parking zones: ${formatChanges(changes.parkingZones)}.`,
  ].join('\n');
}

export const loadCommand = new Command('data:load')
  .description('migrate DATABASE_URL, then load a dataset into it')
  .argument('<directory>', 'a directory that data:build wrote')
  .option('--allow-sample', 'accept the sample dataset')
  .option('--force', "retire over 10% of the previous dataset's records")
  .action(async (directory: string, options: { allowSample?: boolean; force?: boolean }) => {
    const changes = await withImportLock((database) =>
      loadDataset(database, directory, { ...options, clock: systemClock }),
    );
    console.log(formatDatasetChanges(changes));
  });
