import { Alert, Button, Stack, Title } from '@mantine/core';
import { Plus } from 'lucide-react';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useSearchParams } from 'react-router';
import { useFormatter } from '../../../i18n/use-language';
import { SettlementSearch } from '../../../map';
import { ErrorAlert, LoadingState } from '../../../ui';
import { Panel } from '../panel';
import { formatEventFilter, useRoadMap } from '../use-road-map';
import { EventFilters } from './event-filters';
import { EventList } from './event-list';

export function EventListPanel() {
  const { t } = useTranslation('roadEvents');
  const { formatDateTime } = useFormatter();
  const [searchParams, setSearchParams] = useSearchParams();
  const { filter, isFilterValid, query } = useRoadMap();
  const search = formatEventFilter(filter);

  // The query string stores `filter`, so that a view can be reloaded and shared.
  useEffect(() => {
    if (searchParams.toString() !== search)
      setSearchParams(search, { replace: true, preventScrollReset: true });
  }, [search, searchParams, setSearchParams]);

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
        {query.data?.staleSince && (
          <Alert color="warning">
            {t('list.stale', { time: formatDateTime(Date.parse(query.data.staleSince)) })}
          </Alert>
        )}
        {query.data?.isTruncated && <Alert color="warning">{t('list.truncated')}</Alert>}
      </Stack>
      {query.isLoading && <LoadingState />}
      {query.data && isFilterValid && <EventList />}
    </Panel>
  );
}
