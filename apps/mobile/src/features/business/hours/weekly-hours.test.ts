import { getOpeningHours } from '@guide/core/compiled-hours';
import { parseOpeningHours } from '@guide/core/opening-hours';
import { DAY_MS, fromLocalTimeMs, HOUR_MS } from '@guide/core/time';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  compileWeeklyHours,
  convertToAfternoon,
  formatWeeklyHours,
  parsePeriod,
  parseTime,
  parseWeeklyHours,
  WEEKDAYS,
} from './weekly-hours';

/** The week that starts here has no public holiday and no change of UTC offset. */
const MONDAY_MS = Date.UTC(2026, 1, 2);

it.each([
  ['9', '09:00'],
  ['930', '09:30'],
  ['1730', '17:30'],
  [' 9,30 ', '09:30'],
  ['24', '24:00'],
  ['24:01', null],
  ['9:5', null],
  ['12:60', null],
  ['', null],
])('parses the typed time %j as %j', (text, expected) => {
  expect(parseTime(text)).toBe(expected);
});

it.each([
  ['Mo-Fr 10:00-19:00; Sa 10:00-14:00; PH off', 'Mo-Fr 10:00-19:00; Sa 10:00-14:00; PH off'],
  [
    'Mo-Su 8:00-12:00, 13:00-00:00; We,Su off',
    'Mo-Tu 08:00-12:00,13:00-24:00; Th-Sa 08:00-12:00,13:00-24:00',
  ],
  ['24/7', 'Mo-Su 00:00-24:00; PH 00:00-24:00'],
])('parses %j as a weekly schedule', (text, expected) => {
  expect(formatWeeklyHours(parseWeeklyHours(text)!)).toBe(expected);
});

it.each([
  'Apr-Oct Mo-Fr 10:00-18:00',
  'Mo-Fr 10:00-18:00 "by appointment"',
  'Mo-Fr 08:00-12:00, We 14:00-16:00',
  'Sa[1] 08:00-12:00',
  'Hívjon minket',
])('rejects %j as a weekly schedule', (text) => {
  expect(parseWeeklyHours(text)).toBeNull();
});

it.each([
  ['9:00-5:00', '09:00-17:00'],
  ['8:30-1:30', '08:30-13:30'],
  ['9:00-12:00,1:00-5:00', '09:00-12:00,13:00-17:00'],
  ['18:00-12:00', '18:00-24:00'],
  ['18:00-2:00', '18:00-02:00'],
  ['3:00-11:00', '03:00-11:00'],
])('reads %s on a 12-hour clock as %s', (text, expected) => {
  const Mo = convertToAfternoon(parseWeeklyHours(`Mo ${text}`)!.Mo!);
  expect(formatWeeklyHours({ Mo })).toBe(`Mo ${expected}`);
});

it.each([
  'Mo-Fr 08:00-12:00,13:00-17:00; Sa 10:00-14:00',
  'Mo-Th 18:00-02:00, Fr-Su 20:00-05:00; PH off',
  'Mo-Su 00:00-24:00; PH 10:00-14:00',
])('compiles %j as the server does, for a whole year', (text) => {
  const range = [MONDAY_MS, MONDAY_MS + 365 * DAY_MS] as const;
  const compiledHours = compileWeeklyHours(parseWeeklyHours(text)!);
  expect(getOpeningHours({ compiledHours })!.getIntervals(...range)).toEqual(
    parseOpeningHours(text)!.getIntervals(...range),
  );
});

it('formatted text round-trips, and evaluates to open at exactly the entered hours', () => {
  const dayArbitrary = fc.option(
    fc.record({
      startHour: fc.integer({ min: 0, max: 23 }),
      hourCount: fc.integer({ min: 1, max: 23 }),
    }),
  );
  const weekArbitrary = fc
    .array(dayArbitrary, { minLength: 7, maxLength: 7 })
    .filter((days) => days.some(Boolean));

  fc.assert(
    fc.property(weekArbitrary, (days) => {
      const hours = Object.fromEntries(
        days.flatMap((day, index) =>
          day
            ? [
                [
                  WEEKDAYS[index],
                  [parsePeriod(`${day.startHour}`, `${(day.startHour + day.hourCount) % 24}`)],
                ],
              ]
            : [],
        ),
      );
      const text = formatWeeklyHours(hours);
      expect(parseWeeklyHours(text)).toEqual(hours);

      const openingHours = parseOpeningHours(text)!;
      const weekMs = 7 * DAY_MS;
      for (let offsetMs = HOUR_MS / 2; offsetMs < weekMs; offsetMs += HOUR_MS) {
        const isExpectedOpen = days.some(
          (day, index) =>
            day &&
            (offsetMs + weekMs - index * DAY_MS - day.startHour * HOUR_MS) % weekMs <
              day.hourCount * HOUR_MS,
        );
        expect(openingHours.getState(fromLocalTimeMs(MONDAY_MS + offsetMs)) === 'open', text).toBe(
          isExpectedOpen,
        );
      }
    }),
    { seed: 7, numRuns: 40 },
  );
});
