import { buffer } from 'node:stream/consumers';
import { MAX_IMPORT_FILE_BYTES } from '@guide/core/contracts/imports';
import type { SourceRecordType } from '@guide/core/contracts/sources';
import { formatLocalDate, formatTimestamp, type Clock } from '@guide/core/time';
import type { Transaction } from '../../infrastructure/database';
import type { CommandContext } from '../../server-module';
import { formatChanges, ImportFileError, parseEventFile, planEventImport } from '../imports';
import { endOmittedEvents } from '../road-events';
import { applyPublication } from './apply-publication';
import { readContent, type ByteStream } from './byte-streams';
import { parsePublication } from './datex/publication';
import { SourceError } from './source-error';
import { recordUpdate, summarizeImport, withSourceLock } from './source-store';
import type { SourceRow } from './tables';

interface SourceType {
  defaultIntervalMinutes: number;
  /** Resolves to a line for the operator. It holds no connection until `chunks` have ended. */
  importContent(
    chunks: ByteStream,
    source: SourceRow,
    context: Pick<CommandContext, 'database' | 'clock'>,
  ): Promise<string>;
  removeRecords(transaction: Transaction, sourceName: string, clock: Clock): Promise<unknown>;
}

export const SOURCE_TYPES: Record<SourceRecordType, SourceType> = {
  'road-events': {
    defaultIntervalMinutes: 5,
    async importContent(chunks, source, { database, clock }) {
      const options = { encoding: source.encoding ?? undefined, dataTimeMs: clock.getTimeMs() };
      return applyPublication(database, source, await parsePublication(chunks, options), clock);
    },
    removeRecords: (transaction, source, clock) =>
      endOmittedEvents(transaction, { source, listedIds: [] }, clock),
  },

  events: {
    defaultIntervalMinutes: 60,
    async importContent(chunks, source, { database, clock }) {
      const parsedFile = await parseEventFile({
        bytes: await buffer(readContent(chunks, MAX_IMPORT_FILE_BYTES)),
        encoding: source.encoding ?? undefined,
        defaults: source.defaults ?? undefined,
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

      return withSourceLock(database, source, async (transaction) => {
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
      });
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
