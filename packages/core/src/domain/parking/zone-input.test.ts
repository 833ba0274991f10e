import { describe, expect, it } from 'vitest';
import { createTestZone } from '../../../test/parking-fixtures';
import { NATIONAL_SMS_NUMBER_TEMPLATE, type ParkingZone } from './parking-zone';
import { resolveSmsNumber } from './sms-message';
import { parkingZoneInputSchema } from './zone-input';

describe('resolveSmsNumber', () => {
  const nationalZone = { smsNumber: NATIONAL_SMS_NUMBER_TEMPLATE, code: '0601' };

  it('substitutes the carrier and the code with its leading zero', () => {
    expect(resolveSmsNumber(nationalZone, '20')).toBe('+36207630601');
  });

  it('requires a carrier for a template, but not for a literal number', () => {
    expect(resolveSmsNumber(nationalZone, null)).toBeNull();
    expect(resolveSmsNumber(createTestZone(), null)).toBe('+12025550101');
  });
});

describe('parkingZoneInputSchema', () => {
  it.each([
    '+36 30 763 0601',
    '06 (70) 763-0601',
    '763-0601',
    '+3630763{code}',
    '+36 20/30/70 763 0601',
    '06 (20, 30, 70) 763-0601',
  ])('converts the national number %s to a carrier template', (smsNumber) => {
    const zone = parkingZoneInputSchema.parse(createTestZone({ code: '0601', smsNumber }));
    expect(resolveSmsNumber(zone, '20')).toBe('+36207630601');
  });

  it.each<Partial<ParkingZone>>([
    { smsNumber: '+12025550101;+12025550102' },
    { smsNumber: '+36{prefix}763' },
    { smsNumber: NATIONAL_SMS_NUMBER_TEMPLATE, code: 'Z1' },
    { smsNumber: '+36 30 763 0602', code: '0601' },
    { code: '601', smsNumber: NATIONAL_SMS_NUMBER_TEMPLATE },
    { code: '06 01' },
    { smsNumber: '+36 20/30/70 344 4805' },
    { tariffPerHour: -1 },
    { tariffPerHour: 1.2 },
    { paidPeriods: [] },
    { paidPeriods: [{ dayType: 'workingDay', startMinute: 1080, endMinute: 480 }] },
  ])('rejects %j', (overrides) => {
    const { error } = parkingZoneInputSchema.safeParse(createTestZone(overrides));
    expect(error?.issues[0]?.path[0]).toBe(Object.keys(overrides)[0]);
  });
});
