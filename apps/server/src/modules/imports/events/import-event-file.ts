import { formatLocalDate, systemClock } from '@guide/core/time';
import { readImportBytes, reportIssues, writeImport, type ImportOptions } from '../commands';
import type { ParsedEvents } from './parse-events';
import { parseEventFile, planEventImport } from './plan-event-import';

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
  await writeImport('events', filePath, options, (transaction, source) =>
    planEventImport(transaction, source, parsedFile, systemClock),
  );
}
