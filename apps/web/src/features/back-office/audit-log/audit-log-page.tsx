import { auditRoutes } from '@guide/core/moderation';
import { Group } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/use-language';
import { QueryState } from '../../../ui';
import {
  DataTable,
  FilterSelect,
  Pager,
  SearchInput,
  SectionPage,
  useListFilter,
  useRouteQuery,
} from '../shared';
import { formatAction, formatDetails, formatTarget } from './format-entry';

export function AuditLogPage() {
  const { t } = useTranslation(['backOffice', 'roadEvents']);
  const formatter = useFormatter();
  const [filter, updateFilter] = useListFilter(auditRoutes.listEntries);
  const context = { t, formatter };

  return (
    <SectionPage title={t('auditLog.title')}>
      <Group>
        <SearchInput label={t('auditLog.search')} value={filter.search} onChange={updateFilter} />
        <FilterSelect
          label={t('fields.type')}
          labelsByValue={t('auditLog.targetTypes', { returnObjects: true })}
          value={filter.targetType}
          onChange={(targetType) => updateFilter({ targetType })}
        />
      </Group>
      <QueryState query={useRouteQuery(auditRoutes.listEntries, { query: filter })}>
        {({ entries, hasMore }) => (
          <>
            <DataTable
              rows={entries}
              columns={[
                {
                  header: t('auditLog.action'),
                  renderCell: (entry) => formatAction(entry, context),
                  renderDetail: ({ reason }) => reason,
                },
                {
                  header: t('auditLog.target'),
                  renderCell: (entry) => formatTarget(entry, context),
                  renderDetail: (entry) => formatDetails(entry, context),
                },
                {
                  header: t('auditLog.time'),
                  renderCell: ({ createdAt }) => formatter.formatDateTime(Date.parse(createdAt)),
                  renderDetail: ({ actorEmail }) => actorEmail ?? t('auditLog.noActor'),
                },
              ]}
            />
            <Pager
              offset={filter.offset}
              rowCount={entries.length}
              hasMore={hasMore}
              onChange={updateFilter}
            />
          </>
        )}
      </QueryState>
    </SectionPage>
  );
}
