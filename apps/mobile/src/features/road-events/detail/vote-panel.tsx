import { roadEventRoutes, type VoteType } from '@guide/core/road-events';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRuntime } from '../../../hooks/use-runtime';
import { useUser } from '../../../hooks/use-user';
import { Text, useAsyncAction } from '../../../ui';
import { VoteButtons } from './vote-buttons';

export function VotePanel({ eventId }: { eventId: string }) {
  const user = useUser();
  if (!user) return <VoteButtons onVote={() => router.push('/sign-in')} />;
  return <MemberVotePanel key={user.id} eventId={eventId} userId={user.id} />;
}

function MemberVotePanel({ eventId, userId }: { eventId: string; userId: string }) {
  const { t } = useTranslation('roadEvents');
  const { api, roadEvents } = useRuntime();
  const queuedEntry = useStore(roadEvents.voteStore, ({ entries }) =>
    entries.find(({ id }) => id === eventId),
  );
  const { data: storedVote } = useQuery({
    queryKey: ['road-event-vote', userId, eventId],
    queryFn: () => api.request(roadEventRoutes.getVote, { params: { id: eventId } }),
    refetchOnMount: 'always',
  });
  const [submittedVote, setSubmittedVote] = useState<VoteType>();
  const { run: submitVote } = useAsyncAction(async (voteType: VoteType) => {
    await roadEvents.submitVote(eventId, voteType);
    setSubmittedVote(voteType);
  });

  const isRejected = Boolean(queuedEntry?.rejectionCode);
  const ownVote = isRejected
    ? null
    : (submittedVote ?? queuedEntry?.payload.voteType ?? storedVote?.voteType);

  function getCaption(): string {
    if (isRejected) return t('votes.rejected');
    if (ownVote) return t('votes.ownVote', { vote: t(`votes.${ownVote}`) });
    return t(storedVote?.isReporter ? 'votes.ownReport' : 'votes.question');
  }

  return (
    <>
      <Text
        role="status"
        variant="caption"
        color={isRejected ? 'danger' : 'textMuted'}
        align="center"
      >
        {getCaption()}
      </Text>
      <VoteButtons selectedVote={ownVote} onVote={submitVote} />
    </>
  );
}
