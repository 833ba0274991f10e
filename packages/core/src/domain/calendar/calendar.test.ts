import Holidays from 'date-holidays';
import { describe, expect, it } from 'vitest';
import { DAY_MS, formatTimestamp } from '../../lib/time';
import { getDayType, isUnverifiedSaturday } from './day-type';
import { isPublicHoliday } from './public-holidays';

function listDates(year: number): string[] {
  return Array.from({ length: 366 }, (_, dayIndex) =>
    formatTimestamp(Date.UTC(year, 0, 1) + dayIndex * DAY_MS).slice(0, 10),
  ).filter((isoDate) => isoDate.startsWith(String(year)));
}

describe('isPublicHoliday', () => {
  it('equals date-holidays on every day from 2020 to 2060, with 24 December from 2026', () => {
    const holidays = new Holidays('HU', { types: ['public'] });
    for (let year = 2020; year <= 2060; year += 1) {
      const expectedDates = new Set(
        holidays.getHolidays(year).map(({ date }) => date.slice(0, 10)),
      );
      if (year >= 2026) expectedDates.add(`${year}-12-24`);
      expect(new Set(listDates(year).filter(isPublicHoliday))).toEqual(expectedDates);
    }
  });
});

describe('getDayType', () => {
  const swappedDays = [
    { id: '2027-12-11', isWorkingDay: true },
    { id: '2026-08-08', isWorkingDay: false },
  ];

  it.each([
    ['a Monday', '2026-12-14', 'workingDay'],
    ['a Saturday', '2026-12-19', 'saturday'],
    ['a Sunday', '2026-12-20', 'restDay'],
    ['a holiday on a Saturday', '2026-12-26', 'restDay'],
    ['a swapped Saturday', '2026-01-10', 'workingDay'],
    ['a swapped Friday', '2026-08-21', 'restDay'],
    ['the Saturday of a repealed swap', '2026-12-12', 'saturday'],
    ['24 December', '2027-12-24', 'restDay'],
    ['an entered working Saturday', '2027-12-11', 'workingDay'],
    ['a built-in date that was overridden', '2026-08-08', 'restDay'],
  ])('classifies %s', (_, isoDate, expectedDayType) => {
    expect(getDayType(isoDate, swappedDays)).toBe(expectedDayType);
  });
});

describe('isUnverifiedSaturday', () => {
  it.each([
    ['no entry', [], true],
    ['one swapped day', [{ id: '2027-12-11', isWorkingDay: true }], true],
    ['a statement for another year', [{ id: '2028' }], true],
    ['a statement that the year is complete', [{ id: '2027' }], false],
  ])('with %s', (_, swappedDays, expected) => {
    expect(isUnverifiedSaturday('2027-01-09', swappedDays)).toBe(expected);
  });

  it('knows the built-in year', () => {
    expect(isUnverifiedSaturday('2026-12-12', [])).toBe(false);
  });
});
