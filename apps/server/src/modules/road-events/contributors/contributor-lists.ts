import { MAX_CONTRIBUTOR_COUNT, type Contributor } from '@guide/core/contracts/contributors';
import type { VoteType } from '@guide/core/road-events';
import { DAY_MS, formatTimestamp } from '@guide/core/time';
import { and, count, desc, eq, gt, sql } from 'drizzle-orm';
import { isAnyOf } from '../../../infrastructure/database';
import type { ServerContext } from '../../../server-module';
import { convertToUser, userView } from '../../accounts';
import { getEventId, matchEventIds } from '../event-rows';
import { getEvent } from '../event-store';
import { contributorFlags, roadEvents, roadEventVotes } from '../tables';

const COUNTED_PERIOD_MS = 7 * DAY_MS;

/** Completes the first `MAX_CONTRIBUTOR_COUNT` of `entries`. */
async function createContributorList(
  entries: Pick<Contributor, 'key' | 'contribution'>[],
  { database, clock }: ServerContext,
): Promise<{ contributors: Contributor[]; totalCount: number }> {
  const listedEntries = entries.slice(0, MAX_CONTRIBUTOR_COUNT);
  const keys = listedEntries.map(({ key }) => key);
  const periodStart = formatTimestamp(clock.getTimeMs() - COUNTED_PERIOD_MS);
  const { reporterKey, createdAt } = roadEvents;
  const { voterKey, voteType, observedAt } = roadEventVotes;
  const accounts = await database
    .select()
    .from(userView)
    .where(isAnyOf(userView.mailboxKey, keys))
    .orderBy(userView.createdAt, userView.email);
  const flags = await database
    .select()
    .from(contributorFlags)
    .where(isAnyOf(contributorFlags.key, keys));
  const reportCounts = await database
    .select({ key: reporterKey, rowCount: count() })
    .from(roadEvents)
    .where(and(isAnyOf(reporterKey, keys), gt(createdAt, periodStart)))
    .groupBy(reporterKey);
  const voteCounts = await database
    .select({ key: voterKey, voteType, rowCount: count() })
    .from(roadEventVotes)
    .where(and(isAnyOf(voterKey, keys), gt(observedAt, periodStart)))
    .groupBy(voterKey, voteType);

  const contributors = listedEntries.map(({ key, contribution }) => {
    const countVotes = (type: VoteType) =>
      voteCounts.find((row) => row.key === key && row.voteType === type)?.rowCount ?? 0;
    return {
      key,
      contribution,
      members: accounts.filter(({ mailboxKey }) => mailboxKey === key).map(convertToUser),
      signals: flags.find((flag) => flag.key === key)?.signals ?? [],
      reportCount: reportCounts.find((row) => row.key === key)?.rowCount ?? 0,
      confirmationCount: countVotes('confirm'),
      goneVoteCount: countVotes('gone'),
    };
  });
  return { contributors, totalCount: entries.length };
}

export async function listUnusualActivity(context: ServerContext) {
  const { key, signals, flaggedAt } = contributorFlags;
  const entries = await context.database
    .select({ key })
    .from(contributorFlags)
    .where(sql`cardinality(${signals}) > 0`)
    .orderBy(desc(flaggedAt), key);
  return createContributorList(entries, context);
}

/** `id` is that of an event or of any of its rows, removed ones included. */
export async function listEventContributors(id: string, context: ServerContext) {
  const { database } = context;
  const eventId = getEventId(await getEvent(database, id));
  const reports = await database
    .select({ key: roadEvents.reporterKey, time: roadEvents.createdAt })
    .from(roadEvents)
    .where(matchEventIds([eventId]))
    .orderBy(roadEvents.createdAt);
  const { voterKey, voteType, observedAt } = roadEventVotes;
  const votes = await database
    .select({ key: voterKey, type: voteType, time: observedAt })
    .from(roadEventVotes)
    .where(eq(roadEventVotes.eventId, eventId));

  const contributions = [...reports.map((row) => ({ ...row, type: 'report' as const })), ...votes];
  const entries = [...new Map(contributions.map((row) => [row.key, row])).values()]
    .sort(
      (first, second) =>
        Number(second.type === 'gone') - Number(first.type === 'gone') ||
        Date.parse(second.time) - Date.parse(first.time),
    )
    .flatMap(({ key, ...contribution }) => (key === null ? [] : { key, contribution }));
  return createContributorList(entries, context);
}
