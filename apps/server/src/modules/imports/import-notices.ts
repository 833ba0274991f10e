import { parseIssueLocation, type ImportIssue } from '@guide/core/contracts/import-issues';
import type { ImportNotice } from '../../infrastructure/importer';
import { quoteValue, truncateValue } from './parsing/errors';

function formatNotice(notice: ImportNotice<unknown>): string {
  const label = quoteValue(notice.label);
  switch (notice.code) {
    case 'doubtful-match':
      return `doubtful match: ${quoteValue(notice.recordLabel)} merged into ${label}, ${notice.distanceMeters} m away`;
    case 'possible-duplicate':
      return `possible duplicate: ${quoteValue(notice.recordLabel)} kept apart from ${label}, ${notice.distanceMeters} m away`;
    case 'edit-kept':
      return `${notice.field} of ${label} stays as a moderator or owner edited it`;
    case 'removal-kept':
      return `${label} stays removed, as a moderator left it`;
    case 'unlisted-record-kept':
      return `${label} is no longer listed, but stays because a moderator or owner edited it`;
  }
}

export function convertNoticeToIssue(
  notice: ImportNotice<unknown>,
  location = 'file',
): ImportIssue {
  const { label, record, ...problem } = notice;
  if ('recordLabel' in problem) problem.recordLabel = truncateValue(problem.recordLabel);
  return {
    severity: 'warning',
    location,
    message: formatNotice(notice),
    problem: { ...problem, value: truncateValue(label) },
  };
}

/** Sorts by sheet and row. Issues of the whole file come first. */
export function sortIssues(issues: readonly ImportIssue[]): ImportIssue[] {
  return issues
    .map((issue) => ({ issue, ...parseIssueLocation(issue.location) }))
    .sort(
      (first, second) =>
        (first.sheetName ?? '').localeCompare(second.sheetName ?? '') ||
        first.number - second.number,
    )
    .map(({ issue }) => issue);
}
