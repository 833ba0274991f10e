import { getFormatter } from '@guide/core/format';
import { expect, it } from 'vitest';
import { createI18n } from '../../i18n/create-i18n';
import { createEventDateFormatter } from './event-dates';

const t = (await createI18n('hu')).getFixedT(null, 'places');
// It is still 7 January in UTC.
const timeMs = Date.parse('2027-01-08T00:30+01:00');
const { formatLastDay, summarizeEventPeriod } = createEventDateFormatter(
  getFormatter('hu'),
  t,
  timeMs,
);
const createPeriod = (start: string, end: string) => ({
  startAt: `2027-01-${start}+01:00`,
  endAt: `2027-01-${end}+01:00`,
});

it.each([
  ['08T19:00', '08T21:00', 'Ma 19:00–21:00'],
  ['09T00:00', '10T00:00', 'Holnap'],
  ['10T09:00', '10T15:00', 'jan. 10. (vasárnap) 09:00–15:00'],
  ['05T10:00', '11T00:00', 'Utolsó nap: jan. 10.'],
  ['07T22:00', '08T02:00', 'jan. 7. 22:00 – jan. 8. 02:00'],
])('summarizes the event from %s to %s as "%s"', (start, end, expected) => {
  expect(summarizeEventPeriod(createPeriod(start, end))).toBe(expected);
});

it('names only the weekday with omitsDate', () => {
  expect(summarizeEventPeriod(createPeriod('10T09:00', '10T15:00'), { omitsDate: true })).toBe(
    'Vasárnap 09:00–15:00',
  );
});

it('counts an end at midnight as the day before it', () => {
  expect(formatLastDay(Date.parse('2027-01-09T00:00+01:00'))).toBe('Utolsó nap: ma');
});
