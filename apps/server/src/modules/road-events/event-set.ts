import { isDeepStrictEqual } from 'node:util';
import { tallyReports, type RoadEvent } from '@guide/core/road-events';
import { sql, type SQL } from 'drizzle-orm';
import { isAnyOf, upsertRows, type Transaction } from '../../infrastructure/database';
import { convertToRoadEvent, getEventId, groupByEvent, type EventRows } from './event-rows';
import { EVENT_ID, roadEvents, roadEventVotes, type RoadEventRow, type VoteRow } from './tables';

interface LoadedEvent {
  storedRows: RoadEventRow[];
  rowsById: Map<string, RoadEventRow>;
  /** A vote whose `voterKey` has expired is keyed by its id. */
  votesByKey: Map<string, VoteRow>;
}

export type EventSet = Awaited<ReturnType<typeof loadEventSet>>;

function selectPublicRows(rows: Iterable<RoadEventRow>): EventRows | undefined {
  return groupByEvent([...rows].filter(({ status }) => status !== 'removed'))[0];
}

function findFeedRecord(rows: Iterable<RoadEventRow>): RoadEvent | undefined {
  const publicRows = selectPublicRows(rows);
  const event = publicRows && convertToRoadEvent(publicRows);
  return event?.status === 'active' ? event : undefined;
}

/** Returns the rows of one event whose counts, end or status differ from what `votes` give. */
function listRecountedRows(rows: EventRows, votes: VoteRow[], nowMs: number): RoadEventRow[] {
  const isEventActive = rows.some((row) => row.status === 'active');
  return tallyReports(rows, votes).flatMap((talliedRow, index) => {
    const hasEnded = talliedRow.validTo !== null && Date.parse(talliedRow.validTo) <= nowMs;
    const row: RoadEventRow = { ...talliedRow, status: hasEnded ? 'expired' : 'active' };
    // It keeps its final counts, so that a vote on a fixed camera does not rewrite every old report.
    const isOutlived =
      isEventActive &&
      hasEnded &&
      talliedRow.status === 'expired' &&
      row.validTo === rows[index]?.validTo;
    return isOutlived || isDeepStrictEqual(row, rows[index]) ? [] : row;
  });
}

function listNewItems<TItem>(items: Iterable<TItem>, storedItems: readonly TItem[]): TItem[] {
  const storedSet = new Set(storedItems);
  return [...items].filter((item) => !storedSet.has(item));
}

/**
 * A unit of work: all rows and votes of the events in the SQL array `eventIds`, which are changed in
 * memory. Loading and saving take one round trip each. The caller holds the feed's lock throughout.
 */
export async function loadEventSet(transaction: Transaction, eventIds: SQL) {
  const [storedRows, storedVotes] = await Promise.all([
    transaction
      .select()
      .from(roadEvents)
      .where(sql`${EVENT_ID} = ANY(${eventIds})`),
    transaction
      .select()
      .from(roadEventVotes)
      .where(sql`${roadEventVotes.eventId} = ANY(${eventIds})`),
  ]);
  const rowsById = new Map<string, RoadEventRow>();
  const eventsById = new Map<string, LoadedEvent>();
  const getVoteKey = ({ id, voterKey }: VoteRow) => voterKey ?? id;

  function getEvent(eventId: string): LoadedEvent {
    const event: LoadedEvent = eventsById.get(eventId) ?? {
      storedRows: [],
      rowsById: new Map(),
      votesByKey: new Map(),
    };
    eventsById.set(eventId, event);
    return event;
  }

  function setRow(row: RoadEventRow): void {
    rowsById.set(row.id, row);
    getEvent(getEventId(row)).rowsById.set(row.id, row);
  }

  function setVote(vote: VoteRow): void {
    getEvent(vote.eventId).votesByKey.set(getVoteKey(vote), vote);
  }

  const findEventRows = (eventId: string) => selectPublicRows(getEvent(eventId).rowsById.values());
  const listChangedRows = () => listNewItems(rowsById.values(), storedRows);

  function recountEvent(eventId: string, nowMs: number): void {
    const rows = findEventRows(eventId);
    const votes = [...getEvent(eventId).votesByKey.values()];
    if (rows) listRecountedRows(rows, votes, nowMs).forEach(setRow);
  }

  /** Compares with the loaded rows, so it misses a write that preceded the load. */
  function listFeedChanges() {
    const changes = [...new Set(listChangedRows().map(getEventId))].flatMap((id) => {
      const event = getEvent(id);
      const record = findFeedRecord(event.rowsById.values());
      return isDeepStrictEqual(record, findFeedRecord(event.storedRows)) ? [] : { id, record };
    });
    return {
      changedIds: changes.map(({ id }) => id),
      records: changes.flatMap(({ record }) => record ?? []),
    };
  }

  async function saveChanges(): Promise<void> {
    const votes = [...eventsById.values()].flatMap((event) => [...event.votesByKey.values()]);
    const changedVotes = listNewItems(votes, storedVotes);
    const deletedIds = storedVotes
      .filter((vote) => !getEvent(vote.eventId).votesByKey.has(getVoteKey(vote)))
      .map(({ id }) => id);
    await Promise.all([
      // Sent first, since the votes refer to the rows.
      upsertRows(transaction, roadEvents, sql`id`, listChangedRows()),
      upsertRows(transaction, roadEventVotes, sql`event_id, voter_key`, changedVotes),
      deletedIds.length > 0
        ? transaction.delete(roadEventVotes).where(isAnyOf(roadEventVotes.id, deletedIds))
        : Promise.resolve(),
    ]);
  }

  for (const row of storedRows) {
    getEvent(getEventId(row)).storedRows.push(row);
    setRow(row);
  }
  storedVotes.forEach(setVote);

  return {
    /** Includes the removed rows, as does `listRows`. */
    findRow: (id: string) => rowsById.get(id),
    listRows: () => [...rowsById.values()],
    /** Returns `undefined` if all rows of the event are removed. */
    findEventRows,
    setRow,
    findVote: (eventId: string, voterKey: string) => getEvent(eventId).votesByKey.get(voterKey),
    setVote,
    deleteVote: (eventId: string, voterKey: string) =>
      void getEvent(eventId).votesByKey.delete(voterKey),
    recountEvent,
    listChangedRows,
    listFeedChanges,
    saveChanges,
  };
}
