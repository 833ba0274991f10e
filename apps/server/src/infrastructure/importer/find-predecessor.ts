import { eq } from 'drizzle-orm';
import type { SqlExecutor } from '../database';
import type { StorageTarget, Row } from './import-target';
import { listDifferences } from './merge-columns';
import { selectSourceRecords } from './row-store';
import { sourceRecords, type SourceRecord } from './tables';

/**
 * Returns the records of the source that a file continues under a new name, or none. Most of the
 * file must have that source's keys and cover half of it. The file must also state each field that
 * the source stated, or it is a second list of the same objects.
 */
export async function findPredecessorRecords(
  executor: SqlExecutor,
  target: StorageTarget,
  contents: Row[],
  sameKeyRecords: SourceRecord[],
): Promise<SourceRecord[]> {
  const listFields = (content: Row | null) =>
    listDifferences({}, content ?? {}, target).map(({ field }) => field);
  for (const sourceName of new Set(sameKeyRecords.map((record) => record.sourceName))) {
    const sharedRecords = sameKeyRecords.filter((record) => record.sourceName === sourceName);
    if (sharedRecords.length * 2 <= contents.length) continue;
    const statedFields = new Set(contents.flatMap(listFields));
    if (
      !sharedRecords.every(({ content }) =>
        listFields(content).every((field) => statedFields.has(field)),
      )
    )
      continue;
    const records = await selectSourceRecords(
      executor,
      target,
      eq(sourceRecords.sourceName, sourceName),
    );
    if (sharedRecords.length * 2 >= records.length) return records;
  }
  return [];
}
