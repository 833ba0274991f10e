import { isWithinCoverage } from '@guide/core/dataset';
import type { MultiPolygon } from '@guide/core/geo';
import { formatTimestamp, HOUR_MS, type Clock } from '@guide/core/time';
import { v5 as createNameBasedUuid } from 'uuid';
import { computeVersion } from '../../infrastructure/content-version';
import type { Database, Transaction } from '../../infrastructure/database';
import { findCoverage } from '../dataset';
import {
  endOmittedEvents,
  readOfficialEvents,
  writeOfficialEvents,
  type OfficialEvent,
} from '../road-events';
import type { Publication } from './datex/publication';
import { TYPE_PRIORITY, type SituationEvent } from './datex/situation';
import { locateEvents } from './locate-events';
import { SourceError } from './source-error';
import {
  isSourceCurrent,
  listSources,
  recordUpdate,
  summarizeImport,
  withSourceLock,
} from './source-store';
import type { SourceRow } from './tables';

const EVENT_ID_NAMESPACE = 'c1d9a1f4-5b0e-4a57-8f63-7e2b9c40d8a5';
/** Comparing or converting this many events blocks the event loop for about 10 ms. */
const BATCH_SIZE = 200;
/** Locating a batch takes about twice as long as writing it. Each one occupies a pooled connection. */
const PREFETCH_BATCH_COUNT = 2;
/** Exceeds the error of a publisher who labels Hungarian time as UTC. */
const MAX_CLOCK_LEAD_MS = 3 * HOUR_MS;

type ChangedEvent = SituationEvent & Pick<OfficialEvent, 'id' | 'version'>;

/** The id does not depend on the source, so a situation that two sources list is one event. */
export function getOfficialEventId(
  { creator }: Publication,
  { situationId, type }: Pick<SituationEvent, 'situationId' | 'type'>,
): string {
  return createNameBasedUuid(JSON.stringify([creator, situationId, type]), EVENT_ID_NAMESPACE);
}

/** Returns the time that `publication` must exceed. One misdated publication must not block all later ones. */
function getPreviousTimeMs(source: SourceRow, publication: Publication, nowMs: number): number {
  const previousMs = source.publishedAt === null ? -Infinity : Date.parse(source.publishedAt);
  const maxPlausibleMs = nowMs + MAX_CLOCK_LEAD_MS;
  return previousMs > maxPlausibleMs && publication.publishedAtMs <= maxPlausibleMs
    ? -Infinity
    : previousMs;
}

function hasEnded({ parts }: SituationEvent, nowMs: number): boolean {
  return parts.every(({ validTo }) => validTo !== undefined && Date.parse(validTo) <= nowMs);
}

function isCovered({ parts }: SituationEvent, coverage: MultiPolygon | undefined): boolean {
  return !coverage || parts.some((part) => isWithinCoverage(coverage, part));
}

/** Compares `publication` with the stored events. It takes no lock. */
async function planChanges(
  database: Database,
  source: SourceRow,
  publication: Publication,
  clock: Clock,
) {
  const coverage = await findCoverage(database);
  const otherSourceNames = (await listSources(database))
    .filter(
      (other) =>
        other.recordType === source.recordType &&
        other.name !== source.name &&
        isSourceCurrent(other, clock),
    )
    .map(({ name }) => name);
  const issues = [...publication.issues];
  const listedIds: string[] = [];
  const events: ChangedEvent[] = [];

  for (let index = 0; index < publication.events.length; index += BATCH_SIZE) {
    const batch = publication.events.slice(index, index + BATCH_SIZE).map((event) => ({
      ...event,
      id: getOfficialEventId(publication, event),
      version: computeVersion(event),
    }));
    const storedById = await readOfficialEvents(
      database,
      batch.map(({ id }) => id),
    );
    for (const event of batch) {
      const { id, situationId, version } = event;
      const stored = storedById.get(id);
      // Two subscriptions that list one situation would otherwise overwrite each other at every poll.
      const isKept =
        stored?.status === 'removed' ||
        (stored?.source === source.name
          ? stored.sourceVersion === version
          : Boolean(stored?.sourceVersion) && otherSourceNames.includes(stored?.source ?? ''));
      if (hasEnded(event, clock.getTimeMs())) {
        issues.push({ situationId, severity: 'skipped', message: 'has ended' });
      } else if (!isKept && !isCovered(event, coverage)) {
        issues.push({
          situationId,
          severity: 'skipped',
          message: "is outside the dataset's coverage",
        });
      } else {
        listedIds.push(id);
        if (!isKept) events.push(event);
      }
    }
  }
  return { events, listedIds, issues };
}

/** Yields `events` in order. PostgreSQL locates the next batches while the caller writes one. */
async function* locateBatches(
  database: Database,
  events: readonly ChangedEvent[],
): AsyncGenerator<OfficialEvent[]> {
  const pendingBatches: Promise<OfficialEvent[]>[] = [];
  for (let index = 0; index < events.length; index += BATCH_SIZE) {
    const batch = locateEvents(database, events.slice(index, index + BATCH_SIZE));
    // A rejection is thrown when its batch is yielded, and must not count as unhandled until then.
    batch.catch(() => {});
    pendingBatches.push(batch);
    if (pendingBatches.length > PREFETCH_BATCH_COUNT) yield* pendingBatches.splice(0, 1);
  }
  yield* pendingBatches;
}

/**
 * Makes the events of `source` those of `publication`, and resolves to a line for the operator.
 * Rejects with `SourceError` if a newer publication is stored.
 *
 * Members' reports wait for the feed's lock, so each batch of changes is a transaction of its own.
 * Only the last one records the publication, so the next poll completes an interrupted run.
 */
export async function applyPublication(
  database: Database,
  source: SourceRow,
  publication: Publication,
  clock: Clock,
): Promise<string> {
  const publishedAt = formatTimestamp(publication.publishedAtMs);
  const previousTimeMs = getPreviousTimeMs(source, publication, clock.getTimeMs());
  if (publication.publishedAtMs === previousTimeMs)
    return `no change, since the publication of ${publishedAt} is already stored`;
  if (publication.publishedAtMs < previousTimeMs)
    throw new SourceError(
      'outdated',
      `publicationTime ${publishedAt} precedes the stored ${source.publishedAt}.`,
    );

  const { events, listedIds, issues } = await planChanges(database, source, publication, clock);
  // A situation that became unreadable is not omitted, so it stays as it was last understood.
  const readableIds = new Set(publication.events.map(({ situationId }) => situationId));
  const unreadableIds = publication.issues
    .filter(({ severity, situationId }) => severity === 'error' && !readableIds.has(situationId))
    .flatMap(({ situationId }) =>
      TYPE_PRIORITY.map((type) => getOfficialEventId(publication, { situationId, type })),
    );

  const summary = summarizeImport(listedIds.length, issues);
  let batch: OfficialEvent[] = [];
  let remainingCount = events.length;
  const writeBatch = (transaction: Transaction) =>
    writeOfficialEvents(transaction, { source: source.name, events: batch }, clock);
  for await (batch of locateBatches(database, events)) {
    remainingCount -= batch.length;
    if (remainingCount > 0) await withSourceLock(database, source, writeBatch);
  }
  const endedCount = await withSourceLock(database, source, async (transaction) => {
    await recordUpdate(transaction, source, { summary, publishedAt }, clock);
    await writeBatch(transaction);
    return endOmittedEvents(
      transaction,
      { source: source.name, listedIds: [...listedIds, ...unreadableIds] },
      clock,
    );
  });
  return `${events.length} new or changed, ${listedIds.length - events.length} unchanged, ${endedCount} ended, ${summary.skippedCount} skipped, ${summary.invalidCount} invalid`;
}
