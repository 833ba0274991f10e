import type { CardRequest } from '@guide/core/club';
import { cardRequestRoutes } from '@guide/core/contracts/club';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import { useTranslation } from 'react-i18next';
import { useCompactDateFormatter } from '../../../hooks/use-formatter';
import { useRuntime } from '../../../hooks/use-runtime';
import {
  Badge,
  Banner,
  ListRow,
  QueryStatus,
  Screen,
  Section,
  SectionHeading,
  Text,
  type Tone,
} from '../../../ui';
import { MemberGate } from '../../account';
import { CardRequestForm } from './card-request-form';

const QUERY_KEY = ['card-requests'];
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
  const query = useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => (await api.request(cardRequestRoutes.listOwnRequests, {})).requests,
    refetchOnMount: 'always',
  });
  const { data: requests } = query;

  if (!requests) {
    return (
      <Screen title={t('request.title')}>
        <QueryStatus queries={[query]} />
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
      onCreated={(request) => queryClient.setQueryData(QUERY_KEY, [request, ...requests])}
      onAlreadyOpen={() => void query.refetch()}
    >
      {requests.length > 0 && <CardRequestList requests={requests} />}
    </CardRequestForm>
  );
}

function CardRequestList({ requests }: { requests: CardRequest[] }) {
  const { t } = useTranslation('wallet');
  const { formatDay } = useCompactDateFormatter();
  return (
    <>
      <SectionHeading title={t('request.history')} />
      {requests.map(({ id, name, postalAddress, status, reason, createdAt }) => (
        <ListRow
          key={id}
          title={name}
          subtitle={`${postalAddress}\n${formatDay(Date.parse(createdAt))}`}
          trailing={<Badge label={t(`request.statuses.${status}`)} tone={STATUS_TONES[status]} />}
        >
          {reason !== undefined && <Text color="danger">{reason}</Text>}
        </ListRow>
      ))}
    </>
  );
}
