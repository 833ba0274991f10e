import { expect, test } from 'vitest';
import { formatSmsNumber } from './format-sms-number';

test('the zone code is the last group of a Hungarian number', () => {
  expect(formatSmsNumber('+36307630501').split('\u00a0')).toEqual(['+36', '30', '763', '0501']);
});

test.each(['+12025550101', '+3612345678', '1750'])('returns %s unchanged', (phoneNumber) => {
  expect(formatSmsNumber(phoneNumber)).toBe(phoneNumber);
});
