import { readFile } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { getTestDataPath } from '../../../test/test-data';
import { parseOpeningHours } from './opening-hours';
import { getWeeklySchedule } from './weekly-schedule';

interface HoursUsage {
  value: string;
  count: number;
}

it('gives a weekly schedule for at least 97% of the objects in Budapest with opening hours', async () => {
  const usages: HoursUsage[] = JSON.parse(
    await readFile(getTestDataPath('imports/opening-hours.json'), 'utf8'),
  );
  const countObjects = (entries: HoursUsage[]) =>
    entries.reduce((sum, { count }) => sum + count, 0);

  const understoodUsages = usages.filter(({ value }) => {
    const hours = parseOpeningHours(value);
    return hours && getWeeklySchedule(hours, Date.parse('2026-03-10T09:00:00Z'));
  });

  expect(countObjects(understoodUsages) / countObjects(usages)).toBeGreaterThanOrEqual(0.97);
});
