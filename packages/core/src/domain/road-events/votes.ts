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
  /** The end that the member's duplicate report of a closure would have had on its own. */
  reportedValidTo?: string | null;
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

/** Derives the counts and the end of an event from all of its votes, in any order. */
export function tallyVotes(
  event: Omit<ExpiryInput, 'lastConfirmedAt'>,
  votes: readonly CastVote[],
) {
  const confirmVotes = votes.filter((vote) => vote.voteType === 'confirm');
  const confirmationTimes = confirmVotes.map((vote) => vote.confirmedAt ?? vote.observedAt);
  const goneTimes = votes.flatMap((vote) => (vote.voteType === 'gone' ? vote.observedAt : []));
  const counts = { confirmations: confirmationTimes.length, goneVotes: goneTimes.length };
  const lastConfirmedAt =
    counts.confirmations > 0 ? formatTimestamp(getLatestTimeMs(confirmationTimes)) : null;

  let endTimeMs = getExpiryTimeMs({ ...event, lastConfirmedAt });
  if (endTimeMs !== null && !event.isFixed) {
    endTimeMs = Math.max(
      endTimeMs,
      getLatestTimeMs(confirmVotes.flatMap((vote) => vote.reportedValidTo ?? [])),
    );
    if (hasGoneMajority(counts))
      endTimeMs = Math.min(endTimeMs, getLatestTimeMs([event.validFrom, ...goneTimes]));
  }
  return {
    ...counts,
    lastConfirmedAt,
    validTo: endTimeMs === null ? null : formatTimestamp(endTimeMs),
  };
}
