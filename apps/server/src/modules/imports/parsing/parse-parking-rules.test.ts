import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { createRuleIndex, getPaymentState, quoteSession } from '@guide/core/parking';
import { createTestZone } from '@guide/core/test/parking-fixtures';
import { REPOSITORY_DIRECTORY } from '@guide/core/test/test-data';
import { HOUR_MS } from '@guide/core/time';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { convertDayPeriods } from './paid-hours';
import { parseParkingRules } from './parse-parking-rules';

const HEADER =
  'Zónakód;Település;Óradíj;Munkanap;Szombat;Vasárnap;Időkorlát;Számlázási egység;Hatályos';
const RULE = {
  code: '0601',
  city: 'Győr',
  tariffPerHour: 800,
  paidPeriods: [{ dayType: 'workingDay', startMinute: 480, endMinute: 1320 }],
  unknownDayTypes: ['restDay'],
  maxMinutes: 180,
  billingIncrementMinutes: 1,
  startDate: '2026-07-01',
};

async function parseRows(...rows: string[]) {
  const bytes = Buffer.from([HEADER, ...rows].join('\r\n'));
  const { entries, issues } = await parseParkingRules({ bytes });
  return { rules: entries.map(({ record }) => record), issues };
}

it.each([
  '0601;Győr;800;08:00-22:00;free;;180;1;2026-07-01',
  '0601;Győr;800 Ft/óra;8–22 óráig;Díjmentes;?;3 óra;1 perc;2026. 7. 1.',
])('reads %s', async (row) => {
  expect(await parseRows(row)).toEqual({ rules: [RULE], issues: [] });
});

it("reads a workbook's date cell, and takes dataDate from the file", async () => {
  const startDate = { value: new Date('2026-07-01'), format: 'yyyy.mm.dd' };
  const row = ['0601', 'Győr', 800, '8.00-22.00', 'ingyenes', null, 180, 1, startDate];
  const bytes = await writeXlsxFile([HEADER.split(';'), row]).toBuffer();
  const { entries } = await parseParkingRules({ bytes, dataDate: '2027-01-08' });
  expect(entries.map(({ record }) => record)).toEqual([{ ...RULE, dataDate: '2027-01-08' }]);
});

it('expands lists and ranges of codes, and reads a rule for a city', async () => {
  expect(await parseRows('0099-0101, Z1;;;;;;nincs', ';Győr;300')).toEqual({
    rules: [
      ...['0099', '0100', '0101', 'Z1'].map((code) => ({ code, maxMinutes: null })),
      { city: 'Győr', tariffPerHour: 300 },
    ],
    issues: [],
  });
});

it.each([
  ['601;;800', 'leading zeros'],
  ['Total;;2250', 'needs a city'],
  ['0603-0601;;800', 'range'],
  [';;800', 'code and city are both empty'],
  ['0601;Győr', 'has no tariff'],
  ['0601;;;18:00-07:00', 'within one day'],
  ['0601;;;;;;3', 'maxMinutes'],
  ['0601;;800;;;;;;7/1/2026', 'startDate'],
  ['0601;;800;;;;;;2026-02-30', 'startDate'],
  ['0999;;500', 'another rule with the same startDate'],
])('rejects %s', async (row, expectedCause) => {
  expect(await parseRows('0999;;400', row)).toMatchObject({
    rules: [{ code: '0999', tariffPerHour: 400 }],
    issues: [{ severity: 'error', message: expect.stringContaining(expectedCause) }],
  });
});

it('rejects a file whose ranges expand to too many rules', async () => {
  await expect(parseRows(...Array(101).fill('1000-1099;;400'))).rejects.toThrow('10000 rules');
});

it('reads any period in any notation', () => {
  const minutes = fc.uniqueArray(fc.nat(1438), { minLength: 2, maxLength: 2 });
  const separators = [fc.constantFrom(':', '.'), fc.constantFrom('-', ' - ', '–')] as const;
  fc.assert(
    fc.property(minutes, ...separators, (values, colon, dash) => {
      const [startMinute, endMinute] = values.sort((first, second) => first - second);
      const text = values
        .map((minute) => Math.floor(minute / 60) + colon + String(minute % 60).padStart(2, '0'))
        .join(dash);
      expect(convertDayPeriods(text)).toEqual([{ startMinute, endMinute }]);
    }),
  );
});

describe("Budapest's rules file", async () => {
  const bytes = await readFile(path.join(REPOSITORY_DIRECTORY, 'docs/budapest-parking-rules.csv'));
  const { entries, issues } = await parseParkingRules({ bytes });
  const index = createRuleIndex(entries.map(({ record }) => record));
  const sundayMs = Date.parse('2027-01-10T03:00+01:00');

  it('lists 68 codes without an issue', () => {
    expect(issues).toEqual([]);
    expect(entries.filter(({ record }) => record.code)).toHaveLength(68);
  });

  it.each(['0701', '3076'])('quotes nothing for a Sunday in zone %s of district VII', (code) => {
    const zone = createTestZone({ code, city: 'Budapest VII. kerület', tariffPerHour: 440 });
    const range = { startMs: sundayMs, endMs: sundayMs + 3 * HOUR_MS };
    expect(quoteSession(zone, range, [])).toEqual({ cost: 1320, isUpperBound: true });
    expect(quoteSession(index.getTerms(zone, sundayMs), range, []).cost).toBe(0);
  });

  it('charges until 22:00 in a former zone of district V, and keeps its date', () => {
    const zone = createTestZone({
      code: '0503',
      city: 'Budapest V. kerület',
      dataDate: '2017-12-08',
      paidPeriods: [{ dayType: 'workingDay', startMinute: 480, endMinute: 1200 }],
    });
    const eveningMs = Date.parse('2027-01-11T21:00+01:00');
    const terms = index.getTerms(zone, eveningMs);
    expect(getPaymentState(terms, eveningMs, []).status).toBe('paid');
    expect(terms.dataDate).toBe('2017-12-08');
  });

  it('leaves the rest days of the Castle district unknown', () => {
    const zone = index.findTermsByCode('3011', sundayMs)!;
    expect(zone).toMatchObject({ tariffPerHour: 800, maxMinutes: 180 });
    expect(getPaymentState(zone, sundayMs, []).status).toBe('unknown');
  });
});
