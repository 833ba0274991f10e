import { roadEventRoutes } from '@guide/core/contracts/road-events';
import { Stack, Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from '../../api';
import { QueryState, SectionHeading } from '../../ui';
import { OwnReportRow } from './own-report-row';

export function OwnReportsSection() {
  const { t } = useTranslation('account');
  const query = useQuery({
    queryKey: ['own-road-events'],
    queryFn: () => api.request(roadEventRoutes.listOwnEvents, {}),
  });

  return (
    <Stack component="section" gap="sm" mt="md">
      <SectionHeading>{t('reports.title')}</SectionHeading>
      {query.data?.events.length === 0 && <Text c="dimmed">{t('reports.empty')}</Text>}
      <QueryState query={query}>
        {({ events }) =>
          events.map((report) => (
            <OwnReportRow key={report.id} report={report} onWithdrawn={() => query.refetch()} />
          ))
        }
      </QueryState>
    </Stack>
  );
}
