import { roadEventRoutes } from '@guide/core/contracts/road-events';
import type { VoteType } from '@guide/core/road-events';
import { Button, Group, Stack, Text } from '@mantine/core';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { ThumbsDown, ThumbsUp } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../../api';
import { ErrorAlert, SectionHeading } from '../../../ui';
import { RequireSignIn, useUser } from '../../account';
import { applyEventChange, createVoteQuery } from '../queries';

const VOTE_OPTIONS = [
  { voteType: 'confirm', icon: ThumbsUp },
  { voteType: 'gone', icon: ThumbsDown },
] as const;

function VoteButtons({ eventId }: { eventId: string }) {
  const { t } = useTranslation('roadEvents');
  const queryClient = useQueryClient();
  const ownVote = useQuery(createVoteQuery(eventId)).data;
  const vote = useMutation({
    mutationFn: (voteType: VoteType) =>
      api.request(roadEventRoutes.setVote, { params: { id: eventId }, body: { voteType } }),
    onSuccess: ({ event }) => applyEventChange(queryClient, event),
  });

  return (
    <>
      {ownVote?.isReporter && (
        <Text size="sm" c="dimmed">
          {t('votes.ownReport')}
        </Text>
      )}
      <Group grow gap="xs">
        {VOTE_OPTIONS.map(({ voteType, icon: Icon }) => (
          <Button
            key={voteType}
            variant={ownVote?.voteType === voteType ? 'filled' : 'default'}
            aria-pressed={ownVote?.voteType === voteType}
            leftSection={<Icon size={18} />}
            // A reporter's `confirm` vote only revokes their `gone` vote.
            disabled={voteType === 'confirm' && ownVote?.isReporter && ownVote.voteType === null}
            loading={vote.isPending && vote.variables === voteType}
            onClick={() => vote.mutate(voteType)}
          >
            {t(`votes.${voteType}`)}
          </Button>
        ))}
      </Group>
      <ErrorAlert error={vote.error} />
    </>
  );
}

export function VoteSection({ eventId }: { eventId: string }) {
  const { t } = useTranslation('roadEvents');
  const user = useUser();
  const [isSigningIn, setIsSigningIn] = useState(false);
  return (
    <Stack component="section" gap="xs">
      <SectionHeading>{t('votes.question')}</SectionHeading>
      {user || isSigningIn ? (
        <RequireSignIn prompt={t('votes.signInPrompt')}>
          {() => <VoteButtons eventId={eventId} />}
        </RequireSignIn>
      ) : (
        <Button variant="light" onClick={() => setIsSigningIn(true)}>
          {t('votes.signIn')}
        </Button>
      )}
    </Stack>
  );
}
