import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { fromLocalTimeMs, toLocalTimeMs } from './local-time';

describe('toLocalTimeMs', () => {
  it('matches the time zone database', () => {
    const format = new Intl.DateTimeFormat('sv', {
      timeZone: 'Europe/Budapest',
      dateStyle: 'short',
      timeStyle: 'medium',
    });
    const dateArbitrary = fc.date({
      min: new Date('2000-01-01'),
      max: new Date('2037-01-01'),
      noInvalidDate: true,
    });
    fc.assert(
      fc.property(dateArbitrary, (date) => {
        const localText = new Date(toLocalTimeMs(date.getTime())).toISOString().slice(0, 19);
        expect(localText.replace('T', ' ')).toBe(format.format(date));
      }),
    );
  });
});

describe('fromLocalTimeMs', () => {
  it.each([
    ['winter time', '2026-01-15T00:30', '2026-01-14T23:30'],
    ['summer time', '2026-07-15T12:00', '2026-07-15T10:00'],
    ['the skipped hour', '2026-03-29T02:30', '2026-03-29T01:30'],
    ['the hour after it', '2026-03-29T03:00', '2026-03-29T01:00'],
    ['the repeated hour', '2026-10-25T02:30', '2026-10-25T00:30'],
    ['the hour after that', '2026-10-25T03:00', '2026-10-25T02:00'],
  ])('converts %s', (_, localTime, utcTime) => {
    expect(fromLocalTimeMs(Date.parse(`${localTime}Z`))).toBe(Date.parse(`${utcTime}Z`));
  });
});
