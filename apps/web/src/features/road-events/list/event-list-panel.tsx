import { Alert, Button, Stack, Title } from '@mantine/core';
import { Plus } from 'lucide-react';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useNavigate } from 'react-router';
import { ErrorAlert, LoadingState } from '../../../ui';
import { Panel } from '../panel';
import { formatEventFilter, useRoadMap } from '../use-road-map';
import { EventFilters } from './event-filters';
import { EventList } from './event-list';
import { SettlementSearch } from './settlement-search';

export function EventListPanel() {
  const { t } = useTranslation('roadEvents');
  const navigate = useNavigate();
  const { filter, isFilterValid, query } = useRoadMap();
  const search = formatEventFilter(filter);

  // The URL follows the filter, so that a view can be reloaded and shared.
  useEffect(() => {
    void navigate({ search }, { replace: true, preventScrollReset: true });
  }, [navigate, search]);

  return (
    <Panel
      title={t('title')}
      mainAction={
        <Button component={Link} to="/report" fullWidth leftSection={<Plus size={18} />}>
          {t('report.title')}
        </Button>
      }
    >
      <Stack p="md" gap="sm">
        <Title>{t('title')}</Title>
        <SettlementSearch />
        <EventFilters />
        <ErrorAlert error={query.error} onRetry={query.refetch} />
        {query.data?.isTruncated && <Alert color="warning">{t('list.truncated')}</Alert>}
      </Stack>
      {query.isLoading && <LoadingState />}
      {query.data && isFilterValid && <EventList />}
    </Panel>
  );
}
