import { SECOND_MS } from '@guide/core/time';
import type { TFunction } from 'i18next';
import {
  CHECK_GROUPS,
  CHECKS,
  type CheckContext,
  type CheckName,
  type Finding,
  type GroupName,
} from './checks';
import { getFindingTraits, STATUSES, type FindingTraits, type Status } from './findings';

/** Android never answers a request for the voices while its speech engine hangs. */
const CHECK_TIMEOUT_MS = 5 * SECOND_MS;
const STATUS_SYMBOLS: Record<Status, string> = {
  failed: '✗',
  warning: '!',
  unknown: '?',
  passed: '✓',
};

export const GROUP_NAMES = Object.keys(CHECK_GROUPS) as GroupName[];

export interface CheckResult extends Finding, FindingTraits {
  name: CheckName;
}

async function runCheck(name: CheckName, context: CheckContext): Promise<CheckResult> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const outcome = await Promise.race([
    CHECKS[name](context).catch(() => 'unreadable' as const),
    new Promise<'unreadable'>((resolve) => {
      timer = setTimeout(() => resolve('unreadable'), CHECK_TIMEOUT_MS);
    }),
  ]);
  clearTimeout(timer);
  const finding = typeof outcome === 'string' ? { code: outcome } : outcome;
  return { name, ...finding, ...getFindingTraits(finding.code) };
}

/** Resolves to every check's result, the worst first. It sends no request and never rejects. */
export async function runSelfCheck(context: CheckContext): Promise<CheckResult[]> {
  // Only members receive push messages.
  const isMember = context.session.getUserId() !== null;
  const names = (Object.keys(CHECKS) as CheckName[]).filter((name) => isMember || name !== 'push');
  const results = await Promise.all(names.map((name) => runCheck(name, context)));
  return STATUSES.flatMap((status) => results.filter((result) => result.status === status));
}

/** Lists the results that lower a group's verdict. A setting that the app cannot read does not. */
export function listGroupProblems(results: CheckResult[], groupName: GroupName) {
  return results.flatMap(({ name, status }) =>
    name in CHECK_GROUPS[groupName] && (status === 'failed' || status === 'warning')
      ? { name, status }
      : [],
  );
}

/** Returns the worst status of a group. */
export function getVerdict(results: CheckResult[], groupName: GroupName) {
  return listGroupProblems(results, groupName).at(0)?.status ?? 'passed';
}

export function formatFinding({ code, values }: Finding, t: TFunction<'help'>): string {
  return t(`findings.${code}`, { replace: values });
}

export function formatResults(results: CheckResult[], t: TFunction<'help'>): string {
  return [
    ...GROUP_NAMES.map((name) => t(`verdicts.${name}.${getVerdict(results, name)}`)),
    '',
    ...results.map(
      (result) =>
        `${STATUS_SYMBOLS[result.status]} ${t(`checks.${result.name}`)}: ${formatFinding(result, t)}`,
    ),
  ].join('\n');
}
