import { createReadStream } from 'node:fs';
import { OperatorError } from '@guide/core/errors';
import { combineReports, type RoadEvent } from '@guide/core/road-events';
import { getErrorMessage } from '@guide/core/text';
import { formatTimestamp, fromLocalTimeMs, systemClock } from '@guide/core/time';
import { withMigratedDatabase } from '../../infrastructure/database';
import { parseDatabaseUrl } from '../../settings';
import type { ImportOptions } from '../imports';
import { applyPublication, getOfficialEventId } from './apply-publication';
import type { ByteStream } from './byte-streams';
import { parsePublication, type Publication } from './datex/publication';
import type { SituationEvent, SituationPart } from './datex/situation';
import { SourceError } from './source-error';
import { saveSource, summarizeImport } from './source-store';

async function* readFileChunks(filePath: string): ByteStream {
  try {
    yield* createReadStream(filePath);
  } catch (error) {
    throw new SourceError('invalid-content', getErrorMessage(error));
  }
}

/** Returns `event` as the public feed would have it, without what only the dataset's roads give. */
function previewEvent(publication: Publication, event: SituationEvent, source: string): RoadEvent {
  const {
    type,
    note,
    extentMeters,
    parts: [firstPart, ...otherParts],
  } = event;
  const convertPart = ({ roadOffset, ...part }: SituationPart): RoadEvent => ({
    id: getOfficialEventId(publication, event),
    type,
    ...part,
    note,
    source,
    extentMeters,
    isFixed: false,
    isReviewed: true,
    createdAt: formatTimestamp(publication.publishedAtMs),
    confirmations: 0,
    goneVotes: 0,
    status: 'active',
  });
  return combineReports([convertPart(firstPart), ...otherParts.map(convertPart)]);
}

function formatSummary(publication: Publication): string {
  const { creator, publishedAtMs, situationCount, recordCount, events, issues } = publication;
  const countEvents = (predicate: (part: SituationPart) => unknown) =>
    events.filter(({ parts }) => parts.some(predicate)).length;
  const names = events.map(({ type, parts: [{ subtype }] }) =>
    subtype ? `${type} (${subtype})` : type,
  );
  const { causes, skippedCount, invalidCount } = summarizeImport(events.length, issues);
  const formatCount = (count: number, label: string) => `${String(count).padStart(8)}  ${label}`;
  return [
    `Publication of ${creator} at ${formatTimestamp(publishedAtMs)}: ${situationCount} situations, ${recordCount} records.`,
    `${events.length} road events:`,
    ...[...new Set(names)]
      .sort()
      .map((name) => formatCount(names.filter((other) => other === name).length, name)),
    'Of these:',
    formatCount(
      countEvents((part) => part.heading !== undefined),
      'affect one direction',
    ),
    formatCount(
      countEvents((part) => part.validTo === undefined),
      'have no end time',
    ),
    formatCount(
      countEvents((part) => part.roadOffset),
      "have an offset that the import measures along the dataset's roads",
    ),
    formatCount(
      countEvents((part) => part.isApproximate && !part.roadOffset),
      'stay approximate, because the direction of their offset is unknown',
    ),
    `${skippedCount} skipped and ${invalidCount} invalid records${causes.length > 0 ? ':' : '.'}`,
    ...causes.map(({ count, message }) => formatCount(count, message)),
  ].join('\n');
}

async function runImport(filePath: string, options: ImportOptions): Promise<void> {
  if (options.default) throw new OperatorError('--default does not apply to road-events.');
  const dataTimeMs = options.dataDate ? fromLocalTimeMs(Date.parse(options.dataDate)) : undefined;
  const publication = await parsePublication(readFileChunks(filePath), {
    dataTimeMs,
    encoding: options.encoding,
  });
  // File names usually contain a date, whereas the next publication must replace this one.
  const name = options.source ?? publication.creator;
  for (const { situationId, severity, message } of publication.issues)
    console.error(`situation ${situationId}: ${severity}: ${message}`);
  for (const event of options.dryRun ? publication.events : [])
    console.log(
      JSON.stringify({ ...previewEvent(publication, event, name), situationId: event.situationId }),
    );
  console.error(formatSummary(publication));
  if (options.dryRun) return;

  const changes = await withMigratedDatabase(parseDatabaseUrl(process.env), async (database) => {
    const source = await saveSource(database, { recordType: 'road-events', name });
    if (options.force) source.publishedAt = null;
    return applyPublication(database, source, publication, systemClock);
  });
  console.log(`Imported road-events from "${name}": ${changes}.`);
}

/** Implements `data:import road-events`. */
export async function importRoadEventFile(filePath: string, options: ImportOptions): Promise<void> {
  try {
    await runImport(filePath, options);
  } catch (error) {
    if (!(error instanceof SourceError)) throw error;
    const hint = error.code === 'outdated' ? ' Pass --force to import it.' : '';
    throw new OperatorError(`${filePath}: ${error.message}${hint}`);
  }
}
