import { sourceRoutes, type SourceStatus } from '@guide/core/contracts/sources';
import { MINUTE_MS, SECOND_MS } from '@guide/core/time';
import { Alert, Badge, List } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/use-language';
import { QueryState } from '../../ui';
import { MapAge } from './map-age';
import { DataTable, EmptyState, SectionPage, useRouteQuery } from './shared';

const STATE_COLORS = { current: 'primary', failing: 'warning', stale: 'danger' } as const;

function useSources() {
  return useRouteQuery(sourceRoutes.listSources, {}, { refetchInterval: MINUTE_MS });
}

export function useStaleSourceNames(): string[] {
  return (useSources().data?.sources ?? []).flatMap(({ name, state }) =>
    state === 'stale' ? name : [],
  );
}

function SourceTable({ sources }: { sources: SourceStatus[] }) {
  const { t } = useTranslation('backOffice');
  const { formatAge, formatDateTime } = useFormatter();
  return (
    <DataTable
      rows={sources}
      columns={[
        {
          header: t('sources.name'),
          renderCell: ({ name }) => name,
          renderDetail: ({ recordType }) => t(`sources.recordTypes.${recordType}`),
        },
        {
          header: t('sources.state'),
          renderCell: ({ state, intervalMinutes }) =>
            intervalMinutes ? (
              <Badge color={STATE_COLORS[state]} miw="max-content">
                {t(`sources.states.${state}`)}
              </Badge>
            ) : (
              t('sources.fromFile')
            ),
        },
        {
          header: t('sources.updated'),
          renderCell: ({ ageSeconds }) =>
            ageSeconds === undefined ? t('sources.never') : formatAge(ageSeconds * SECOND_MS),
          renderDetail: ({ intervalMinutes }) =>
            intervalMinutes && t('sources.interval', { intervalMinutes }),
        },
        {
          header: t('sources.imported'),
          renderCell: ({ summary }) => summary?.importedCount ?? '–',
          renderDetail: ({ summary }) =>
            summary &&
            t('sources.omitted', {
              skippedCount: summary.skippedCount,
              invalidCount: summary.invalidCount,
            }),
        },
        {
          header: t('sources.lastError'),
          renderCell: ({ lastFailure }) =>
            lastFailure ? t(`sources.errors.${lastFailure.code}`) : '–',
          renderDetail: ({ lastFailure }) =>
            lastFailure && formatDateTime(Date.parse(lastFailure.occurredAt)),
        },
      ]}
    />
  );
}

/** The messages name the elements of the source's format, so they stay in English for the operator. */
function TechnicalDetails({ source: { name, summary, lastFailure } }: { source: SourceStatus }) {
  const { t } = useTranslation('backOffice');
  const causes = (summary?.causes ?? []).map(({ count, message }) => `${count} × ${message}`);
  const lines = lastFailure ? [lastFailure.message, ...causes] : causes;
  if (lines.length === 0) return null;
  return (
    <details>
      <summary>{t('sources.details', { name })}</summary>
      <List lang="en" size="sm" mt="xs" withPadding>
        {lines.map((line) => (
          <List.Item key={line}>{line}</List.Item>
        ))}
      </List>
    </details>
  );
}

export function SourcesPage() {
  const { t } = useTranslation('backOffice');
  const staleNames = useStaleSourceNames();
  return (
    <SectionPage title={t('sources.title')} description={t('sources.description')}>
      {staleNames.length > 0 && (
        <Alert color="warning" title={t('sources.staleTitle', { names: staleNames.join(', ') })}>
          {t('sources.staleMessage')}
        </Alert>
      )}
      <MapAge />
      <QueryState query={useSources()}>
        {({ sources }) =>
          sources.length === 0 ? (
            <EmptyState message={t('sources.empty')} />
          ) : (
            <>
              <SourceTable sources={sources} />
              {sources.map((source) => (
                <TechnicalDetails key={`${source.recordType}/${source.name}`} source={source} />
              ))}
            </>
          )
        }
      </QueryState>
    </SectionPage>
  );
}
