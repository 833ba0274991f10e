import { describe, expect, it } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import { getFormatter, type Formatter } from './formatter';

const NEW_YEAR_IN_HUNGARY_MS = Date.parse('2026-12-31T23:05:00Z');

describe('getFormatter', () => {
  it.each<[keyof Formatter, number, string, string]>([
    ['formatPrice', 0, '0 Ft', '0 Ft'],
    ['formatPrice', 1200, '1 200 Ft', '1 200 Ft'],
    ['formatPrice', 1_234_567.5, '1 234 568 Ft', '1 234 568 Ft'],
    ['formatDistance', 84, '80 m', '80 m'],
    ['formatDistance', 996, '1.0 km', '1,0 km'],
    ['formatDistance', 9960, '10 km', '10 km'],
    ['formatDuration', 59_000, '0 min', '0 perc'],
    ['formatDuration', -HOUR_MS, '0 min', '0 perc'],
    ['formatDuration', 65 * MINUTE_MS, '1 h 5 min', '1 óra 5 perc'],
    ['formatDuration', 2 * HOUR_MS, '2 h', '2 óra'],
    ['formatDuration', DAY_MS + 190 * MINUTE_MS, '1 d 3 h', '1 nap 3 óra'],
    ['formatAge', -5000, 'just now', 'épp most'],
    ['formatAge', 5 * MINUTE_MS, '5 min ago', '5 perce'],
    ['formatAge', 150 * MINUTE_MS, '2 h ago', '2 órája'],
    ['formatAge', 3 * DAY_MS, '3 d ago', '3 napja'],
    ['formatDateTime', NEW_YEAR_IN_HUNGARY_MS, '1 Jan 2027 00:05', '2027. jan. 1. 00:05'],
    ['formatWeekday', NEW_YEAR_IN_HUNGARY_MS, 'Friday', 'péntek'],
  ])('%s(%d) is "%s" and "%s"', (method, value, expectedEnglish, expectedHungarian) => {
    const texts = (['en', 'hu'] as const).map((language) =>
      getFormatter(language)[method](value).replaceAll('\u00a0', ' '),
    );

    expect(texts).toEqual([expectedEnglish, expectedHungarian]);
  });

  it('uses no-break spaces in a price', () => {
    expect(getFormatter('hu').formatPrice(1200)).toBe('1\u00a0200\u00a0Ft');
  });
});
