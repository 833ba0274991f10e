import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatPlate, isStandardPlatePrefix, parsePlate } from './plate';

describe('parsePlate', () => {
  it.each([
    ['ABC-123', 'ABC123'],
    ['abc123', 'ABC123'],
    ['AA AB-123', 'AAAB123'],
    ['aa\u2013ab\u00a0123 ', 'AAAB123'],
    ['ABC\u2212123', 'ABC123'],
  ])('normalizes %j to %s', (input, expectedPlate) => {
    expect(parsePlate(input, { isSpecial: false })).toBe(expectedPlate);
  });

  it.each(['ABCDE-12', 'ABC-1234', 'CD 123-456', 'I 12-AB', 'BA 123 XY'])(
    'accepts %s only as a special plate',
    (input) => {
      expect(parsePlate(input, { isSpecial: false })).toBeNull();
      expect(parsePlate(input, { isSpecial: true })).toBe(input.replace(/[ -]/g, ''));
    },
  );

  it.each(['', '12', 'st-op', 'ABC123,SK', 'ÁBC123', 'Aß123', 'A'.repeat(11)])(
    'rejects %j even as a special plate',
    (input) => {
      expect(parsePlate(input, { isSpecial: true })).toBeNull();
    },
  );

  it('parses the output of formatPlate', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[A-Z]{1,6}\d{2,4}$/), (plate) => {
        expect(parsePlate(formatPlate(plate), { isSpecial: true })).toBe(plate);
      }),
    );
  });
});

describe('isStandardPlatePrefix', () => {
  it('distinguishes an incomplete plate from an invalid prefix', () => {
    const inputs = ['a', 'AA AB-1', '12', 'AB1', 'ABC1234'];
    expect(inputs.filter(isStandardPlatePrefix)).toEqual(['a', 'AA AB-1']);
  });
});

describe('formatPlate', () => {
  it('inserts the separators of the two standard formats', () => {
    expect(['ABC123', 'AAAB123'].map(formatPlate)).toEqual(['ABC-123', 'AA AB-123']);
  });
});
