import { parseIssueLocation, type ImportIssue } from '@guide/core/contracts/import-issues';
import type { ImportResult } from '@guide/core/contracts/imports';
import { PAGE_SIZE } from '@guide/core/contracts/paging';
import { Alert, Badge } from '@mantine/core';
import type { TFunction } from 'i18next';
import { CircleAlert } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeading } from '../../../ui';
import { DataTable, Pager } from '../shared';

const SEVERITY_COLORS = { error: 'danger', warning: 'warning', skipped: 'neutral' };

type Cause = Pick<ImportIssue, 'message' | 'problem'>;

function formatLocation(location: string, t: TFunction<'backOffice'>): string {
  const { sheetName, unit, number } = parseIssueLocation(location);
  const parts = [
    sheetName && t('importIssues.locations.sheet', { sheetName }),
    unit && t(`importIssues.locations.${unit}`, { number }),
  ];
  return parts.filter(Boolean).join(', ') || t('importIssues.locations.file');
}

function getFieldLabel(field: string, t: TFunction<'backOffice'>): string {
  const labels: Record<string, unknown> = {
    ...t('zones', { returnObjects: true }),
    ...t('fields', { returnObjects: true }),
    polygon: t('zones.boundary'),
    coordinates: t('zones.boundary'),
  };
  const label = labels[field];
  return typeof label === 'string' ? label : field;
}

function CauseText({ message, problem }: Cause) {
  const { t } = useTranslation('backOffice');
  if (!problem) return <span lang="en">{message}</span>;
  const { code, value, distanceMeters, otherLocation = '' } = problem;
  const label =
    problem.column ?? (problem.field ? getFieldLabel(problem.field, t) : t('imports.location'));
  const field =
    value && code.startsWith('invalid-')
      ? t('importIssues.fieldValue', { field: label, value })
      : label;
  return t(`importIssues.problems.${code}`, {
    field,
    value,
    distanceMeters,
    otherLocation: formatLocation(otherLocation, t),
  });
}

export function FailureAlert({ failure }: { failure: Cause }) {
  const { t } = useTranslation('backOffice');
  return (
    <Alert color="danger" icon={<CircleAlert />} title={t('importIssues.invalidFile')}>
      <CauseText {...failure} />
    </Alert>
  );
}

export function IssueList({ result: { issues, issueCount } }: { result: ImportResult }) {
  const { t } = useTranslation('backOffice');
  const [{ offset }, setPage] = useState({ offset: 0 });
  const rows = issues.slice(offset, offset + PAGE_SIZE);
  const page = { hasMore: offset + PAGE_SIZE < issues.length, totalCount: issues.length };
  if (issueCount === 0) return null;
  return (
    <>
      <SectionHeading>
        {t('imports.issues', { shownCount: issues.length, issueCount })}
      </SectionHeading>
      <DataTable
        rows={rows}
        columns={[
          {
            header: t('imports.location'),
            renderCell: ({ location }) => formatLocation(location, t),
          },
          {
            header: t('fields.status'),
            renderCell: ({ severity }) => (
              <Badge color={SEVERITY_COLORS[severity]}>{t(`imports.severities.${severity}`)}</Badge>
            ),
          },
          { header: t('imports.cause'), renderCell: (issue) => <CauseText {...issue} /> },
        ]}
      />
      <Pager offset={offset} rowCount={rows.length} page={page} onChange={setPage} />
    </>
  );
}
