import { buffer } from 'node:stream/consumers';
import { MAX_IMPORT_FILE_BYTES } from '@guide/core/contracts/imports';
import type { SourceRecordType } from '@guide/core/contracts/sources';
import { formatLocalDate, formatTimestamp, type Clock } from '@guide/core/time';
import type { Transaction } from '../../infrastructure/database';
import { formatChanges, ImportFileError, parseEventFile, planEventImport } from '../imports';
import { endOmittedEvents } from '../road-events';
import { applyPublication } from './apply-publication';
import { readContent, type ByteStream } from './byte-streams';
import { parsePublication } from './datex/publication';
import { SourceError } from './source-error';
import { recordUpdate, summarizeImport } from './source-store';
import type { SourceRow } from './tables';

/** Stores parsed content for a source that the caller has locked, and resolves to a line for the operator. */
type ContentWriter = (transaction: Transaction, source: SourceRow) => Promise<string>;

interface SourceType {
  defaultIntervalMinutes: number;
  /** Needs no database, so a slow download holds no connection. */
  parseContent(chunks: ByteStream, source: SourceRow, clock: Clock): Promise<ContentWriter>;
  removeRecords(transaction: Transaction, sourceName: string, clock: Clock): Promise<unknown>;
}

export const SOURCE_TYPES: Record<SourceRecordType, SourceType> = {
  'road-events': {
    defaultIntervalMinutes: 5,
    async parseContent(chunks, { encoding }, clock) {
      const options = { encoding: encoding ?? undefined, dataTimeMs: clock.getTimeMs() };
      const publication = await parsePublication(chunks, options);
      return (transaction, source) => applyPublication(transaction, source, publication, clock);
    },
    removeRecords: (transaction, source, clock) =>
      endOmittedEvents(transaction, { source, listedIds: [] }, clock),
  },

  events: {
    defaultIntervalMinutes: 60,
    async parseContent(chunks, { encoding, defaults }, clock) {
      const parsedFile = await parseEventFile({
        bytes: await buffer(readContent(chunks, MAX_IMPORT_FILE_BYTES)),
        encoding: encoding ?? undefined,
        defaults: defaults ?? undefined,
        dataDate: formatLocalDate(clock.getTimeMs()),
      }).catch((error: unknown) => {
        throw error instanceof ImportFileError
          ? new SourceError('invalid-content', error.message)
          : error;
      });
      const firstError = parsedFile.issues.find(({ severity }) => severity === 'error');
      if (firstError && parsedFile.entries.length === 0)
        throw new SourceError(
          'invalid-content',
          `No record is readable: ${firstError.location}: ${firstError.message}.`,
        );

      return async (transaction, source) => {
        const plan = await planEventImport(
          transaction,
          { sourceName: source.name, isSeparateSource: true },
          parsedFile,
          clock,
        );
        await plan.applyChanges(formatTimestamp(clock.getTimeMs()));
        await recordUpdate(
          transaction,
          source,
          { summary: summarizeImport(plan.entries.length, plan.issues) },
          clock,
        );
        return formatChanges(plan.changes);
      };
    },
    async removeRecords(transaction, sourceName, clock) {
      const plan = await planEventImport(
        transaction,
        { sourceName },
        { entries: [], issues: [] },
        clock,
      );
      await plan.applyChanges(formatTimestamp(clock.getTimeMs()));
    },
  },
};
