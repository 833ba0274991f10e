import { readFile } from 'node:fs/promises';
import { isDeepStrictEqual } from 'node:util';
import { expect, it, onTestFinished, vi } from 'vitest';
import { listCompiledIntervals, listLibraryIntervals } from '../../../test/library-hours';
import { getTestDataPath } from '../../../test/test-data';
import { getWeeklySchedule, type OpenInterval } from '../compiled-hours';
import { parseOpeningHours } from './compile-hours';

interface HoursUsage {
  value: string;
  count: number;
}

const usages: HoursUsage[] = JSON.parse(
  await readFile(getTestDataPath('imports/opening-hours.json'), 'utf8'),
);

it('gives a weekly schedule for at least 97% of the objects in Budapest with opening hours', async () => {
  const countObjects = (entries: HoursUsage[]) =>
    entries.reduce((sum, { count }) => sum + count, 0);

  const understoodUsages = usages.filter(({ value }) => {
    const hours = parseOpeningHours(value);
    return hours && getWeeklySchedule(hours, Date.parse('2026-03-10T09:00:00Z'));
  });

  expect(countObjects(understoodUsages) / countObjects(usages)).toBeGreaterThanOrEqual(0.97);
});

it('gives the intervals of the opening_hours package for every value, over a year', () => {
  vi.stubEnv('TZ', 'UTC');
  onTestFinished(() => void vi.unstubAllEnvs());
  // In a common year the package takes "Feb 29" for 1 March.
  const period = [Date.parse('2026-03-02'), Date.parse('2027-03-01')] as const;

  const differingUsages = usages.filter(({ value }) => {
    // The package lets the next day's rule cut off the uncertain night after "19:00+".
    const isComparable = ({ isUncertain }: OpenInterval) => !isUncertain || !/\d\+/.test(value);
    const intervals = listCompiledIntervals(value, ...period)?.filter(isComparable);
    return (
      intervals &&
      !isDeepStrictEqual(intervals, listLibraryIntervals(value, ...period).filter(isComparable))
    );
  });

  expect(differingUsages.map(({ value }) => value)).toEqual([]);
});
