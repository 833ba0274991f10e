import { parseIssueLocation, type ImportIssue } from '@guide/core/contracts/import-issues';
import type { ImportResult, MatchDecision } from '@guide/core/contracts/imports';
import { PAGE_SIZE } from '@guide/core/contracts/paging';
import { Alert, Badge, Button, Group } from '@mantine/core';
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

/** Returns `issue` as it stands after the moderator's decision on its match. */
function applyDecision(issue: ImportIssue, decisions: MatchDecision[]): ImportIssue {
  const decision = decisions.find(({ recordId }) => recordId === issue.problem?.match?.recordId);
  if (!decision) return issue;
  const code = decision.isSame ? 'doubtful-match' : 'possible-duplicate';
  return { ...issue, problem: { ...issue.problem, code } };
}

/** A stored row takes one record of a file, so a merge also replaces an earlier one into that row. */
function addDecision(decisions: MatchDecision[], decision: MatchDecision): MatchDecision[] {
  const isReplaced = ({ recordId, rowId, isSame }: MatchDecision) =>
    recordId === decision.recordId || (rowId === decision.rowId && isSame && decision.isSame);
  return [...decisions.filter((other) => !isReplaced(other)), decision];
}

interface IssueListProps {
  result: ImportResult;
  decisions?: MatchDecision[];
  /** Without it, the matches cannot be changed. */
  onDecisionsChange?: (decisions: MatchDecision[]) => void;
}

export function IssueList({
  result: { issues, issueCount },
  decisions = [],
  onDecisionsChange,
}: IssueListProps) {
  const { t } = useTranslation('backOffice');
  const [{ offset }, setPage] = useState({ offset: 0 });
  const rows = issues
    .slice(offset, offset + PAGE_SIZE)
    .map((issue) => applyDecision(issue, decisions));
  const page = { hasMore: offset + PAGE_SIZE < issues.length, totalCount: issues.length };
  if (issueCount === 0) return null;

  function renderMatchButton({ problem }: ImportIssue) {
    if (!problem?.match) return null;
    const decision = { ...problem.match, isSame: problem.code === 'possible-duplicate' };
    return (
      <Button
        variant="default"
        size="xs"
        onClick={() => onDecisionsChange?.(addDecision(decisions, decision))}
      >
        {t(decision.isSame ? 'importIssues.merge' : 'importIssues.keepApart')}
      </Button>
    );
  }

  const canDecide = onDecisionsChange && rows.some(({ problem }) => problem?.match);
  return (
    <>
      <SectionHeading>
        {t(issues.length < issueCount ? 'imports.truncatedIssues' : 'imports.issues', {
          shownCount: issues.length,
          issueCount,
        })}
      </SectionHeading>
      <DataTable
        rows={rows}
        renderActions={canDecide ? renderMatchButton : undefined}
        columns={[
          {
            header: t('imports.location'),
            renderCell: ({ location, severity }) => (
              <Group justify="space-between" gap="xs">
                {formatLocation(location, t)}
                <Badge color={SEVERITY_COLORS[severity]}>
                  {t(`imports.severities.${severity}`)}
                </Badge>
              </Group>
            ),
            renderDetail: ({ problem }) => problem?.recordLabel,
          },
          { header: t('imports.cause'), renderCell: (issue) => <CauseText {...issue} /> },
        ]}
      />
      <Pager offset={offset} rowCount={rows.length} page={page} onChange={setPage} />
    </>
  );
}
