import { describe, expect, it } from 'vitest';
import { createTestSession, createTestZone } from '../../../test/parking-fixtures';
import { formatTimestamp, MINUTE_MS } from '../../lib/time';
import type { ParkingSession } from './parking-session';
import type { Tariff } from './parking-zone';
import { getEndPushTimeMs, planReminders, REMINDER_KEYS } from './reminders';

const FRIDAY_MS = Date.parse('2027-01-08T17:00+01:00');

function createPlannedSession(minutes: number | null, tariff: Partial<Tariff> = {}) {
  return createTestSession(FRIDAY_MS, {
    zone: createTestZone(tariff),
    plannedEndAt: minutes === null ? null : formatTimestamp(FRIDAY_MS + minutes * MINUTE_MS),
  });
}

function formatPlan(session: ParkingSession): string {
  return planReminders(session, [])
    .sort((first, second) => first.triggerTimeMs - second.triggerTimeMs)
    .map(({ type, triggerTimeMs }) => `${type} ${(triggerTimeMs - FRIDAY_MS) / MINUTE_MS}`)
    .join(', ');
}

describe('planReminders', () => {
  it('warns before the planned end, and repeats until STOP is sent', () => {
    expect(formatPlan(createPlannedSession(20))).toBe(
      'endWarning 15, end 20, overdue 25, overdue 35, overdue 50, overdue 80, overdue 140, usualLimitWarning 165',
    );
  });

  it('plans only a verification reminder after an automatic stop', () => {
    const session = { ...createPlannedSession(20, { maxMinutes: 180 }), isStopAutomatic: true };
    expect(formatPlan(session)).toBe('automaticStopWarning 15, automaticStopCheck 21');
    expect(getEndPushTimeMs(session)).toBeNull();
  });

  it('warns before the time limit without a planned end', () => {
    expect(formatPlan(createPlannedSession(null, { maxMinutes: 180 }))).toBe(
      'limitWarning 165, limitReached 180',
    );
  });

  it('warns before the paid hours resume on Monday', () => {
    const session = createPlannedSession(null, {
      paidPeriods: [{ dayType: 'workingDay', startMinute: 480, endMinute: 1080 }],
    });
    const expectedPlan = [
      { type: 'paidPeriodWarning', triggerTimeMs: Date.parse('2027-01-11T07:45+01:00') },
    ];
    const planAfterStop = (endAt: string) =>
      planReminders({ ...session, state: 'ended', endAt }, []);

    expect(planReminders(session, [])).toMatchObject(expectedPlan);
    expect(planAfterStop('2027-01-08T19:00+01:00')).toMatchObject(expectedPlan);
    expect(planAfterStop('2027-01-08T17:30+01:00')).toEqual([]);
  });

  it('warns before usualLimit in a zone without paidPeriods and maxMinutes', () => {
    expect(formatPlan(createPlannedSession(null))).toBe('usualLimitWarning 165');
  });

  it('warns before usualLimit within known paid hours, unless a rule states that there is no limit', () => {
    const paidPeriods = [{ dayType: 'workingDay', startMinute: 480, endMinute: 1320 } as const];
    expect(formatPlan(createPlannedSession(null, { paidPeriods }))).toContain(
      'usualLimitWarning 165',
    );
    expect(formatPlan(createPlannedSession(null, { paidPeriods, maxMinutes: null }))).not.toContain(
      'usualLimitWarning',
    );
  });

  it('plans no duplicate warning', () => {
    for (let minutes = 1; minutes <= 240; minutes += 1) {
      const session = createPlannedSession(minutes, { maxMinutes: 180 });
      const reminders = planReminders(session, []);
      const endReminders = reminders.filter(({ type }) => !type.startsWith('limit'));

      expect(new Set(reminders.map(({ triggerTimeMs }) => triggerTimeMs)).size).toBe(
        reminders.length,
      );
      expect(endReminders.map(({ triggerTimeMs }) => triggerTimeMs)).not.toContain(
        getEndPushTimeMs(session),
      );
      expect(REMINDER_KEYS).toEqual(expect.arrayContaining(reminders.map(({ key }) => key)));
    }
  });

  it.each(['ended', 'failed'] as const)('plans nothing for a session that has %s', (state) => {
    expect(formatPlan({ ...createPlannedSession(20, { maxMinutes: 180 }), state })).toBe('');
  });
});
