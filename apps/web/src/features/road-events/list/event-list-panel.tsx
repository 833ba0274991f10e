import { Alert, Button, Stack, Title } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { Plus } from 'lucide-react';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useSearchParams } from 'react-router';
import { useFormatter } from '../../../i18n/use-language';
import { SettlementSearch } from '../../../map';
import { ErrorAlert, LoadingState } from '../../../ui';
import { Panel } from '../panel';
import { formatEventFilter, useRoadMap } from '../use-road-map';
import { EventFilters } from './event-filters';
import { EventList } from './event-list';

/** A query without data clears its `error` during each poll, which would move the filters. */
function useLatestError({ error, errorUpdatedAt, dataUpdatedAt }: UseQueryResult): Error | null {
  const [latestError, setLatestError] = useState(error);
  if (error && error !== latestError) setLatestError(error);
  return errorUpdatedAt > dataUpdatedAt ? latestError : null;
}

export function EventListPanel() {
  const { t } = useTranslation('roadEvents');
  const { formatDateTime } = useFormatter();
  const [searchParams, setSearchParams] = useSearchParams();
  const { filter, isFilterValid, query } = useRoadMap();
  const error = useLatestError(query);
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
        <ErrorAlert error={error} onRetry={query.refetch} />
        {query.data?.staleSince && (
          <Alert color="warning">
            {t('list.stale', { time: formatDateTime(Date.parse(query.data.staleSince)) })}
          </Alert>
        )}
        <SettlementSearch />
        <EventFilters />
        {query.data?.isTruncated && <Alert color="warning">{t('list.truncated')}</Alert>}
      </Stack>
      {query.isLoading && <LoadingState />}
      {query.data && isFilterValid && <EventList />}
    </Panel>
  );
}
