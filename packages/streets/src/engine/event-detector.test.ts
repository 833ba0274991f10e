import type { RoadEvent } from '@guide/core/road-events';
import { describe, expect, it } from 'vitest';
import {
  createTestEngine,
  createTestEvent,
  createTestNetwork,
  createTestRoad,
  feedFixes,
  runDrive,
  simulateDrive,
} from '../../test';
import type { Road } from '../encoder';

const NORTHBOUND = '0,0 0,2000';
const SOUTHBOUND = '0,2000 0,0';
const MAIN_ROAD = createTestRoad('0,0 0,1000 0,2000', { name: 'Main', forwardLimitKmh: 70 });

function drivePastEvent(roads: Road[], event: RoadEvent, path: string) {
  return runDrive({
    network: createTestNetwork(roads),
    events: [event],
    fixes: simulateDrive(path),
  });
}

describe('direction', () => {
  it('is silent past a camera for the opposite direction @acceptance-7', () => {
    const camera = createTestEvent([0, 1000], { heading: 0 });
    expect(drivePastEvent([MAIN_ROAD], camera, SOUTHBOUND).alerts).toEqual([]);
    expect(drivePastEvent([MAIN_ROAD], camera, NORTHBOUND).alerts).toHaveLength(1);
  });

  it.each([
    { heading: 350, alertCount: 1 },
    { heading: 44, alertCount: 1 },
    { heading: 46, alertCount: 0 },
  ])('gives $alertCount alerts northbound for heading $heading', ({ heading, alertCount }) => {
    const camera = createTestEvent([0, 1000], { heading });
    expect(drivePastEvent([MAIN_ROAD], camera, NORTHBOUND).alerts).toHaveLength(alertCount);
  });

  it.each([NORTHBOUND, SOUTHBOUND])('alerts along %s for an event with no heading', (path) => {
    expect(drivePastEvent([MAIN_ROAD], createTestEvent([0, 1000]), path).alerts).toHaveLength(1);
  });

  it('gives no alert until a parked car moves', () => {
    const [firstFix, ...laterFixes] = simulateDrive('0,900 0,2000', { speedKmh: 18 });
    const { states } = runDrive({
      network: createTestNetwork([createTestRoad(NORTHBOUND, { isOneWay: true })]),
      events: [createTestEvent([0, 1000])],
      fixes: [{ ...firstFix!, speedMps: 0, headingDegrees: null }, ...laterFixes],
    });
    expect(states.findIndex((state) => state.nextEvent)).toBe(1);
  });

  it('alerts for a camera 15 m beside a road that is stored in reverse', () => {
    const camera = createTestEvent([15, 1000], { heading: 0 });
    const drive = drivePastEvent([createTestRoad(SOUTHBOUND)], camera, NORTHBOUND);
    expect(drive).toMatchObject({ alertedIds: ['camera'], passedIds: ['camera'] });
  });

  it('compares the heading with the road at the event, and measures along the road', () => {
    const hairpin = '0,0 0,1000 50,1050 100,1000 100,0';
    const camera = createTestEvent([100, 900], { heading: 180 });
    const { alerts, states } = drivePastEvent([createTestRoad(hairpin)], camera, hairpin);
    expect(alerts).toHaveLength(1);
    // The camera is 1,241 m along the road, and the lead at 15 m/s is 450 m.
    expect(states.findIndex((state) => state.nextEvent)).toBe(Math.ceil((1241 - 450) / 15));
  });
});

describe('other roads', () => {
  it.each([
    { kind: 'side street', path: '0,1000 300,1000', point: [25, 1000] },
    { kind: 'parallel street', path: '25,0 25,2000', point: [25, 1000] },
    { kind: 'flyover', path: '-300,900 300,900', point: [10, 900] },
    { kind: 'exit ramp', path: '0,1000 40,1300', point: [20, 1150] },
  ] as const)('takes neither an alert nor a limit from a camera on a $kind', ({ path, point }) => {
    const camera = createTestEvent(point, { speedLimit: 30 });
    const { alerts, states } = drivePastEvent(
      [MAIN_ROAD, createTestRoad(path)],
      camera,
      NORTHBOUND,
    );
    expect(alerts).toEqual([]);
    expect(new Set(states.map((state) => state.speedLimit?.speedKmh))).toEqual(new Set([70]));
  });

  it('alerts on a main road for a camera that stands slightly nearer to its service road', () => {
    const roads = [MAIN_ROAD, createTestRoad('14,0 14,2000', { roadClass: 'service' })];
    expect(drivePastEvent(roads, createTestEvent([9, 1100]), NORTHBOUND).alerts).toHaveLength(1);
  });

  it('is silent on a motorway bridge for a camera on the street below', () => {
    const roads = [
      createTestRoad(NORTHBOUND, { roadClass: 'motorway', isBridge: true }),
      createTestRoad('-200,1100 300,1100', { roadClass: 'residential' }),
    ];
    expect(drivePastEvent(roads, createTestEvent([6, 1100]), NORTHBOUND).alerts).toEqual([]);
  });

  it('alerts for a side street as soon as the car has turned into it', () => {
    const roads = [MAIN_ROAD, createTestRoad('0,1000 500,1000', { name: 'Side' })];
    const { alerts } = drivePastEvent(roads, createTestEvent([200, 1000]), '0,0 0,1000 500,1000');
    expect(alerts).toMatchObject([{ streetName: 'Side' }]);
    expect(alerts[0]?.distanceMeters).toBeGreaterThan(160);
  });

  it.each([NORTHBOUND, '600,1000 0,1000 0,0'])(
    'alerts along %s for a camera on the corner of a side street',
    (path) => {
      const roads = [MAIN_ROAD, createTestRoad('0,1000 600,1000')];
      expect(drivePastEvent(roads, createTestEvent([7, 1002]), path).alerts).toHaveLength(1);
    },
  );
});

describe('a camera 9 m from an expressway and 5 m from a bridge over it', () => {
  const BRIDGE = '-600,1100 600,1100';

  it.each<[string, Partial<RoadEvent>, (number | undefined)[], number[]]>([
    ["the expressway's limit", { speedLimit: 110 }, [110, 60], [1, 0]],
    ["the expressway's low limit", { speedLimit: 70 }, [70, 50], [1, 0]],
    ['a limit over 90 where the roads have none', { speedLimit: 110 }, [], [1, 0]],
    ["the bridge's limit", { speedLimit: 60 }, [110, 60], [0, 1]],
    ['a limit of 50 where the roads have none', { speedLimit: 50 }, [], [0, 1]],
    ['the limit of both roads', { speedLimit: 90 }, [90, 90], [1, 1]],
    ['no limit', {}, [110, 60], [1, 1]],
    ['a reported limit', { speedLimit: 110, isReviewed: false, isFixed: false }, [110, 60], [0, 1]],
  ])('alerts on the roads that fit %s', (_description, overrides, limitsKmh, expectedCounts) => {
    const roads = [
      createTestRoad(NORTHBOUND, { roadClass: 'trunk', forwardLimitKmh: limitsKmh[0] }),
      createTestRoad(BRIDGE, { isBridge: true, forwardLimitKmh: limitsKmh[1] }),
    ].map((road) => ({ ...road, backwardLimitKmh: road.forwardLimitKmh }));
    const camera = createTestEvent([9, 1095], overrides);
    expect(
      [NORTHBOUND, BRIDGE].map((path) => drivePastEvent(roads, camera, path).alerts.length),
    ).toEqual(expectedCounts);
  });
});

describe('continuation', () => {
  const BEND = '0,1000 800,1600';
  const STRAIGHT = '0,1000 0,2000';

  it.each([
    {
      kind: 'a name change',
      entry: { name: 'A' },
      straight: { name: 'B' },
      bend: { name: 'C' },
      expected: 'straight',
    },
    {
      kind: 'a bend of the named road',
      entry: { name: 'A' },
      straight: { name: 'B' },
      bend: { name: 'A' },
      expected: 'bend',
    },
    {
      kind: 'a bend of a numbered road',
      entry: { roadNumber: 'M1;M7' },
      straight: {},
      bend: { roadNumber: 'M7' },
      expected: 'bend',
    },
  ])('extends the horizon through $kind', ({ entry, straight, bend, expected }) => {
    const network = createTestNetwork([
      createTestRoad('0,0 0,1000', entry),
      createTestRoad(STRAIGHT, { ...straight, roadClass: 'residential' }),
      createTestRoad(BEND, bend),
    ]);
    const events = [
      createTestEvent([0, 1100], { id: 'straight' }),
      createTestEvent([80, 1060], { id: 'bend' }),
    ];
    expect(runDrive({ network, events, fixes: simulateDrive('0,0 0,900') }).alertedIds).toEqual([
      expected,
    ]);
  });

  it.each([
    { kind: 'T-junction', path: '-500,1000 0,1000 500,1000', point: [100, 1000] },
    { kind: 'symmetric fork', path: '-200,1600 0,1000 200,1600', point: [50, 1150] },
  ] as const)('ends the horizon at a $kind', ({ path, point }) => {
    const roads = [createTestRoad('0,0 0,1000'), createTestRoad(path)];
    expect(drivePastEvent(roads, createTestEvent(point), '0,0 0,980').alerts).toEqual([]);
  });
});

describe('a divided road', () => {
  it.each([
    { kind: 'no heading', gapMeters: 25, name: 'Main', heading: undefined, alertCount: 1 },
    {
      kind: 'no heading or name',
      gapMeters: 25,
      name: undefined,
      heading: undefined,
      alertCount: 1,
    },
    { kind: 'its own heading', gapMeters: 25, name: 'Main', heading: 180, alertCount: 0 },
    { kind: "the car's heading", gapMeters: 25, name: 'Main', heading: 0, alertCount: 1 },
    { kind: 'another name', gapMeters: 25, name: 'Other', heading: undefined, alertCount: 0 },
    { kind: 'a gap over 35 m', gapMeters: 38, name: 'Main', heading: undefined, alertCount: 0 },
  ])(
    'gives $alertCount alerts for the other carriageway with $kind',
    ({ gapMeters, name, heading, alertCount }) => {
      const roads = [
        createTestRoad(NORTHBOUND, { name: 'Main', isOneWay: true }),
        createTestRoad(`${-gapMeters},2000 ${-gapMeters},0`, { name, isOneWay: true }),
      ];
      const camera = createTestEvent([-gapMeters, 1000], { heading });
      expect(drivePastEvent(roads, camera, NORTHBOUND).alerts).toHaveLength(alertCount);
    },
  );
});

describe('the forward cone', () => {
  it('starts after 10 s without a match, so that an unmapped road is not silent', () => {
    const roads = [createTestRoad('0,0 0,500'), createTestRoad('-300,900 300,900')];
    const { states, alerts } = drivePastEvent(roads, createTestEvent([0, 900]), NORTHBOUND);
    const unmatchedIndex = states.findIndex((state) => !state.isMatched);
    expect(states.findIndex((state) => state.nextEvent)).toBe(unmatchedIndex + 10);
    expect(alerts).toHaveLength(1);
  });

  it('finds an event with no road near it while the car is matched', () => {
    expect(
      drivePastEvent([MAIN_ROAD], createTestEvent([80, 1000]), NORTHBOUND).alerts,
    ).toHaveLength(1);
  });

  it('applies its angle and the heading test without a street file', () => {
    const events = [
      createTestEvent([0, 1000], { id: 'ahead', heading: 10 }),
      createTestEvent([0, 1000], { id: 'opposite', heading: 180 }),
      createTestEvent([300, 1000], { id: 'aside' }),
      createTestEvent([0, -50], { id: 'behind' }),
    ];
    const { alertedIds, states } = runDrive({
      network: null,
      events,
      fixes: simulateDrive(NORTHBOUND),
    });
    expect(alertedIds).toEqual(['ahead']);
    expect(states[0]).toMatchObject({ street: null, isStreetDataUnavailable: true });
  });
});

it('finds the road of a camera again when a moderator corrects its limit', () => {
  const network = createTestNetwork([
    MAIN_ROAD,
    createTestRoad('12,0 12,2000', { roadClass: 'motorway', isOneWay: true }),
  ]);
  const createEvents = (speedLimit: number) => [createTestEvent([0, 1500], { speedLimit })];
  const engine = createTestEngine({ network, events: createEvents(130) });
  const fixes = simulateDrive(SOUTHBOUND);
  expect(feedFixes(engine, fixes.slice(0, 15)).alertedIds).toEqual([]);

  engine.setEvents(createEvents(70));

  expect(feedFixes(engine, fixes.slice(15)).alertedIds).toEqual(['camera']);
});
