import { describe, expect, it } from 'vitest';
import { ZONE_CENTER } from '../../../test/parking-fixtures';
import { METERS_PER_DEGREE, type LocationFix } from '../../lib/geo';
import { MINUTE_MS } from '../../lib/time';
import { isManualEntryCurrent, selectZoneFix } from './zone-selection';

function createFix(offsetMeters: number, accuracyMeters: number): LocationFix {
  return {
    lat: ZONE_CENTER.lat + offsetMeters / METERS_PER_DEGREE,
    lon: ZONE_CENTER.lon,
    timestampMs: 0,
    accuracyMeters,
    headingDegrees: null,
    speedMps: null,
  };
}

describe('selectZoneFix', () => {
  it('keeps the previous fix under jitter, regardless of its age', () => {
    const previous = createFix(0, 10);
    const latest = { ...createFix(8, 12), timestampMs: 10 * MINUTE_MS };
    expect(selectZoneFix(previous, latest, latest.timestampMs)).toBe(previous);
  });

  it.each([
    ['a move beyond the accuracy', createFix(0, 10), createFix(12, 10)],
    ['a move beyond the neighbor margin', createFix(0, 100), createFix(60, 100)],
    ['a much better accuracy', createFix(0, 100), createFix(2, 10)],
    ['a much worse accuracy', createFix(0, 5), createFix(2, 100)],
  ])('selects the latest fix after %s', (_, previous, latest) => {
    expect(selectZoneFix(previous, latest, 0)).toBe(latest);
  });

  it('returns null for a stale or inaccurate fix', () => {
    const fix = createFix(0, 10);
    expect(selectZoneFix(fix, fix, 2 * MINUTE_MS)).toBeNull();
    expect(selectZoneFix(fix, createFix(0, 1500), 0)).toBeNull();
  });
});

describe('isManualEntryCurrent', () => {
  it.each([
    ['a walk to the sign', createFix(80, 10), 3, true],
    ['a lost position', null, 3, true],
    ['a drive to another street', createFix(500, 10), 3, false],
    ['an hour without a position', null, 60, false],
  ])('evaluates the entry after %s', (_, position, elapsedMinutes, expected) => {
    const entry = { code: 'Z2', position: ZONE_CENTER, enteredAtMs: 0 };
    expect(isManualEntryCurrent(entry, position, elapsedMinutes * MINUTE_MS)).toBe(expected);
  });
});
