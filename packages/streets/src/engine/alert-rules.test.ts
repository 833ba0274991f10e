import type { RoadEvent } from '@guide/core/road-events';
import { describe, expect, it } from 'vitest';
import {
  createTestEvent,
  createTestNetwork,
  createTestRoad,
  runDrive,
  simulateDrive,
} from '../../test';
import type { Road } from '../encoder';
import { MINUTES_PER_WEEK, type ConditionalLimit } from '../format/conditional-limit';
import { areAlertsPaused, KMH_PER_MPS } from './alert-rules';

interface Scenario {
  speedKmh?: number;
  path?: string;
  road?: Partial<Road>;
  event?: Partial<RoadEvent>;
  isBuiltUp?: boolean;
  isBuiltUpModeEnabled?: boolean;
}

function runScenario({
  speedKmh = 45,
  path = '0,0 0,2000',
  road,
  event,
  isBuiltUp = true,
  isBuiltUpModeEnabled = true,
}: Scenario) {
  const settlementLookup = { findSettlementName: () => 'Eger', isBuiltUp: () => isBuiltUp };
  return runDrive({
    network: createTestNetwork(
      [createTestRoad('0,0 0,2000', { name: 'Main', ...road })],
      settlementLookup,
    ),
    events: [createTestEvent([0, 1500], event)],
    fixes: simulateDrive(path, { speedKmh }),
    isBuiltUpModeEnabled,
  });
}

describe('the lead', () => {
  it.each<[string, number, Scenario & { speedKmh: number }]>([
    ['30 s of travel', 1083, { speedKmh: 130 }],
    ['the minimum', 150, { speedKmh: 10, isBuiltUp: false }],
    ['built-up mode', 100, { speedKmh: 45 }],
    ['built-up mode at the limit', 100, { speedKmh: 50 }],
    ['built-up mode switched off', 375, { speedKmh: 45, isBuiltUpModeEnabled: false }],
    ["a settlement's farmland", 375, { speedKmh: 45, isBuiltUp: false }],
    ['a queue on an urban motorway', 375, { speedKmh: 45, road: { roadClass: 'motorway' } }],
    ['speeding over the assumed limit', 450, { speedKmh: 54 }],
    ["speeding over the road's limit", 375, { speedKmh: 45, road: { forwardLimitKmh: 30 } }],
    ["speeding over the event's limit", 375, { speedKmh: 45, event: { speedLimit: 30 } }],
    ['keeping to a higher limit', 100, { speedKmh: 54, event: { speedLimit: 70 } }],
    [
      'an unreviewed higher limit',
      450,
      { speedKmh: 54, event: { speedLimit: 70, isReviewed: false } },
    ],
  ])('for %s is %d m', (_description, leadMeters, scenario) => {
    const { alerts } = runScenario(scenario);
    expect(alerts).toHaveLength(1);
    expect(alerts[0]?.distanceMeters).toBeLessThanOrEqual(leadMeters + 1);
    expect(alerts[0]?.distanceMeters).toBeGreaterThan(
      leadMeters - scenario.speedKmh / KMH_PER_MPS - 1,
    );
  });
});

describe('a gap in the fixes', () => {
  it('keeps the average lead when fixes are 5 s apart', () => {
    const network = createTestNetwork([createTestRoad('0,0 0,2000')]);
    const leadsMeters = [0, 1, 2, 3, 4].map((phase) => {
      const fixes = simulateDrive('0,0 0,2000').filter((_, index) => index % 5 === phase);
      const { alerts } = runDrive({ network, events: [createTestEvent([0, 1507])], fixes });
      return alerts[0]?.distanceMeters ?? 0;
    });
    // With a fix every second, the alert comes at 442 m.
    expect(leadsMeters.reduce((sum, leadMeters) => sum + leadMeters) / 5).toBeCloseTo(442, -1);
  });

  it('announces the events in a long tunnel and at its exit before the portal', () => {
    const network = createTestNetwork([
      createTestRoad('0,0 0,500'),
      createTestRoad('0,500 0,1800', { isTunnel: true }),
      createTestRoad('0,1800 0,3000'),
    ]);
    const events = [
      createTestEvent([0, 1400], { id: 'inside' }),
      createTestEvent([0, 1840], { id: 'exit' }),
      createTestEvent([0, 2500], { id: 'beyond' }),
    ];
    const fixes = simulateDrive('0,0 0,3000').filter((_, index) => index < 33 || index > 124);
    const { alerts } = runDrive({ network, events, fixes });
    expect(alerts).toMatchObject([
      { event: { id: 'inside' }, distanceMeters: expect.closeTo(935, -1) },
      { event: { id: 'exit' } },
      { event: { id: 'beyond' }, distanceMeters: expect.closeTo(445, -1) },
    ]);
  });
});

describe('built-up mode', () => {
  it('starts after 30 s under 60 km/h', () => {
    expect(runScenario({ speedKmh: 59 }).states.findIndex((state) => state.isBuiltUpMode)).toBe(30);
    expect(runScenario({ speedKmh: 61 }).states.some((state) => state.isBuiltUpMode)).toBe(false);
  });

  it.each([true, false])('is not needed to report that the road is built up: %s', (isBuiltUp) => {
    const { states } = runScenario({ isBuiltUp, speedKmh: 70, isBuiltUpModeEnabled: false });
    expect(states.at(-1)).toMatchObject({ isBuiltUpMode: false, isOnBuiltUpRoad: isBuiltUp });
  });

  it.each([true, false])(
    'stays %s, with the previous street, while there is no match',
    (isBuiltUp) => {
      const { states } = runScenario({ isBuiltUp, path: '0,0 0,600 1000,600' });
      expect(states.at(-1)).toMatchObject({
        isMatched: false,
        isBuiltUpMode: isBuiltUp,
        street: { name: 'Main', settlement: 'Eger' },
      });
    },
  );
});

describe('the limit at an event', () => {
  const road = { forwardLimitKmh: 70, backwardLimitKmh: 40 };

  it.each<[string, Scenario, number, boolean]>([
    ["a reviewed event's", { road, event: { speedLimit: 90 } }, 90, false],
    [
      "an unreviewed event's if lower",
      { road, event: { speedLimit: 30, isReviewed: false } },
      30,
      false,
    ],
    [
      "the road's over a higher unreviewed one",
      { road, event: { speedLimit: 90, isReviewed: false } },
      70,
      false,
    ],
    ["the road's in the direction of travel", { road, path: '0,2000 0,0' }, 40, false],
    ['assumed in built-up mode', {}, 50, true],
    [
      'assumed over a higher unreviewed one',
      { event: { speedLimit: 90, isReviewed: false } },
      50,
      true,
    ],
  ])('is %s', (_description, scenario, speedKmh, isAssumed) => {
    const { alerts, states } = runScenario(scenario);
    expect(alerts[0]?.speedLimit).toEqual({ speedKmh, isAssumed });
    expect(states.find((state) => state.nextEvent)?.speedLimit).toEqual({ speedKmh, isAssumed });
  });

  it('is not shown as the current limit before the car has left a slower zone', () => {
    const { alerts, states } = runDrive({
      network: createTestNetwork([
        createTestRoad('0,0 0,1000', { forwardLimitKmh: 50 }),
        createTestRoad('0,1000 0,2000', { forwardLimitKmh: 90 }),
      ]),
      events: [createTestEvent([0, 1200], { speedLimit: 90 })],
      fixes: simulateDrive('0,0 0,990'),
    });
    expect(alerts).toMatchObject([{ speedLimit: { speedKmh: 90 } }]);
    expect(new Set(states.map((state) => state.speedLimit?.speedKmh))).toEqual(new Set([50]));
  });

  it('is unknown on an open road with no recorded limit', () => {
    expect(runScenario({ isBuiltUp: false }).alerts).toMatchObject([{ speedLimit: null }]);
  });

  it('is not taken from an unreviewed event where no limit is known or assumed', () => {
    const event = { speedLimit: 130, isReviewed: false };
    const { alerts, states } = runScenario({ isBuiltUp: false, event });
    expect(alerts).toMatchObject([{ speedLimit: null }]);
    expect(states.filter((state) => state.speedLimit)).toEqual([]);
  });

  it("is an unreviewed event's below 50 in a built-up area, also outside built-up mode", () => {
    const { alerts } = runScenario({ speedKmh: 70, event: { speedLimit: 30, isReviewed: false } });
    expect(alerts).toMatchObject([{ speedLimit: { speedKmh: 30 } }]);
  });
});

describe('a conditional limit on a road with limit 70', () => {
  /** Test drives start on a Friday at 09:00 in Hungary, which is 08:00 UTC. */
  const startMinute = (4 * 24 + 9) * 60;

  it.each<[string, Partial<ConditionalLimit>, number, boolean]>([
    ['applies in its period', { periods: [[startMinute, startMinute + 30]] }, 40, false],
    ['ends with its period', { periods: [[0, startMinute]] }, 70, false],
    ['is assumed when its condition is uncertain', { isUncertain: true }, 40, true],
    ['never raises the limit', { limitKmh: 90 }, 70, false],
  ])(
    '%s, with or without a limit on the camera',
    (_description, overrides, speedKmh, isAssumed) => {
      const forwardConditionalLimits: ConditionalLimit[] = [
        { limitKmh: 40, isUncertain: false, periods: [[0, MINUTES_PER_WEEK]], ...overrides },
      ];
      for (const speedLimit of [undefined, 70]) {
        const { alerts, states } = runScenario({
          road: { forwardLimitKmh: 70, forwardConditionalLimits },
          event: { speedLimit },
        });
        expect(alerts).toMatchObject([{ speedLimit: { speedKmh, isAssumed } }]);
        for (const state of states) expect(state.speedLimit).toEqual({ speedKmh, isAssumed });
      }
    },
  );
});

it('reports alerts as paused after 30 s without a fix', () => {
  expect(areAlertsPaused(1000, 30_999)).toBe(false);
  expect(areAlertsPaused(1000, 31_000)).toBe(true);
});
