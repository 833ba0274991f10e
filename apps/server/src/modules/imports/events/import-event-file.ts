import path from 'node:path';
import { OperatorError } from '@guide/core/errors';
import { formatLocalDate, formatTimestamp, systemClock } from '@guide/core/time';
import { withMigratedDatabase } from '../../../infrastructure/database';
import { parseDatabaseUrl } from '../../../settings';
import { formatChanges, readImportBytes, reportIssues, type ImportOptions } from '../commands';
import { parseEventFile, planEventImport } from './plan-event-import';
import type { ParsedEvents } from './parse-events';

function printDryRun(parsedFile: ParsedEvents): void {
  reportIssues(parsedFile);
  const records = parsedFile.entries.map(({ record }) => record);
  for (const record of records)
    console.log(
      JSON.stringify({ ...record, ...(record.lat === undefined && parsedFile.defaultPosition) }),
    );
  const unlocatedCount = records.filter(({ lat }) => lat === undefined).length;
  if (unlocatedCount > 0)
    console.error(
      `${unlocatedCount} of ${records.length} events have no coordinates. The import searches for their addresses, and otherwise uses the default lat and lon.`,
    );
}

/** Implements `data:import events`. */
export async function importEventFile(filePath: string, options: ImportOptions): Promise<void> {
  const {
    encoding,
    default: defaults,
    dataDate = formatLocalDate(systemClock.getTimeMs()),
  } = options;
  const parsedFile = await parseEventFile({
    bytes: await readImportBytes(filePath),
    encoding,
    dataDate,
    defaults,
  });
  if (options.dryRun) return printDryRun(parsedFile);

  const sourceName = options.source ?? path.parse(filePath).name;
  const changes = await withMigratedDatabase(parseDatabaseUrl(process.env), (database) =>
    database.transaction(async (transaction) => {
      const plan = await planEventImport(transaction, sourceName, parsedFile, systemClock);
      reportIssues(plan);
      if (plan.rejectionReason && !options.force)
        throw new OperatorError(`${plan.rejectionReason} Pass --force to import it.`);
      await plan.applyChanges(formatTimestamp(systemClock.getTimeMs()));
      return plan.changes;
    }),
  );
  console.log(`Imported events from "${sourceName}": ${formatChanges(changes)}.`);
}
