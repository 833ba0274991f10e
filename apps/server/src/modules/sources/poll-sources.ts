import { SOURCE_RECORD_TYPES, type SourceRecordType } from '@guide/core/contracts/sources';
import { formatTimestamp, SECOND_MS } from '@guide/core/time';
import { and, eq, lte, sql } from 'drizzle-orm';
import type { EncryptionKeys } from '../../infrastructure/encryption';
import { defineCronJob } from '../../infrastructure/jobs';
import type { CommandContext } from '../../server-module';
import { endUnconfirmedEvents } from '../road-events';
import { downloadSource } from './download-source';
import { SourceConflictError, SourceError } from './source-error';
import {
  getSourceAgeMs,
  isSourceCurrent,
  listSources,
  recordPollResult,
  withSourceLock,
} from './source-store';
import { SOURCE_TYPES } from './source-types';
import { decryptUrl } from './source-urls';
import { sources, type SourceRow } from './tables';

/** A run starts no poll after this, so that slow sources cannot occupy every job worker. */
const RUN_DEADLINE_MS = 30 * SECOND_MS;
/** Without it, a run that starts a moment earlier in its minute would postpone the poll to the next. */
const SCHEDULE_TOLERANCE_MS = 30 * SECOND_MS;

export type PollContext = Pick<CommandContext, 'database' | 'clock'> & { settings: EncryptionKeys };

/** Updates a subscription, and resolves to a line for the operator. A failure is stored. */
export async function pollSource(source: SourceRow, context: PollContext): Promise<string> {
  const { database, clock, settings } = context;
  try {
    const chunks = downloadSource(decryptUrl(settings, source));
    const changes = await SOURCE_TYPES[source.recordType].importContent(chunks, source, context);
    await recordPollResult(database, source);
    return changes;
  } catch (error) {
    if (error instanceof SourceConflictError) throw error;
    const { code, message } =
      error instanceof SourceError
        ? error
        : new SourceError('internal', "The server's log has the cause.");
    await recordPollResult(database, source, {
      code,
      message,
      occurredAt: formatTimestamp(clock.getTimeMs()),
    });
    throw error;
  }
}

/** Schedules the next poll of the longest overdue source, so that no other instance polls it now. */
async function claimDueSource(
  recordType: SourceRecordType,
  { database, clock }: PollContext,
): Promise<SourceRow | undefined> {
  const hasType = eq(sources.recordType, recordType);
  const dueName = database
    .select({ name: sources.name })
    .from(sources)
    .where(and(hasType, lte(sources.nextPollAt, formatTimestamp(clock.getTimeMs()))))
    .orderBy(sources.nextPollAt)
    .limit(1)
    .for('update', { skipLocked: true });
  const startedAt = formatTimestamp(clock.getTimeMs() - SCHEDULE_TOLERANCE_MS);
  const [source] = await database
    .update(sources)
    .set({
      nextPollAt: sql`${startedAt}::timestamptz + make_interval(mins => ${sources.intervalMinutes})`,
    })
    .where(and(hasType, eq(sources.name, dueName)))
    .returning();
  return source;
}

async function pollDueSources(
  recordType: SourceRecordType,
  context: CommandContext,
): Promise<void> {
  const deadlineMs = context.clock.getTimeMs() + RUN_DEADLINE_MS;
  while (context.clock.getTimeMs() < deadlineMs) {
    const source = await claimDueSource(recordType, context);
    if (!source) return;
    await pollSource(source, context).catch((err: unknown) =>
      context.logger.warn({ err, source: source.name }, 'Source poll failed'),
    );
  }
}

async function expireUnconfirmedEvents({ database, clock }: PollContext): Promise<void> {
  for (const source of await listSources(database)) {
    if (source.recordType !== 'road-events' || isSourceCurrent(source, clock)) continue;
    const ageMs = getSourceAgeMs(source, clock);
    await withSourceLock(database, source, (transaction) =>
      endUnconfirmedEvents(transaction, { source: source.name, ageMs }, clock),
    ).catch((error: unknown) => {
      if (!(error instanceof SourceConflictError)) throw error;
    });
  }
}

/** The types are polled concurrently, so that no calendar delays an accident. */
export const pollSourcesJob = defineCronJob('poll-sources', '* * * * *', async (context) => {
  await Promise.all(SOURCE_RECORD_TYPES.map((recordType) => pollDueSources(recordType, context)));
  await expireUnconfirmedEvents(context);
});
