import { getFormatter } from '@guide/core/format';
import { expect, test } from 'vitest';
import { createCompactDateFormatter } from './compact-date-formatter';

const TIME_MS = Date.parse('2027-12-31T10:00+01:00');

test.each([
  ['2027-12-31T23:59+01:00', '23:59'],
  ['2027-12-30T23:59+01:00', '30 Dec 23:59'],
  ['2028-01-01T00:30+01:00', '1 Jan 2028 00:30'],
  ['2026-12-31T10:00+01:00', '31 Dec 2026 10:00'],
])('the deadline %s omits only the current Hungarian day and year', (timestamp, expected) => {
  const { formatDeadline } = createCompactDateFormatter(getFormatter('en'), TIME_MS);
  expect(formatDeadline(Date.parse(timestamp))).toBe(expected);
});

test.each([
  ['2027-12-31T23:00+01:00', 'dec. 31. (péntek) 20:00–23:00'],
  ['2028-01-01T00:30+01:00', 'dec. 31. 20:00 – 2028. jan. 1. 00:30'],
])('a period that ends at %s includes each of its dates once', (endAt, expected) => {
  const { formatPeriod } = createCompactDateFormatter(getFormatter('hu'), TIME_MS);
  expect(formatPeriod({ startAt: '2027-12-31T20:00+01:00', endAt })).toBe(expected);
});

test.each([
  ['2027-03-28T00:00+01:00', '2027-03-29T00:00+02:00', 'márc. 28. (vasárnap)'],
  ['2027-03-27T00:00+01:00', '2027-03-29T00:00+02:00', 'márc. 27. – márc. 28.'],
  ['2027-03-28T18:00+02:00', '2027-03-29T00:00+02:00', 'márc. 28. (vasárnap) 18:00'],
])('a period from %s until midnight shows no end time', (startAt, endAt, expected) => {
  const { formatPeriod } = createCompactDateFormatter(getFormatter('hu'), TIME_MS);
  expect(formatPeriod({ startAt, endAt })).toBe(expected);
});
