import { formatTimestamp } from '../../lib/time';
import type { VoteType } from './report';
import type { RoadEvent } from './road-event';
import { getExpiryTimeMs, type ExpiryInput } from './validity';

const GONE_MAJORITY = 3;

interface CastVote {
  voteType: VoteType;
  observedAt: string;
  /** The member's first confirmation. A later change of the vote does not update it. */
  confirmedAt: string | null;
}

interface TalliedReport extends Omit<ExpiryInput, 'lastConfirmedAt'> {
  reporterId: string | null;
  source?: string | null;
  /** The result of the previous tally. Null if there is none, or for a permanent camera. */
  validTo: string | null;
  status: RoadEvent['status'];
}

export function hasGoneMajority({
  confirmations,
  goneVotes,
}: Pick<RoadEvent, 'confirmations' | 'goneVotes'>): boolean {
  return goneVotes - confirmations >= GONE_MAJORITY;
}

function getLatestTimeMs(timestamps: string[]): number {
  return timestamps.reduce(
    (latestMs, timestamp) => Math.max(latestMs, Date.parse(timestamp)),
    -Infinity,
  );
}

function findLatestTimestamp(timestamps: string[]): string | null {
  return timestamps.length > 0 ? formatTimestamp(getLatestTimeMs(timestamps)) : null;
}

/**
 * Derives the counts and the end of one report from its votes, in any order. A confirmation after
 * `renewalDeadlineMs` is counted, but does not extend the report.
 */
export function tallyVotes(
  report: Omit<ExpiryInput, 'lastConfirmedAt'>,
  votes: readonly CastVote[],
  renewalDeadlineMs = Infinity,
) {
  const confirmVotes = votes.filter((vote) => vote.voteType === 'confirm');
  const confirmationTimes = confirmVotes.map((vote) => vote.confirmedAt ?? vote.observedAt);
  const renewalTimes = confirmationTimes.filter((time) => Date.parse(time) <= renewalDeadlineMs);
  const goneTimes = votes.flatMap((vote) => (vote.voteType === 'gone' ? vote.observedAt : []));
  const counts = { confirmations: confirmationTimes.length, goneVotes: goneTimes.length };

  let endTimeMs = getExpiryTimeMs({
    ...report,
    lastConfirmedAt: findLatestTimestamp(renewalTimes),
  });
  if (endTimeMs !== null && !report.isFixed && hasGoneMajority(counts))
    endTimeMs = Math.min(endTimeMs, getLatestTimeMs([report.validFrom, ...goneTimes]));
  return {
    ...counts,
    lastConfirmedAt: findLatestTimestamp(confirmationTimes),
    validTo: endTimeMs === null ? null : formatTimestamp(endTimeMs),
  };
}

/** Applies the votes on an event to each of its `reports`, which are ordered oldest first. */
export function tallyReports<TReport extends TalliedReport>(
  reports: readonly TReport[],
  votes: readonly (CastVote & { userId: string | null })[],
) {
  const isCastBy = (vote: (typeof votes)[number], report: TReport | undefined) =>
    vote.userId !== null && vote.userId === report?.reporterId;
  // Confirmations then refer to the reviewed report. If they renewed the others too, a mobile
  // report would widen a fixed camera permanently.
  const hasReviewedReport = reports.some(
    (report) => report.isReviewed && report.status === 'active',
  );

  return reports.map((report, index) => {
    const countedVotes = votes.filter((vote) =>
      vote.voteType === 'gone'
        ? Date.parse(vote.observedAt) >= Date.parse(report.validFrom)
        : !isCastBy(vote, reports[0]),
    );
    // A confirmation of the event does not reactivate a report that had ended by then.
    const renewalDeadline =
      hasReviewedReport && !report.isReviewed ? report.validFrom : report.validTo;
    const tally = tallyVotes(
      report,
      countedVotes,
      renewalDeadline ? Date.parse(renewalDeadline) : Infinity,
    );

    // Only a moderator or an import ends a reviewed fixed camera or an official event.
    if ((report.isFixed && report.isReviewed) || report.source) tally.validTo = report.validTo;
    // A merged report is its reporter's confirmation, so it ends when they change that vote.
    const retraction = countedVotes.find(
      (vote) => vote.voteType === 'gone' && isCastBy(vote, report),
    );
    if (retraction && index > 0 && !report.isReviewed && tally.validTo !== null)
      tally.validTo = formatTimestamp(
        Math.min(Date.parse(tally.validTo), Date.parse(retraction.observedAt)),
      );
    return { ...report, ...tally };
  });
}
