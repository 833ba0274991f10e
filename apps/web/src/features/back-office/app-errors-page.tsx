import type { ErrorChain } from '@guide/core/client-errors';
import { clientErrorRoutes } from '@guide/core/contracts/client-errors';
import { Badge, Code, Group } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/use-language';
import { FilterSelect, PagedTable, SearchInput, SectionPage, usePagedList } from './shared';

const PLATFORM_NAMES = { android: 'Android', ios: 'iOS' };

const formatHeading = ({ name, message }: ErrorChain[number]) => `${name}: ${message}`;

/** Returns the format of a stack trace, which `metro-symbolicate` reads. */
function formatStackTrace(chain: ErrorChain): string {
  return chain
    .map((error) => [formatHeading(error), ...error.frames].join('\n    at '))
    .join('\nCaused by: ');
}

function ErrorDetails({ chain, isFatal }: { chain: ErrorChain; isFatal: boolean }) {
  const { t } = useTranslation('backOffice');
  return (
    <details>
      <summary style={{ cursor: 'pointer' }}>
        {isFatal && (
          <Badge component="span" color="danger" mr="xs">
            {t('appErrors.crash')}
          </Badge>
        )}
        <span lang="en">{chain[0] && formatHeading(chain[0])}</span>
      </summary>
      <Code block mt="xs" fw={400} style={{ whiteSpace: 'pre-wrap' }}>
        {formatStackTrace(chain)}
      </Code>
    </details>
  );
}

export function AppErrorsPage() {
  const { t } = useTranslation('backOffice');
  const { formatDateTime } = useFormatter();
  const list = usePagedList(clientErrorRoutes.listErrors);
  const versionLabels = (list.query.data?.versions ?? []).map(
    ({ appVersion, reportCount }) => [appVersion, `${appVersion} (${reportCount})`] as const,
  );

  return (
    <SectionPage title={t('appErrors.title')} description={t('appErrors.description')}>
      <Group>
        <SearchInput
          label={t('appErrors.search')}
          value={list.filter.search}
          onChange={list.updateFilter}
        />
        <FilterSelect
          list={list}
          name="appVersion"
          label={t('appErrors.version')}
          labelsByValue={Object.fromEntries(versionLabels)}
        />
      </Group>
      <PagedTable
        list={list}
        emptyMessage={t('appErrors.empty')}
        getRows={({ errors }) => errors}
        columns={[
          {
            header: t('appErrors.error'),
            renderCell: ({ chain, isFatal }) => <ErrorDetails chain={chain} isFatal={isFatal} />,
          },
          {
            header: t('appErrors.version'),
            renderCell: ({ appVersion }) => appVersion,
            renderDetail: ({ platform }) => PLATFORM_NAMES[platform],
          },
          {
            header: t('appErrors.count'),
            isNumeric: true,
            renderCell: ({ reportCount }) => reportCount,
          },
          {
            header: t('appErrors.lastSeen'),
            renderCell: ({ lastReportedAt }) => formatDateTime(Date.parse(lastReportedAt)),
            renderDetail: ({ firstReportedAt }) =>
              t('appErrors.firstSeen', { time: formatDateTime(Date.parse(firstReportedAt)) }),
          },
        ]}
      />
    </SectionPage>
  );
}
