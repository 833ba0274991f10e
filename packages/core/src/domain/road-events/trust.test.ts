import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS } from '../../lib/time';
import {
  getHourlyLimitDelayMs,
  hasLostReach,
  listActivitySignals,
  type MailboxAction,
} from './trust';

test('the hourly limit admits an action exactly when fewer than maxCount are under an hour old', () => {
  const limit = { kind: 'goneVote', maxCount: 3 } as const;
  fc.assert(
    fc.property(fc.array(fc.nat(HOUR_MS / 2)), (intervalsMs) => {
      const actions: MailboxAction[] = [];
      let nowMs = 0;
      for (const intervalMs of intervalsMs) {
        nowMs += intervalMs;
        const delayMs = getHourlyLimitDelayMs(actions, limit, nowMs);
        const recentActions = actions.filter(({ timeMs }) => timeMs > nowMs - HOUR_MS);
        expect(delayMs === 0).toBe(recentActions.length < limit.maxCount);
        expect(getHourlyLimitDelayMs(actions, limit, nowMs + delayMs)).toBe(0);
        if (delayMs === 0) actions.push({ kind: limit.kind, timeMs: nowMs });
      }
    }),
  );
});

test.each([
  [2, 0, false],
  [3, 0, true],
  [3, 9, true],
  [3, 10, false],
])(
  'hasLostReach with %i removed and %i confirmed reports is %s',
  (removedCount, confirmedCount, expected) => {
    expect(hasLostReach({ removedCount, confirmedCount })).toBe(expected);
  },
);

test.each([
  ['report', 9, 0, []],
  ['report', 10, 0, ['manyReports']],
  ['closure', 4, DAY_MS, []],
  ['closure', 5, DAY_MS, ['manyClosures']],
  ['goneVote', 2, 0, []],
  ['goneVote', 3, 0, ['newAccount']],
  ['goneVote', 10, DAY_MS, ['manyGoneVotes']],
] as const)(
  '%s, %i times from an account of age %i ms, raises %j',
  (kind, length, accountAgeMs, expected) => {
    const actions = Array.from({ length }, () => ({ kind, timeMs: 0 }));
    expect(listActivitySignals(actions, accountAgeMs, 0)).toEqual(expected);
    expect(listActivitySignals(actions, accountAgeMs, DAY_MS)).toEqual([]);
  },
);
