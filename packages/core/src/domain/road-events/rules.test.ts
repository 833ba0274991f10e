import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { offsetCoordinates } from '../../lib/geo';
import { DAY_MS, formatTimestamp, HOUR_MS } from '../../lib/time';
import { findDuplicateEvent } from './duplicates';
import { getObservationTimeMs } from './report';
import { clearInapplicableFields, listReportPeriodIssues } from './report-validation';
import {
  getExpiryTimeMs,
  getRoadEventPhase,
  isApprovalRequired,
  isRoadEventStale,
} from './validity';
import { tallyVotes } from './votes';

const NOW_MS = Date.parse('2027-03-10T09:00:00Z');
const getTimestamp = (offsetMs: number) => formatTimestamp(NOW_MS + offsetMs);
const EVENT = {
  type: 'speedcam',
  lat: 47.5,
  lon: 19,
  heading: 350,
  isFixed: false,
  isReviewed: false,
  validFrom: getTimestamp(0),
  validTo: getTimestamp(2 * HOUR_MS),
} as const;

test.each([
  [{ type: 'police' }, 2 * HOUR_MS, false],
  [{ type: 'authorityCheck' }, 2 * HOUR_MS, false],
  [{ type: 'accident' }, 3 * HOUR_MS, false],
  [{ type: 'congestion' }, HOUR_MS / 2, false],
  [{ type: 'hazard', subtype: 'animal' }, 2 * HOUR_MS, false],
  [{ type: 'hazard', subtype: 'pothole' }, 14 * DAY_MS, false],
  [{ type: 'roadworks' }, DAY_MS, false],
  [{ type: 'roadworks', requestedValidTo: getTimestamp(30 * DAY_MS) }, 30 * DAY_MS, false],
  [{ type: 'roadworks', requestedValidTo: getTimestamp(1830 * DAY_MS) }, 30 * DAY_MS, true],
  [
    { type: 'closure', requestedValidTo: getTimestamp(DAY_MS), isProvisional: true },
    3 * HOUR_MS,
    false,
  ],
  [{ lastConfirmedAt: getTimestamp(HOUR_MS) }, 3 * HOUR_MS, false],
  [{ lastConfirmedAt: getTimestamp(-HOUR_MS) }, 2 * HOUR_MS, false],
  [{ isFixed: true }, 2 * HOUR_MS, true],
  [{ isFixed: true, isReviewed: true }, null, false],
  [{ type: 'closure', requestedValidTo: getTimestamp(7 * DAY_MS) }, 7 * DAY_MS, false],
  [{ type: 'closure', requestedValidTo: getTimestamp(8 * DAY_MS) }, 7 * DAY_MS, true],
  [
    { type: 'closure', requestedValidTo: getTimestamp(8 * DAY_MS), isReviewed: true },
    8 * DAY_MS,
    false,
  ],
] as const)('an event with %o has a lifetime of %s ms', (changes, lifetimeMs, needsApproval) => {
  expect(getExpiryTimeMs({ ...EVENT, ...changes })).toBe(lifetimeMs && NOW_MS + lifetimeMs);
  expect(isApprovalRequired({ ...EVENT, ...changes })).toBe(needsApproval);
});

test.each([
  [{ validFrom: getTimestamp(-366 * DAY_MS) }, []],
  [{ validFrom: getTimestamp(-366 * DAY_MS - 1) }, ['validFrom']],
  [{ validTo: getTimestamp(-1) }, []],
  [{ type: 'closure', validTo: undefined }, ['validTo']],
  [{ type: 'closure', validFrom: undefined, validTo: getTimestamp(0) }, ['validTo']],
  [{ type: 'closure', validTo: getTimestamp(1830 * DAY_MS) }, []],
  [{ type: 'closure', validTo: getTimestamp(1830 * DAY_MS + 1) }, ['validTo']],
  [{ type: 'closure', validFrom: getTimestamp(366 * DAY_MS + 1) }, ['validFrom', 'validTo']],
] as const)('a report with %o has the invalid fields %j', (changes, expectedFields) => {
  const issues = listReportPeriodIssues({ ...EVENT, ...changes }, NOW_MS);
  expect(issues.map(({ field }) => field)).toEqual(expectedFields);
});

test.each([
  ['speedcam', { speedLimit: 50, isFixed: true }],
  ['police', {}],
  ['closure', { validTo: EVENT.validTo }],
] as const)('a report of type %s keeps the optional fields %o', (type, expectedFields) => {
  const report = { type, lat: 47.5, lon: 19 };
  expect(
    clearInapplicableFields({ ...report, speedLimit: 50, isFixed: true, validTo: EVENT.validTo }),
  ).toEqual({ ...report, ...expectedFields });
});

describe('findDuplicateEvent', () => {
  test.each([
    ['99 m away', offsetCoordinates(EVENT, 90, 99), true],
    ['101 m away', offsetCoordinates(EVENT, 90, 101), false],
    ['of another type', { type: 'superSpeedcam' }, false],
    ['of a fixed camera', { isFixed: true }, true],
    ['45° off, across north', { heading: 35 }, true],
    ['46° off', { heading: 36 }, false],
    ['for both directions', { heading: undefined }, true],
    ['that starts at the end', { validFrom: EVENT.validTo, validTo: undefined }, false],
    [
      'that ends at the start',
      { validFrom: getTimestamp(-HOUR_MS), validTo: EVENT.validFrom },
      false,
    ],
  ] as const)('classifies a report %s', (_, changes, isDuplicate) => {
    expect(findDuplicateEvent({ ...EVENT, ...changes }, [EVENT]) === EVENT).toBe(isDuplicate);
  });

  test('selects the nearest event', () => {
    const events = [80, 20, 50].map((distanceMeters) => ({
      ...EVENT,
      ...offsetCoordinates(EVENT, 0, distanceMeters),
    }));
    expect(findDuplicateEvent(EVENT, events)).toBe(events[1]);
  });

  test('merges an active report into a planned event that it overlaps', () => {
    const plannedEvent = { ...EVENT, validFrom: getTimestamp(HOUR_MS) };
    expect(findDuplicateEvent(EVENT, [plannedEvent])).toBe(plannedEvent);
    expect(findDuplicateEvent(plannedEvent, [plannedEvent])).toBe(plannedEvent);
  });

  test('merges only hazards of one subtype', () => {
    const pothole = { ...EVENT, type: 'hazard', subtype: 'pothole' } as const;
    expect(findDuplicateEvent(pothole, [pothole])).toBe(pothole);
    expect(findDuplicateEvent({ ...pothole, subtype: 'animal' }, [pothole])).toBeUndefined();
  });
});

test('the vote tally is independent of vote order, and validTo never precedes validFrom', () => {
  const timestampArbitrary = fc.integer({ min: -HOUR_MS, max: HOUR_MS }).map(getTimestamp);
  const voteArbitrary = fc.record({
    voteType: fc.constantFrom('confirm', 'gone'),
    observedAt: timestampArbitrary,
    confirmedAt: timestampArbitrary,
  });
  fc.assert(
    fc.property(fc.array(voteArbitrary), (votes) => {
      const tally = tallyVotes(EVENT, votes);
      expect(tallyVotes(EVENT, votes.toReversed())).toEqual(tally);
      const endTimeMs = Date.parse(tally.validTo ?? '');
      expect(endTimeMs).toBeGreaterThanOrEqual(NOW_MS);
      expect(endTimeMs <= NOW_MS + HOUR_MS).toBe(tally.goneVotes - tally.confirmations >= 3);
    }),
  );
});

test('an event is stale after 2 hours without a confirmation, or without a sync if it needs none', () => {
  const laterMs = NOW_MS + 2 * HOUR_MS + 1;
  expect(isRoadEventStale(EVENT, laterMs - 1, null)).toBe(false);
  expect(isRoadEventStale(EVENT, laterMs, laterMs)).toBe(true);
  expect(isRoadEventStale({ ...EVENT, lastConfirmedAt: getTimestamp(1) }, laterMs, null)).toBe(
    false,
  );
  for (const event of [
    { ...EVENT, isFixed: true },
    { ...EVENT, type: 'closure' as const },
  ]) {
    expect(
      [laterMs, NOW_MS, null].map((syncTimeMs) => isRoadEventStale(event, laterMs, syncTimeMs)),
    ).toEqual([false, true, true]);
  }
});

test.each([
  ['a report of the present on a slow clock', 0, -HOUR_MS, 'active'],
  ['a planned event on a slow clock', -1, -HOUR_MS, 'planned'],
  ['a planned event at its start', -DAY_MS, 0, 'active'],
  ['an event at its end', 0, 2 * HOUR_MS, 'ended'],
])('getRoadEventPhase classifies %s', (_, creationOffsetMs, clockOffsetMs, expectedPhase) => {
  const event = { ...EVENT, status: 'active', createdAt: getTimestamp(creationOffsetMs) } as const;
  expect(getRoadEventPhase(event, NOW_MS + clockOffsetMs)).toBe(expectedPhase);
});

test('an observation time is independent of the clock offset, and never in the future', () => {
  fc.assert(
    fc.property(fc.integer(), fc.integer(), (offsetMs, delayMs) => {
      const report = {
        observedAt: getTimestamp(offsetMs - delayMs),
        sentAt: getTimestamp(offsetMs),
      };
      expect(getObservationTimeMs(report, NOW_MS)).toBe(NOW_MS - Math.max(0, delayMs));
    }),
  );
});
