import { getDistanceMeters } from '@guide/core/geo';
import type { RoadEvent } from '@guide/core/road-events';
import { DAY_MS, HOUR_MS } from '@guide/core/time';
import { describe, expect, it } from 'vitest';
import {
  addPositionNoise,
  convertToCoordinates,
  createTestEngine,
  createTestEvent,
  createTestNetwork,
  createTestRoad,
  feedFixes,
  insertStop,
  removeVelocity,
  runDrive,
  simulateDrive,
} from '../../test';
import { createTurnHistory, type TurnHistory } from '../habits/turn-history';

const network = createTestNetwork([
  createTestRoad('0,0 0,500 0,2000 0,3000', { name: 'Fő út' }),
  createTestRoad('0,2000 150,2000 900,2000', { name: 'Kert utca' }),
  createTestRoad('150,2000 150,1500'),
  createTestRoad('5000,0 5000,1000 5000,2000', { isOneWay: true }),
  createTestRoad('5000,1000 5010,1100 5010,1500 5300,1800', { isOneWay: true }),
  createTestRoad('-1500,500 0,500', { name: 'Rét utca' }),
]);
const TURNING_PATH = '0,0 0,2000 900,2000';
const STRAIGHT_PATH = '0,0 0,3000';
const START_TIME_MS = simulateDrive(STRAIGHT_PATH)[0]!.timestampMs;
const eventPastTurn = createTestEvent([30, 2000], { heading: 90 });

/** Drives one path a day, the last of them yesterday. */
function learnPaths(paths: string[], speedKmh = 54): TurnHistory {
  const history = createTurnHistory();
  paths.forEach((path, index) => {
    const startTimeMs = START_TIME_MS - (paths.length - index) * DAY_MS;
    const fixes = addPositionNoise(simulateDrive(path, { startTimeMs, speedKmh }), {
      sigmaMeters: 4,
      seed: index + 1,
    });
    const { trip } = runDrive({ network, history, fixes });
    if (trip) history.addTrip(trip);
  });
  return history;
}

const repeatPath = (path: string, count: number) => Array<string>(count).fill(path);
const turningHistory = learnPaths(repeatPath(TURNING_PATH, 6));

function drivePath(path: string, events: RoadEvent[], history = turningHistory, speedKmh = 54) {
  return runDrive({ network, history, events, fixes: simulateDrive(path, { speedKmh }) });
}

describe('the learned horizon', () => {
  it('announces an event just past the usual turn at the full lead', () => {
    const { alerts } = drivePath(TURNING_PATH, [eventPastTurn]);
    expect(alerts).toMatchObject([{ streetName: 'Kert utca' }]);
    expect(alerts[0]!.distanceMeters).toBeGreaterThan(430);
  });

  it('announces it at the minimum warning distance when the driver turns there half the time', () => {
    const history = learnPaths([TURNING_PATH, STRAIGHT_PATH, TURNING_PATH, STRAIGHT_PATH]);
    const [alert] = drivePath(TURNING_PATH, [eventPastTurn], history).alerts;
    expect(alert!.distanceMeters).toBeGreaterThan(80);
    expect(alert!.distanceMeters).toBeLessThan(110);
  });

  it('behaves as without a history on roads that no trip drove', () => {
    const events = [eventPastTurn, createTestEvent([0, 2200], { id: 'straight' })];
    const fixes = simulateDrive(TURNING_PATH);
    const { states, alerts } = runDrive({ network, events, fixes });
    const history = learnPaths(repeatPath('-1500,500 -400,500', 3));
    expect(history.trips).toHaveLength(3);
    expect(runDrive({ network, events, fixes, history })).toMatchObject({ states, alerts });
  });

  it('does not alert for an event that the driver always turns off before', () => {
    expect(drivePath(TURNING_PATH, [createTestEvent([0, 2200])]).alerts).toEqual([]);
  });

  it('does not alert for an event beyond the usual destination', () => {
    const history = learnPaths(repeatPath('0,0 0,1950', 3));
    expect(drivePath('0,0 0,1950', [createTestEvent([0, 2200])], history).alerts).toEqual([]);
  });

  it.each([
    { speedKmh: 30, minMeters: 80 },
    { speedKmh: 50, minMeters: 80 },
    { speedKmh: 90, minMeters: 185 },
    { speedKmh: 130, minMeters: 325 },
  ])(
    'leaves $minMeters m of warning at $speedKmh km/h when the driver goes straight on instead',
    ({ speedKmh, minMeters }) => {
      for (const pastJunctionMeters of [20, 60, 90, 110, 150, 200, 340, 400]) {
        const events = [createTestEvent([0, 2000 + pastJunctionMeters])];
        const { alerts } = drivePath(STRAIGHT_PATH, events, turningHistory, speedKmh);
        expect(alerts).toHaveLength(1);
        expect(alerts[0]!.distanceMeters).toBeGreaterThan(minMeters);
      }
    },
  );

  it('follows the trips that came the same way', () => {
    const sidePath = '-1500,500 0,500 0,3000';
    const history = learnPaths([...repeatPath(sidePath, 4), TURNING_PATH, sidePath, sidePath]);
    expect(drivePath(sidePath, [eventPastTurn], history).alerts).toEqual([]);
    const [alert] = drivePath(TURNING_PATH, [eventPastTurn], history).alerts;
    expect(alert!.distanceMeters).toBeGreaterThan(80);
  });

  it('does not expect a sharp turn of a car that is too fast to take it', () => {
    const history = learnPaths([STRAIGHT_PATH, TURNING_PATH, TURNING_PATH]);
    const events = [createTestEvent([80, 2000], { heading: 90 })];
    expect(drivePath(STRAIGHT_PATH, events, history, 54).alerts).toEqual([]);
    expect(drivePath(TURNING_PATH, events, history, 20).alerts[0]!.distanceMeters).toBeGreaterThan(
      80,
    );
  });

  it('waits for a rare turn that leaves room, although its road branches beyond the event', () => {
    const rarePath = '0,0 0,2000 150,2000 150,1500';
    const history = learnPaths([...repeatPath(STRAIGHT_PATH, 4), rarePath]);
    const events = [createTestEvent([80, 2000], { heading: 90 })];
    expect(drivePath(STRAIGHT_PATH, events, history, 20).alerts).toEqual([]);
  });

  it('expects a first return trip to go back the way it came', () => {
    const events = [
      createTestEvent([0, 1950], { id: 'south', heading: 180 }),
      createTestEvent([0, 2050], { id: 'north', heading: 0 }),
    ];
    const { alerts } = drivePath('900,2000 0,2000 0,0', events, learnPaths([TURNING_PATH]), 30);
    expect(alerts).toMatchObject([{ event: { id: 'south' } }]);
    expect(alerts[0]!.distanceMeters).toBeGreaterThan(80);
  });

  describe('while the fixes fit both branches of a shallow fork', () => {
    const simulateForkDrive = (path: string) =>
      removeVelocity(simulateDrive(path, { speedKmh: 90 }));

    it('keeps postponing an event beyond the usual exit', () => {
      const history = learnPaths(repeatPath('5000,0 5000,1000 5010,1100 5010,1500 5300,1800', 6));
      const fixes = simulateForkDrive('5000,0 5000,1000 5004,1100 5004,1490 5300,1800');
      const events = [createTestEvent([5000, 1900], { heading: 0 })];
      expect(runDrive({ network, events, fixes }).alerts).toHaveLength(1);
      expect(runDrive({ network, events, fixes, history }).alerts).toEqual([]);
    });

    it('still announces an event on the unusual branch', () => {
      const history = learnPaths(repeatPath('5000,0 5000,2000', 6));
      const fixes = simulateForkDrive('5000,0 5000,1000 5005.2,1100 5005.2,1450');
      const events = [createTestEvent([5010, 1400], { heading: 0 })];
      const { alerts } = runDrive({ network, events, fixes, history });
      expect(alerts[0]!.distanceMeters).toBeGreaterThan(125);
    });
  });

  it('learns a new habit from two trips, and forgets the old one after twelve', () => {
    const newHistory = learnPaths([
      ...repeatPath(STRAIGHT_PATH, 25),
      ...repeatPath(TURNING_PATH, 2),
    ]);
    const [alert] = drivePath(TURNING_PATH, [eventPastTurn], newHistory).alerts;
    expect(alert!.distanceMeters).toBeGreaterThan(80);

    const oldHistory = learnPaths([
      ...repeatPath(TURNING_PATH, 25),
      ...repeatPath(STRAIGHT_PATH, 12),
    ]);
    expect(drivePath(STRAIGHT_PATH, [eventPastTurn], oldHistory).alerts).toEqual([]);
  });

  it('keeps a habit in a street file that moved the junction and added others', () => {
    const newNetwork = createTestNetwork([
      createTestRoad('-300,1900 6,1900 300,1900'),
      createTestRoad('6,2008 900,2030'),
      createTestRoad('6,0 6,1900 6,2008 6,3000'),
    ]);
    const { alerts } = runDrive({
      network: newNetwork,
      history: turningHistory,
      events: [eventPastTurn],
      fixes: simulateDrive(TURNING_PATH),
    });
    expect(alerts[0]!.distanceMeters).toBeGreaterThan(80);
  });

  it('learns nothing from a walk', () => {
    expect(learnPaths(['0,1900 0,2000 100,2000'], 5).trips).toEqual([]);
  });

  it('does not show the limit of a camera past the turn on the road before it', () => {
    const { states } = drivePath(TURNING_PATH, [{ ...eventPastTurn, speedLimit: 90 }]);
    expect(states.find(({ nextEvent }) => nextEvent)).toMatchObject({
      speedLimit: null,
      nextEvent: { speedLimit: { speedKmh: 90 } },
    });
  });

  it('states the road ahead round the usual turn, and the event after the next on it', () => {
    const events = [
      createTestEvent([0, 1900], { id: 'next' }),
      createTestEvent([0, 2150], { id: 'straight' }),
      createTestEvent([300, 2000], { id: 'following' }),
    ];
    const { roadAhead, position, nextEvent, followingEvent } = drivePath(
      '0,0 0,1801',
      events,
    ).states.at(-1)!;
    expect([nextEvent?.event.id, followingEvent?.event.id]).toEqual(['next', 'following']);
    expect(getDistanceMeters(roadAhead[0]!, position)).toBeLessThan(1);
    expect(getDistanceMeters(roadAhead.at(-1)!, convertToCoordinates([360, 2000]))).toBeLessThan(3);
  });
});

describe('notices', () => {
  const accident = createTestEvent([500, 2000], { id: 'accident', type: 'accident', heading: 90 });

  it('gives one before the car moves, and still alerts at the event', () => {
    const engine = createTestEngine({ network, history: turningHistory, events: [accident] });
    const fixes = insertStop(simulateDrive(TURNING_PATH), 0, 5).slice(1);
    const { notices } = feedFixes(engine, fixes.slice(0, 1));
    expect(notices).toMatchObject([{ event: accident, streetName: 'Kert utca' }]);
    expect(notices[0]!.distanceMeters).toBeCloseTo(2500, -1);
    expect(feedFixes(engine, fixes.slice(1))).toMatchObject({
      notices: [],
      alertedIds: ['accident'],
    });
  });

  it('gives one as soon as the event is reported, among 10,000 others', () => {
    const engine = createTestEngine({ network, history: turningHistory });
    const fixes = simulateDrive(TURNING_PATH);
    feedFixes(engine, fixes.slice(0, 60));
    const others = Array<RoadEvent>(10_000).fill(createTestEvent([9000, 9000]));
    engine.setEvents([...others, { ...accident, type: 'congestion' }]);
    expect(feedFixes(engine, fixes.slice(60, 63)).notices).toHaveLength(1);
  });

  it.each<[string, Partial<RoadEvent>]>([
    ['a police check', { type: 'police' }],
    ['the opposite direction', { heading: 270 }],
    ['an event that has ended', { validTo: new Date(START_TIME_MS - HOUR_MS).toISOString() }],
    ['another road', { ...convertToCoordinates([0, 2150]), heading: 0 }],
    ['an event that is about to alert', { ...convertToCoordinates([0, 520]), heading: 0 }],
  ])('gives none for %s', (_, overrides) => {
    expect(drivePath(TURNING_PATH, [{ ...accident, ...overrides }]).notices).toEqual([]);
  });

  it('gives none for a route driven once or rarely, or for an event behind the car', () => {
    const rareHistory = learnPaths([TURNING_PATH, TURNING_PATH, ...repeatPath(STRAIGHT_PATH, 5)]);
    expect(drivePath(TURNING_PATH, [accident], rareHistory).notices).toEqual([]);
    expect(drivePath(TURNING_PATH, [accident], learnPaths([TURNING_PATH])).notices).toEqual([]);
    const passedEvent = { ...accident, ...convertToCoordinates([0, 400]), heading: 0 };
    expect(drivePath('0,1200 0,2000', [passedEvent]).notices).toEqual([]);
  });
});
