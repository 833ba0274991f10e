import { roadEventRoutes } from '@guide/core/contracts/road-events';
import type { RoadEvent, VoteType } from '@guide/core/road-events';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRuntime } from '../../../hooks/use-runtime';
import { useUser } from '../../../hooks/use-user';
import { Text, useErrorToast } from '../../../ui';
import { useRoadEventService } from '../context';
import { useHasOwnReport } from '../use-has-own-report';
import { VoteButtons } from './vote-buttons';

export function VotePanel({ event }: { event: RoadEvent }) {
  const user = useUser();
  if (!user) return <VoteButtons onVote={() => router.push('/sign-in')} />;
  return <MemberVotePanel key={user.id} event={event} />;
}

function MemberVotePanel({ event }: { event: RoadEvent }) {
  const { t } = useTranslation(['roadEvents', 'common']);
  const { api } = useRuntime();
  const roadEvents = useRoadEventService();
  const { id: eventId, confirmations, goneVotes } = event;
  const queuedEntry = useStore(roadEvents.voteStore, ({ entries }) =>
    entries.find(({ id }) => id === eventId),
  );
  const retryCode = useStore(roadEvents.voteStore, (state) => state.retryCode);
  const { data: storedVote } = useQuery({
    // A changed count may be the member's own vote, from a duplicate report or another device.
    queryKey: ['road-event-vote', eventId, confirmations, goneVotes],
    queryFn: () => api.request(roadEventRoutes.getVote, { params: { id: eventId } }),
    placeholderData: keepPreviousData,
  });
  const [submittedVote, setSubmittedVote] = useState<VoteType>();
  const hasOwnReport = useHasOwnReport(eventId);
  const showError = useErrorToast();

  function submitVote(voteType: VoteType): void {
    roadEvents.submitVote(eventId, voteType).then(() => setSubmittedVote(voteType), showError);
  }

  const rejectionCode = queuedEntry?.rejectionCode;
  const isReporter = storedVote?.isReporter ?? hasOwnReport;
  const latestVote = submittedVote ?? queuedEntry?.payload.voteType ?? storedVote?.voteType;
  // A reporter's confirmation only withdraws their own `gone` vote.
  const ownVote = rejectionCode || (isReporter && latestVote === 'confirm') ? null : latestVote;

  function getCaption(): string {
    if (rejectionCode) return `${t('votes.rejected')} ${t(`common:problems.${rejectionCode}`)}`;
    if (queuedEntry && retryCode === 'vote-limit-reached') return t('votes.limitReached');
    if (ownVote)
      return t(queuedEntry ? 'votes.pendingVote' : 'votes.ownVote', {
        vote: t(`votes.${ownVote}`),
      });
    return t(isReporter ? 'votes.ownReport' : 'votes.question');
  }

  return (
    <>
      <Text
        role="status"
        variant="caption"
        color={rejectionCode ? 'danger' : 'textMuted'}
        align="center"
      >
        {getCaption()}
      </Text>
      <VoteButtons
        selectedVote={ownVote}
        disabledVote={isReporter && !ownVote ? 'confirm' : undefined}
        onVote={submitVote}
      />
    </>
  );
}
