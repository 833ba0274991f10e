import { formatTimestamp } from '../../lib/time';
import type { VoteType } from './report';
import type { RoadEvent } from './road-event';
import { getExpiryTimeMs, type ExpiryInput } from './validity';

export const GONE_MAJORITY = 3;

interface CastVote {
  voteType: VoteType;
  observedAt: string;
  /** The mailbox's first confirmation, so that toggling a vote cannot keep an event active. */
  confirmedAt: string | null;
  /** A "gone" vote beyond its mailbox's usual number. It is counted, but cannot end a report. */
  isUnusual?: boolean;
}

interface VotedReport extends Omit<ExpiryInput, 'lastConfirmedAt'> {
  /** A moderator reactivated it after votes had ended it. */
  isRestored?: boolean;
  /** When a moderator ended it. */
  endedAt?: string | null;
}

interface TalliedReport extends VotedReport {
  reporterKey: string | null;
  createdAt: string;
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
  report: VotedReport,
  votes: readonly CastVote[],
  renewalDeadlineMs = Infinity,
) {
  const confirmVotes = votes.filter((vote) => vote.voteType === 'confirm');
  const confirmationTimes = confirmVotes.map((vote) => vote.confirmedAt ?? vote.observedAt);
  const renewalTimes = confirmationTimes.filter((time) => Date.parse(time) <= renewalDeadlineMs);
  const goneVotes = votes.filter((vote) => vote.voteType === 'gone');
  const decisiveTimes = goneVotes.flatMap((vote) => (vote.isUnusual ? [] : vote.observedAt));
  const counts = { confirmations: confirmationTimes.length, goneVotes: goneVotes.length };
  const isProtected = report.isFixed || report.isReviewed || report.isRestored;
  const isVotedGone =
    !isProtected && hasGoneMajority({ ...counts, goneVotes: decisiveTimes.length });

  let endTimeMs = getExpiryTimeMs({
    ...report,
    lastConfirmedAt: findLatestTimestamp(renewalTimes),
  });
  if (endTimeMs !== null && isVotedGone)
    endTimeMs = Math.min(endTimeMs, getLatestTimeMs([report.validFrom, ...decisiveTimes]));
  if (report.endedAt) endTimeMs = Math.min(endTimeMs ?? Infinity, Date.parse(report.endedAt));
  return {
    ...counts,
    lastConfirmedAt: findLatestTimestamp(confirmationTimes),
    validTo: endTimeMs === null ? null : formatTimestamp(endTimeMs),
  };
}

/** Includes a confirmation that was changed to "gone" since, which does not make the report false. */
function countConfirmations(votes: readonly CastVote[], startMs: number, endMs: number): number {
  return votes.filter(({ voteType, observedAt, confirmedAt }) => {
    if (confirmedAt === null && voteType === 'gone') return false;
    const timeMs = Date.parse(confirmedAt ?? observedAt);
    return startMs <= timeMs && timeMs <= endMs;
  }).length;
}

/** Applies the votes on an event to each of its `reports`, which are ordered oldest first. */
export function tallyReports<TReport extends TalliedReport>(
  reports: readonly TReport[],
  votes: readonly (CastVote & { voterKey: string | null })[],
) {
  const isCastBy = (vote: (typeof votes)[number], report: TReport | undefined) =>
    vote.voterKey !== null && vote.voterKey === report?.reporterKey;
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
    const earnedConfirmations = countConfirmations(
      votes.filter((vote) => !isCastBy(vote, report) && !isCastBy(vote, reports[0])),
      // A merged report has not earned the confirmations that its event already had.
      index === 0 ? -Infinity : Date.parse(report.createdAt),
      report.validTo ? Date.parse(report.validTo) : Infinity,
    );
    // A confirmation of the event does not reactivate a report that had ended by then.
    const renewalDeadline =
      hasReviewedReport && !report.isReviewed ? report.validFrom : report.validTo;
    const tally = tallyVotes(
      { ...report, earnedConfirmations },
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
    return { ...report, ...tally, earnedConfirmations };
  });
}
