import { afterAll, assert, beforeAll, describe, expect, it, vi } from 'vitest';
import { DAY_MS, fromLocalTimeMs } from '../../lib/time';
import { isPublicHoliday } from '../calendar';
import { getWeeklySchedule, type OpeningHours } from '../compiled-hours';
import { parseOpeningHours } from './compile-hours';

function parseLocalTime(localTime: string): number {
  return fromLocalTimeMs(Date.parse(`${localTime}Z`));
}

function parseValidHours(text: string): OpeningHours {
  const hours = parseOpeningHours(text);
  assert(hours, `expected "${text}" to parse`);
  return hours;
}

function formatWeek(text: string, localTime: string): string[] {
  return getWeeklySchedule(parseValidHours(text), parseLocalTime(localTime)).map(({ periods }) =>
    periods
      .map(
        ({ startTime, endTime, isUncertain }) => `${startTime}-${endTime}${isUncertain ? '?' : ''}`,
      )
      .join(),
  );
}

describe.each(['Europe/Budapest', 'America/Los_Angeles', 'Asia/Tokyo'])(
  'in the device time zone %s',
  (timeZone) => {
    beforeAll(() => void vi.stubEnv('TZ', timeZone));
    afterAll(() => void vi.unstubAllEnvs());

    // 2026-03-10 is a Tuesday. 2026-10-23 is a Friday and a public holiday.
    it.each([
      ['Mo-Fr 08:00-20:00', '2026-03-10T08:00', 'open', '2026-03-10T20:00'],
      ['Mo-Fr 08:00-20:00', '2026-03-10T19:59:30', 'open', '2026-03-10T20:00'],
      ['Mo-Fr 08:00-20:00', '2026-03-10T20:00', 'closed', '2026-03-11T08:00'],
      ['Mo-Fr 08:00-20:00', '2026-03-28T12:00', 'closed', '2026-03-30T08:00'],
      ['Tu 18:00-02:00', '2026-03-11T01:00', 'open', '2026-03-11T02:00'],
      ['Tu 18:00-02:00; We 12:00-22:00', '2026-03-10T23:00', 'open', '2026-03-11T02:00'],
      ['Tu 18:00-02:00; We 12:00-22:00', '2026-03-11T01:59', 'open', '2026-03-11T02:00'],
      ['Tu 18:00-02:00; We 12:00-22:00', '2026-03-11T02:00', 'closed', '2026-03-11T12:00'],
      ['Mo 18:00-02:00; Tu 18:00-24:00', '2026-03-11T01:00', 'closed', '2026-03-16T18:00'],
      ['18:00-02:00; PH off', '2026-10-23T01:00', 'open', '2026-10-23T02:00'],
      ['18:00-02:00; PH off', '2026-10-24T01:00', 'closed', '2026-10-24T18:00'],
      ['Mo-Su 18:00-02:00; Tu off', '2026-03-11T01:00', 'closed', '2026-03-11T18:00'],
      ['Mo-Su 18:00-04:00; Tu 18:00-02:00', '2026-03-11T03:00', 'closed', '2026-03-11T18:00'],
      ['18:00-04:00; We 02:00-04:00 off', '2026-03-11T01:00', 'open', '2026-03-11T02:00'],
      ['Nov 01-Feb 29 08:00-16:00', '2027-03-01T12:00', 'closed', null],
      // Clocks in Los Angeles skip this hour.
      ['24/7', '2026-03-08T02:30', 'open', null],
      ['0-24', '2026-10-23T12:00', 'open', null],
      ['hétfő-péntek 8-16', '2026-03-10T10:00', 'open', '2026-03-10T16:00'],
      ['24/7', '2026-10-23T03:00:30', 'open', null],
      ['May-Sep 10:00-18:00', '2026-03-10T12:00', 'closed', null],
      ['Mo-Fr 08:00-20:00; PH off', '2026-10-23T12:00', 'closed', '2026-10-26T08:00'],
      ['Mo-Fr 08:00-20:00; PH 09:00-13:00', '2026-10-23T12:00', 'open', '2026-10-23T13:00'],
      ['Mo-Fr 08:00-20:00', '2026-10-23T12:00', 'unknown', null],
      ['Mo-Fr 08:00-20:00 "by appointment"', '2026-03-10T12:00', 'unknown', null],
    ])('"%s" at %s is %s until %s', (text, localTime, state, changeTime) => {
      const hours = parseValidHours(text);
      const timestampMs = parseLocalTime(localTime);

      expect(hours.getStatus(timestampMs)).toEqual({
        state,
        changeMs: changeTime && parseLocalTime(changeTime),
      });
      expect(hours.getState(timestampMs)).toBe(state);
    });

    it('lists a week from today, with each night under the day on which it starts', () => {
      expect(
        formatWeek(
          'Mo 20:00-02:00; We 08:00-12:00,13:00-17:00; Fr 09:00-15:00; Sa 18:00-24:00',
          '2026-10-20T01:00',
        ),
      ).toEqual([
        '',
        '08:00-12:00,13:00-17:00',
        '',
        '09:00-15:00?',
        '18:00-24:00',
        '',
        '20:00-02:00',
      ]);
      expect(formatWeek('24/7', '2026-10-22T12:00')).toEqual(Array(7).fill('00:00-24:00'));
    });
  },
);

describe('parseOpeningHours', () => {
  it.each([
    '',
    'hívjon minket',
    '"by appointment"',
    'Mo-Fr',
    '2026',
    'sunrise-sunset',
    'Mo-Fr 08:00-16:00; SH off',
    '2026 Nov-Feb 08:00-16:00',
    'Mo 08:00-',
    'H-Sz 8-16',
    '04.01-10.31 9-18',
    '05.15-09.15, 10-18',
    'H-V 05.01-09.30 10-18',
    '11.01-03.31 zárva',
    '10-18 H-P',
    'H-P 9-5',
    'V zárva',
    'Zárva: H, K, Sze-V 10-18',
    'H-P 8-12, Sze 14-18',
    'H-P 8-16, Szo 8-14, 12-13 zárva',
    'H-P 8-16, Szo',
    'H-P 8-16, nyáron 8-20',
  ])('leaves "%s" as text', (text) => {
    expect(parseOpeningHours(text)).toBeNull();
  });

  it.each([
    ['H-P 8-18, Szo 9-13', 'Mo-Fr 08:00-18:00; Sa 09:00-13:00'],
    [
      'H–Cs: 7.30 – 20.00; P,Szo: 9:00-12, 13-15; V: zárva',
      'Mo-Th 07:30-20:00; Fr,Sa 09:00-12:00,13:00-15:00',
    ],
    ['Hétköznap 8-16 hétvégén 10-02', 'Mo-Fr 08:00-16:00, Sa-Su 10:00-02:00'],
    ['minden nap 6-22, vasárnap 8-12, ünnepnap zárva', '06:00-22:00; Su 08:00-12:00; PH off'],
    ['Non-stop', '24/7'],
    ['Zárva: H, K-V 10-18', 'Tu-Su 10:00-18:00'],
    ['Nyitva: 10-18, szünnap: hétfő, kedd', 'We-Su 10:00-18:00'],
    ['8-16 zárva: V', 'Mo-Sa 08:00-16:00'],
    ['H zárva K-V 10-18', 'Tu-Su 10:00-18:00'],
    ['H-P 8-16, 12-13 zárva', 'Mo-Fr 08:00-12:00,13:00-16:00'],
    ['H-P 8-16, 12.00-12.30 zárva, Szo 8-14', 'Mo-Fr 08:00-12:00,12:30-16:00; Sa 08:00-14:00'],
    ['H-P 8-16, ebédszünet: 12-13', 'Mo-Fr 08:00-12:00,13:00-16:00'],
    ['H-P 8.30-12.30 13.30-17.00', 'Mo-Fr 08:30-12:30,13:30-17:00'],
    ['V zárva, Szo 8-12, naponta 8-20', 'Mo-Fr 08:00-20:00; Sa 08:00-12:00'],
  ])('parses "%s" as "%s"', (text, expectedText) => {
    expect(formatWeek(text, '2026-10-19T12:00')).toEqual(
      formatWeek(expectedText, '2026-10-19T12:00'),
    );
  });

  it('uses the same public holidays as isPublicHoliday', () => {
    const hours = parseValidHours('00:00-24:00; PH off');
    const dates = Array.from({ length: 3 * 365 }, (_, index) =>
      new Date(Date.UTC(2026, 0, 1) + index * DAY_MS).toISOString().slice(0, 10),
    );

    const closedDates = dates.filter(
      (date) => hours.getState(parseLocalTime(`${date}T12:00`)) !== 'open',
    );

    expect(closedDates).toEqual(dates.filter(isPublicHoliday));
  });
});
