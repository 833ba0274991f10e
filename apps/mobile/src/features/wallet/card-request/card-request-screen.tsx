import { cardRequestRoutes, type CardRequest } from '@guide/core/club';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/use-formatter';
import { useRuntime } from '../../../hooks/use-runtime';
import { useUser } from '../../../hooks/use-user';
import {
  Badge,
  Banner,
  ErrorState,
  ListRow,
  LoadingState,
  Screen,
  Section,
  SectionHeading,
  Text,
  type Tone,
} from '../../../ui';
import { MemberGate } from '../../account';
import { CardRequestForm } from './card-request-form';

const STATUS_TONES: Record<CardRequest['status'], Tone> = {
  requested: 'warning',
  sent: 'success',
  rejected: 'danger',
};

export function CardRequestScreen() {
  const { t } = useTranslation('wallet');
  return (
    <MemberGate title={t('request.title')} icon={BadgePercent} message={t('request.introduction')}>
      <MemberCardRequests />
    </MemberGate>
  );
}

function MemberCardRequests() {
  const { t } = useTranslation('wallet');
  const { api } = useRuntime();
  const queryClient = useQueryClient();
  const queryKey = ['card-requests', useUser()?.id];
  const {
    data: requests,
    error,
    refetch,
  } = useQuery({
    queryKey,
    queryFn: async () => (await api.request(cardRequestRoutes.listOwnRequests, {})).requests,
    refetchOnMount: 'always',
  });

  if (!requests) {
    return (
      <Screen title={t('request.title')}>
        {error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <LoadingState />}
      </Screen>
    );
  }
  if (requests.some((request) => request.status === 'requested')) {
    return (
      <Screen title={t('request.title')}>
        <Section>
          <Banner
            tone="success"
            title={t('request.received')}
            message={t('request.receivedHint')}
          />
        </Section>
        <CardRequestList requests={requests} />
      </Screen>
    );
  }
  return (
    <CardRequestForm
      onCreated={(request) => queryClient.setQueryData(queryKey, [request, ...requests])}
      onAlreadyOpen={() => void refetch()}
    >
      {requests.length > 0 && <CardRequestList requests={requests} />}
    </CardRequestForm>
  );
}

function CardRequestList({ requests }: { requests: CardRequest[] }) {
  const { t } = useTranslation('wallet');
  const { formatDate } = useFormatter();
  return (
    <>
      <SectionHeading title={t('request.history')} />
      {requests.map(({ id, name, postalAddress, status, reason, createdAt }) => (
        <ListRow
          key={id}
          title={name}
          subtitle={`${postalAddress}\n${formatDate(Date.parse(createdAt))}`}
          trailing={<Badge label={t(`request.statuses.${status}`)} tone={STATUS_TONES[status]} />}
        >
          {reason !== undefined && <Text color="danger">{reason}</Text>}
        </ListRow>
      ))}
    </>
  );
}
