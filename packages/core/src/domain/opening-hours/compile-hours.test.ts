import fc from 'fast-check';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { listCompiledIntervals, listLibraryIntervals } from '../../../test/library-hours';
import { DAY_MS } from '../../lib/time';
import { placeSchema } from '../places';
import { compileOpeningHours } from './compile-hours';

const YEAR_START_MS = Date.UTC(2026, 0, 1);

beforeAll(() => void vi.stubEnv('TZ', 'UTC'));
afterAll(() => void vi.unstubAllEnvs());

function expectLibraryIntervals(text: string, startMs: number, dayCount: number): void {
  const period = [startMs, startMs + dayCount * DAY_MS] as const;
  expect(listCompiledIntervals(text, ...period)).toEqual(listLibraryIntervals(text, ...period));
}

test.each([
  'Monday-Friday 8am-5pm',
  'Mo-Fr 08:00-18:00 || "by appointment, call; ring twice"',
  'Mo-We 10:00-19:00; Sa 11:00+',
  '12:00-21:15+',
  'Su-Th 18:00-01:00; Fr,Sa 18:00-28:00; PH off',
  'Apr 05-Sep 20: 08:00-21:00; Sep 21-Apr 04: 09:00-17:00',
  '2026 Jun,Aug 08:00-12:00; 2027 09:00-10:00',
  '24/7; Dec 24 14:00-24:00 off',
])('"%s" gives the intervals of the opening_hours package', (text) => {
  expectLibraryIntervals(text, YEAR_START_MS, 2 * 365);
});

test('any list of rules gives the intervals of the opening_hours package', () => {
  const selectOptional = (...texts: string[]) =>
    fc.oneof(fc.constant(''), fc.constantFrom(...texts));
  const rule = fc
    .tuple(
      selectOptional(
        'Apr-Sep',
        'Oct 15-Mar 14',
        'Dec 24-26,Jan 01',
        '2026 Jun 22-2027 Jan 10',
        'easter -2 days',
      ),
      selectOptional('week 01-53/2', 'week 10-30,40'),
      selectOptional('Mo-Fr', 'Fr-Mo', 'Tu,Th', 'Sa[1,3]', 'Mo,Su[-1]', 'Su,PH', 'PH'),
      fc.constantFrom(
        '08:00-12:00,13:00-17:30',
        '10:00-24:00',
        '00:00-24:00',
        'off',
        '11:00-14:00 off',
        '09:00-15:00 unknown',
        '07:00-09:00 open "bakery"',
        '16:00-20:00 "by appointment"',
      ),
    )
    .map((parts) => parts.filter(Boolean).join(' '));
  const laterRules = fc.array(fc.tuple(fc.constantFrom('; ', ', '), rule), { maxLength: 4 });

  fc.assert(
    fc.property(rule, laterRules, fc.noBias(fc.nat(700)), (firstRule, rules, dayIndex) => {
      const text = firstRule + rules.flat().join('');
      fc.pre(text.includes(':'));
      expectLibraryIntervals(text, YEAR_START_MS + dayIndex * DAY_MS, 60);
    }),
    { numRuns: 200 },
  );
});

test('a place keeps its compiled hours, unless they have a property of a later release', () => {
  const place = {
    id: 'a',
    category: 'shop',
    name: '',
    lat: 47,
    lon: 19,
    address: '',
    source: 'user',
  };
  const compiledHours = compileOpeningHours('Mo-Fr 08:00-16:00')!;
  const laterHours = { rules: [{ ...compiledHours.rules[0], schoolHolidays: true }] };

  expect(placeSchema.parse({ ...place, compiledHours })).toEqual({ ...place, compiledHours });
  expect(placeSchema.parse({ ...place, compiledHours: laterHours })).toEqual(place);
});
