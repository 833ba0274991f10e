import { expect, test } from 'vitest';
import { isNight } from './is-night';

test.each([
  ['2026-12-21T00:10+01:00', true],
  ['2026-12-21T07:20+01:00', true],
  ['2026-12-21T07:40+01:00', false],
  ['2026-12-21T15:45+01:00', false],
  ['2026-12-21T16:05+01:00', true],
  ['2026-06-21T20:35+02:00', false],
  ['2026-06-21T20:55+02:00', true],
])('in Budapest at %s, isNight is %s', (timestamp, expected) => {
  expect(isNight({ lat: 47.5, lon: 19.05 }, Date.parse(timestamp))).toBe(expected);
});
