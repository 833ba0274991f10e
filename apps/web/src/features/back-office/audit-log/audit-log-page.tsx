import { auditRoutes } from '@guide/core/contracts/audit';
import { Group } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/use-language';
import {
  EmailText,
  FilterSelect,
  PagedTable,
  SearchInput,
  SectionPage,
  usePagedList,
} from '../shared';
import { formatAction, formatDetails, formatTarget } from './format-entry';

export function AuditLogPage() {
  const { t } = useTranslation(['backOffice', 'roadEvents']);
  const formatter = useFormatter();
  const list = usePagedList(auditRoutes.listEntries);
  const context = { t, formatter };

  return (
    <SectionPage title={t('auditLog.title')}>
      <Group>
        <SearchInput
          label={t('auditLog.search')}
          value={list.filter.search}
          onChange={list.updateFilter}
        />
        <FilterSelect
          list={list}
          name="targetType"
          label={t('fields.type')}
          labelsByValue={t('auditLog.targetTypes', { returnObjects: true })}
        />
      </Group>
      <PagedTable
        list={list}
        emptyMessage={t('auditLog.empty')}
        getRows={({ entries }) => entries}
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
            renderDetail: ({ actorEmail }) =>
              actorEmail ? <EmailText email={actorEmail} /> : t('auditLog.noActor'),
          },
        ]}
      />
    </SectionPage>
  );
}
