import { HOUR_MS, SECOND_MS } from '@guide/core/time';
import { expect, it } from 'vitest';
import { isOfferVisible } from './trip-offers';

it.each([
  ['stop', 59, { isMoving: true }, true],
  ['stop', 60, { isMoving: true }, false],
  ['stop', 5, { isMoving: true, hasAlert: true }, false],
  ['stop', 600, { isMoving: false, hasAlert: true }, true],
  ['stop', 3601, {}, false],
  ['start', 600, { isMoving: true, hasAlert: true }, true],
  ['start', 3601, {}, false],
] as const)(
  'a %s offer after %i s with %o is visible: %s',
  (type, ageSeconds, conditions, expected) => {
    const offer = { type, createdAtMs: 0, expiresAtMs: HOUR_MS };
    expect(isOfferVisible(offer, ageSeconds * SECOND_MS, conditions)).toBe(expected);
  },
);
