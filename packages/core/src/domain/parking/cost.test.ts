import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { MINUTE_MS } from '../../lib/time';
import { quoteSession, quoteStay } from './cost';
import { findOperatorEnd } from './operator-end';
import { getPaymentState } from './paid-time';
import type { Tariff } from './parking-zone';
import { parseEndTimeMs } from './planned-end';

const SWAPPED_DAYS = [
  { id: '2026-12-12', isWorkingDay: true },
  { id: '2026-12-24', isWorkingDay: false },
  { id: '2027' },
];

/** 10 Ft a minute. */
const WORKING_DAY_TARIFF: Tariff = {
  tariffPerHour: 600,
  billingIncrementMinutes: 1,
  paidPeriods: [{ dayType: 'workingDay', startMinute: 8 * 60, endMinute: 18 * 60 }],
};

function estimateBetween(tariff: Tariff, startAt: string, endAt: string): number {
  const interval = { startMs: Date.parse(startAt), endMs: Date.parse(endAt) };
  return quoteStay(tariff, interval, SWAPPED_DAYS).cost;
}

function createRestDayTariff(startHour: number, endHour: number): Tariff {
  return {
    ...WORKING_DAY_TARIFF,
    paidPeriods: [{ dayType: 'restDay', startMinute: startHour * 60, endMinute: endHour * 60 }],
  };
}

afterEach(() => {
  vi.unstubAllEnvs();
});

describe('quoteStay', () => {
  it('is ceil(minutes / 15) * tariffPerHour / 4 by default', () => {
    fc.assert(
      fc.property(fc.nat(3000 * MINUTE_MS), fc.nat(2000), (durationMs, tariffPerHour) => {
        const expectedCost = (Math.ceil(durationMs / MINUTE_MS / 15) * tariffPerHour) / 4;
        expect(quoteStay({ tariffPerHour }, { startMs: 0, endMs: durationMs }, []).cost).toBe(
          Math.round(expectedCost),
        );
      }),
    );
  });

  it.each([
    [5, 200],
    [16, 213],
    [20, 267],
    [61, 813],
    [180, 2400],
  ])('bills %i minutes in a per-minute zone as %i Ft', (minutes, expectedCost) => {
    const tariff = { tariffPerHour: 800, billingIncrementMinutes: 1 };
    expect(quoteStay(tariff, { startMs: 0, endMs: minutes * MINUTE_MS }, []).cost).toBe(
      expectedCost,
    );
  });

  describe.each(['Europe/Budapest', 'America/Los_Angeles', 'Pacific/Auckland'])(
    'in the device time zone %s',
    (timeZone) => {
      it.each([
        ['an evening and a night', '2027-01-06T17:30+01:00', '2027-01-07T07:30+01:00', 300],
        ['a time after the paid hours', '2027-01-06T18:00+01:00', '2027-01-06T23:00+01:00', 0],
        ['a weekend', '2027-01-08T17:00+01:00', '2027-01-11T09:00+01:00', 1200],
        ['a national holiday', '2027-03-15T10:00+01:00', '2027-03-15T11:00+01:00', 0],
        ['Good Friday', '2027-03-26T10:00+01:00', '2027-03-26T11:00+01:00', 0],
        ['a swapped Saturday', '2026-12-12T10:00+01:00', '2026-12-12T11:00+01:00', 600],
        ['a swapped rest day', '2026-12-24T10:00+01:00', '2026-12-24T11:00+01:00', 0],
        ['the start of summer time', '2026-03-27T17:00+01:00', '2026-03-30T08:30+02:00', 900],
        ['the end of summer time', '2027-10-29T17:00+02:00', '2027-11-02T08:30+01:00', 900],
      ])('counts the paid minutes of %s', (_, startAt, endAt, expectedCost) => {
        vi.stubEnv('TZ', timeZone);
        expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timeZone);
        expect(estimateBetween(WORKING_DAY_TARIFF, startAt, endAt)).toBe(expectedCost);
      });
    },
  );

  it.each([
    ['2026-03-28T12:00+01:00', '2026-03-30T12:00+02:00', 23],
    ['2026-10-24T12:00+02:00', '2026-10-26T12:00+01:00', 25],
  ])('bills the Sunday between %s and %s as %i hours', (startAt, endAt, hourCount) => {
    expect(estimateBetween(createRestDayTariff(0, 24), startAt, endAt)).toBe(hourCount * 600);
    expect(estimateBetween(createRestDayTariff(8, 18), startAt, endAt)).toBe(6000);
  });

  it('counts overlapping periods once', () => {
    const tariff: Tariff = {
      tariffPerHour: 600,
      paidPeriods: [
        { dayType: 'workingDay', startMinute: 540, endMinute: 660 },
        { dayType: 'workingDay', startMinute: 480, endMinute: 600 },
      ],
    };
    expect(estimateBetween(tariff, '2027-01-06T00:00Z', '2027-01-06T20:00Z')).toBe(1800);
  });
});

const TIMETABLE_TARIFF: Tariff = {
  ...WORKING_DAY_TARIFF,
  unknownDayTypes: ['saturday', 'restDay'],
};

describe('quoteSession', () => {
  it.each([
    [
      'a day in a zone with a limit',
      { ...WORKING_DAY_TARIFF, maxMinutes: 180 },
      '01-06T10:00',
      '01-07T10:04',
      1800,
      false,
    ],
    ['a day past the paid hours', WORKING_DAY_TARIFF, '01-06T17:00', '01-07T16:56', 600, false],
    ['a known evening', TIMETABLE_TARIFF, '01-08T17:00', '01-08T21:00', 600, false],
    ['an unknown Sunday', TIMETABLE_TARIFF, '01-10T03:00', '01-10T06:00', 1800, true],
    ['an unpaid Sunday', WORKING_DAY_TARIFF, '01-10T03:00', '01-10T06:00', 0, false],
    [
      'a Saturday that may be a working day',
      WORKING_DAY_TARIFF,
      '01-09T07:00',
      '01-09T09:00',
      600,
      true,
    ],
  ])('quotes %s', (_, tariff, start, end, cost, isUpperBound) => {
    const [startMs, endMs] = [start, end].map((time) => Date.parse(`2027-${time}+01:00`));
    expect(quoteSession(tariff, { startMs, endMs }, [])).toEqual({ cost, isUpperBound });
  });

  it('bounds the cost of every tariff that agrees with the known day types', () => {
    const minutes = fc.uniqueArray(fc.nat(1440), { minLength: 2, maxLength: 2 });
    const offsetMs = fc.nat(72 * 60 * MINUTE_MS);
    fc.assert(
      fc.property(minutes, offsetMs, offsetMs, (values, startOffsetMs, durationMs) => {
        const period = { startMinute: Math.min(...values), endMinute: Math.max(...values) };
        const paidPeriods = WORKING_DAY_TARIFF.paidPeriods!.concat({
          dayType: 'restDay',
          ...period,
        });
        const startMs = Date.parse('2027-01-08T12:00Z') + startOffsetMs;
        const getCost = (tariff: Tariff) =>
          quoteSession(tariff, { startMs, endMs: startMs + durationMs }, SWAPPED_DAYS).cost;
        expect(getCost(TIMETABLE_TARIFF)).toBeGreaterThanOrEqual(
          getCost({ ...WORKING_DAY_TARIFF, paidPeriods }),
        );
      }),
    );
  });
});

describe('getPaymentState', () => {
  it.each([
    ['01-08T17:59', 'paid', '01-08T18:00', 'unpaid', WORKING_DAY_TARIFF],
    ['01-08T18:00', 'unpaid', '01-11T08:00', 'paid', WORKING_DAY_TARIFF],
    ['12-24T10:00', 'unpaid', '12-27T08:00', 'paid', WORKING_DAY_TARIFF],
    ['01-08T18:00', 'unpaid', '01-09T00:00', 'unknown', TIMETABLE_TARIFF],
    ['01-10T03:00', 'unknown', '01-11T00:00', 'unpaid', TIMETABLE_TARIFF],
  ])('at %s is %s until %s, and then %s', (time, status, end, nextStatus, tariff) => {
    const [timeMs, endMs] = [time, end].map((text) => Date.parse(`2027-${text}+01:00`));
    expect(getPaymentState(tariff, timeMs, SWAPPED_DAYS)).toEqual({ status, endMs, nextStatus });
  });

  it('is never unpaid without paidPeriods', () => {
    expect(getPaymentState({}, 0, [])).toMatchObject({ status: 'unknown', endMs: Infinity });
  });
});

describe('findOperatorEnd', () => {
  it.each([
    ['2027-01-06T10:00+01:00', '2027-01-06T13:00+01:00', 'timeLimit'],
    ['2027-01-06T17:00+01:00', '2027-01-06T18:00+01:00', 'paidPeriodEnd'],
    ['2027-01-08T22:00+01:00', '2027-01-11T11:00+01:00', 'timeLimit'],
  ])('ends a session from %s at %s', (startAt, expectedEndAt, reason) => {
    const tariff = { ...WORKING_DAY_TARIFF, maxMinutes: 180 };
    expect(findOperatorEnd(tariff, Date.parse(startAt), SWAPPED_DAYS)).toEqual({
      timeMs: Date.parse(expectedEndAt),
      reason,
    });
  });

  it('treats a Saturday as a working day until the swapped days of its year are known', () => {
    const tariff = { ...WORKING_DAY_TARIFF, maxMinutes: 180 };
    const startMs = Date.parse('2027-01-09T10:00+01:00');
    const incompleteDays = [{ id: '2027-12-11', isWorkingDay: true }];
    expect(findOperatorEnd(tariff, startMs, incompleteDays).timeMs).toBe(
      Date.parse('2027-01-09T13:00+01:00'),
    );
    expect(findOperatorEnd(tariff, startMs, SWAPPED_DAYS).timeMs).toBe(
      Date.parse('2027-01-11T11:00+01:00'),
    );
  });

  it('returns null without paidPeriods when a rule states that there is no limit', () => {
    expect(findOperatorEnd({ tariffPerHour: 600, maxMinutes: null }, 0, [])).toBeNull();
  });

  it('returns usualLimit without paidPeriods and maxMinutes', () => {
    expect(findOperatorEnd({ tariffPerHour: 600 }, 0, [])).toEqual({
      timeMs: 180 * MINUTE_MS,
      reason: 'usualLimit',
    });
  });
});

describe('parseEndTimeMs', () => {
  const timeMs = Date.parse('2027-03-27T12:00+01:00');

  it.each([
    ['14:30', '2027-03-27T14:30+01:00'],
    ['1430', '2027-03-27T14:30+01:00'],
    ['930', '2027-03-28T09:30+02:00'],
  ])('parses %s as %s', (text, expectedEndAt) => {
    expect(parseEndTimeMs(text, timeMs)).toBe(Date.parse(expectedEndAt));
  });

  it.each(['', '14', '24:00', '12:60', '12:00', '11:56'])('rejects %j', (text) => {
    expect(parseEndTimeMs(text, timeMs)).toBeNull();
  });
});
