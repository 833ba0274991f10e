import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createTestZone } from '../../../test/parking-fixtures';
import { createRuleIndex, type ParkingRuleContent } from './parking-rule';
import { isTariffCurrent, NATIONAL_SMS_NUMBER_TEMPLATE, type ParkingZone } from './parking-zone';

const TIME_MS = Date.parse('2027-01-08T10:00+01:00');
const WORKING_DAY = { dayType: 'workingDay', startMinute: 480, endMinute: 1200 } as const;

function getTerms(rules: ParkingRuleContent[], zone: Partial<ParkingZone> = {}, timeMs = TIME_MS) {
  const defaults = { code: '0701', city: 'Budapest VII. kerület', dataDate: '2017-12-08' };
  return createRuleIndex(rules).getTerms(createTestZone({ ...defaults, ...zone }), timeMs);
}

describe('getTerms', () => {
  it('takes each value from the most specific rule that states it, in any order of the rules', () => {
    const rules = [
      { code: '0701', tariffPerHour: 800 },
      { city: 'budapest vii. kerulet', tariffPerHour: 500, maxMinutes: null },
      { city: 'Budapest V. kerület', minimumMinutes: 60 },
      { city: 'Budapest', maxMinutes: 180, billingIncrementMinutes: 1 },
      { city: 'Buda', minimumMinutes: 30 },
    ];
    fc.assert(
      fc.property(fc.shuffledSubarray(rules, { minLength: rules.length }), (shuffledRules) => {
        expect(getTerms(shuffledRules)).toMatchObject({
          tariffPerHour: 800,
          maxMinutes: null,
          billingIncrementMinutes: 1,
          minimumMinutes: undefined,
        });
      }),
    );
  });

  it.each([
    ['2022-09-04T23:59+02:00', 600],
    ['2026-06-30T23:59+02:00', 450],
    ['2026-07-01T00:00+02:00', 800],
  ])('applies the rule in force at %s', (time, expectedTariff) => {
    const rules = [
      { code: '0701', startDate: '2022-09-05', tariffPerHour: 450 },
      { code: '0701', startDate: '2026-07-01', tariffPerHour: 800 },
    ];
    expect(getTerms(rules, {}, Date.parse(time)).tariffPerHour).toBe(expectedTariff);
  });

  it('merges the hours by day type, and keeps the date of the tariff', () => {
    const terms = getTerms(
      [
        {
          city: 'Budapest',
          paidPeriods: [],
          unknownDayTypes: ['workingDay', 'saturday'],
          dataDate: '2027-01-08',
        },
      ],
      { paidPeriods: [WORKING_DAY], unknownDayTypes: ['saturday', 'restDay'] },
    );
    expect(terms).toMatchObject({
      paidPeriods: [WORKING_DAY],
      unknownDayTypes: ['saturday'],
      dataDate: '2017-12-08',
    });
    expect(isTariffCurrent(terms, TIME_MS)).toBe(false);
  });

  it.each<[string, Partial<ParkingZone>, string | undefined]>([
    ['no hours', { paidPeriods: undefined }, '2027-01-08'],
    ['old hours', {}, '2017-12-08'],
    ['undated hours', { dataDate: undefined }, undefined],
    ["a moderator's hours", { editedFields: ['paidPeriods'] }, '2027-01-08'],
  ])('dates a new price for a zone with %s', (_, zone, expectedDate) => {
    const rule = { code: '0701', tariffPerHour: 800, dataDate: '2027-01-08' };
    expect(getTerms([rule], { paidPeriods: [WORKING_DAY], ...zone }).dataDate).toBe(expectedDate);
  });

  it.each<[string, Partial<ParkingZone>, number]>([
    ['older data', {}, 800],
    ['undated data', { dataDate: undefined }, 800],
    ['newer data', { dataDate: '2026-12-01' }, 600],
    ["a moderator's tariff", { editedFields: ['tariffPerHour'] }, 600],
    ["a moderator's limit", { editedFields: ['maxMinutes'] }, 800],
  ])('chooses between a rule and a zone with %s', (_, zone, expectedTariff) => {
    const rule = { code: '0701', tariffPerHour: 800, dataDate: '2026-07-01' };
    expect(getTerms([rule], zone).tariffPerHour).toBe(expectedTariff);
  });

  it("does not apply the rule of another city's zone with the same local code", () => {
    const rules = [{ code: 'A', city: 'Győr', tariffPerHour: 300 }];
    expect(getTerms(rules, { code: 'a', city: 'Győr' }).tariffPerHour).toBe(300);
    expect(getTerms(rules, { code: 'A', city: 'Pécs' }).tariffPerHour).toBe(600);
  });
});

describe('findTermsByCode', () => {
  const index = createRuleIndex([
    { code: '0205', city: 'Budapest', tariffPerHour: 800 },
    { code: '0206', tariffPerHour: 800, startDate: '2028-01-01' },
    { code: 'Z9', tariffPerHour: 800 },
    { city: 'Budapest', tariffPerHour: 400, maxMinutes: 180 },
  ]);

  it('finds a national code that has no polygon', () => {
    expect(index.findTermsByCode('0205', TIME_MS)).toMatchObject({
      city: 'Budapest',
      smsNumber: NATIONAL_SMS_NUMBER_TEMPLATE,
      tariffPerHour: 800,
      maxMinutes: 180,
    });
  });

  it.each(['0206', '0207', '205', 'Z9'])('composes no SMS number for %s', (code) => {
    expect(index.findTermsByCode(code, TIME_MS)).toBeNull();
  });
});

describe('isCodeCurrent', () => {
  const OLD = { dataDate: '2017-12-08' };
  const RECENT = { dataDate: '2026-06-01' };
  const OWN_RULE = { code: '0503', city: 'Budapest', dataDate: '2027-01-08' };
  const OTHER_RULE = { ...OWN_RULE, code: '0501' };

  it.each<[boolean, string, Partial<ParkingZone>, ParkingRuleContent[]]>([
    [true, 'a recent zone', RECENT, []],
    [true, 'a sample zone', { isSample: true }, [OTHER_RULE]],
    [false, 'an old zone', OLD, []],
    [false, 'an undated zone', {}, []],
    [true, 'an old zone that a recent rule names', OLD, [OWN_RULE, OTHER_RULE]],
    [false, 'an old zone that an old rule names', OLD, [{ ...OWN_RULE, dataDate: '2025-01-01' }]],
    [false, "an old zone with its city's recent rule", OLD, [{ ...OWN_RULE, code: undefined }]],
    [false, 'a recent zone that newer rules omit', RECENT, [OTHER_RULE]],
    [true, 'a zone that earlier rules omit', RECENT, [{ ...OTHER_RULE, startDate: '2026-01-01' }]],
    [true, 'a zone that future rules omit', RECENT, [{ ...OTHER_RULE, startDate: '2027-02-01' }]],
    [true, "a zone that another city's rules omit", RECENT, [{ ...OTHER_RULE, city: 'Győr' }]],
  ])('returns %s for %s', (expected, _, overrides, rules) => {
    const zone = createTestZone({ code: '0503', city: 'Budapest V. kerület', ...overrides });
    expect(createRuleIndex(rules).isCodeCurrent(zone, TIME_MS)).toBe(expected);
  });
});
