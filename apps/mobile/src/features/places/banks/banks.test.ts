import { createTestPlace } from '@guide/replica/test';
import { expect, it } from 'vitest';
import { BANK_IDS, isBankAtm } from './banks';

it.each([
  [{ name: 'Otpbank' }, ['otp']],
  [{ name: 'OTP, K&H' }, ['otp', 'kh']],
  [{ name: 'ATM', brand: 'K & H Bank' }, ['kh']],
  [{ name: 'Fókusz Takarékszövetkezet' }, ['mbh']],
  [{ name: 'Duna Takarék Bank' }, []],
  [{ name: 'Euronet' }, []],
])('assigns the ATM %o to %j', (fields, expectedIds) => {
  const place = createTestPlace('atm', 0, fields);
  expect(BANK_IDS.filter((bankId) => isBankAtm(place, bankId))).toEqual(expectedIds);
});
