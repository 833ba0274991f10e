import { moderationRoutes } from '@guide/core/moderation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/use-language';
import { QueryState } from '../../ui';
import { DataTable, Pager, SectionPage, useRouteQuery } from './shared';

function formatDetails(details: Record<string, unknown> | null): string {
  return Object.entries(details ?? {})
    .filter(([key]) => key !== 'name')
    .map(([key, value]) => `${key}: ${typeof value === 'string' ? value : JSON.stringify(value)}`)
    .join(', ');
}

export function AuditLogPage() {
  const { t } = useTranslation('backOffice');
  const { formatDateTime } = useFormatter();
  const [pageCursors, setPageCursors] = useState<(number | undefined)[]>([]);
  const query = useRouteQuery(moderationRoutes.listAuditEntries, {
    query: { beforeId: pageCursors.at(-1) },
  });
  const labelsByTerm: Record<string, string> = t('auditLog.terms', { returnObjects: true });
  const formatAction = (action: string) =>
    action
      .split('.')
      .map((term) => labelsByTerm[term] ?? term)
      .join(' ');

  return (
    <SectionPage title={t('auditLog.title')}>
      <QueryState query={query}>
        {({ entries, hasMore }) => (
          <>
            <DataTable
              rows={entries}
              columns={[
                {
                  header: t('auditLog.time'),
                  renderCell: ({ createdAt }) => formatDateTime(Date.parse(createdAt)),
                  renderDetail: ({ actorEmail }) => actorEmail ?? t('auditLog.noActor'),
                },
                {
                  header: t('auditLog.action'),
                  renderCell: ({ action }) => formatAction(action),
                  renderDetail: ({ reason }) => reason,
                },
                {
                  header: t('auditLog.target'),
                  renderCell: ({ details, targetId }) =>
                    (typeof details?.name === 'string' && details.name) ||
                    targetId ||
                    t('auditLog.erased'),
                  renderDetail: ({ details }) => formatDetails(details),
                },
              ]}
            />
            <Pager
              onPrevious={
                pageCursors.length > 0 ? () => setPageCursors(pageCursors.slice(0, -1)) : undefined
              }
              onNext={
                hasMore ? () => setPageCursors([...pageCursors, entries.at(-1)?.id]) : undefined
              }
            />
          </>
        )}
      </QueryState>
    </SectionPage>
  );
}
