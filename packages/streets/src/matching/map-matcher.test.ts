import { getDistanceMeters, offsetCoordinates, type LocationFix } from '@guide/core/geo';
import { describe, expect, it } from 'vitest';
import {
  addPositionNoise,
  createTestNetwork,
  createTestRoad,
  insertStop,
  removeVelocity,
  runDrive,
  simulateDrive,
} from '../../test';
import type { Road } from '../encoder';

const MAIN_ROAD = createTestRoad('0,0 0,300 0,600 0,1500', { name: 'Main', roadClass: 'primary' });
const SERVICE_ROAD = createTestRoad('0,300 18,330 18,1500', {
  name: 'Service',
  roadClass: 'service',
});

/** Returns the matched street names in order, without consecutive repeats. */
function listMatchedStreets(roads: Road[], fixes: LocationFix[]) {
  const { states } = runDrive({ network: createTestNetwork(roads), fixes });
  const names = states.map((state) => (state.isMatched ? state.street?.name : null));
  return names.filter((name, index) => name !== names[index - 1]);
}

describe.each([
  ['with speed and heading', (fixes: LocationFix[]) => fixes],
  ['with positions only', removeVelocity],
])('%s', (_description, transformFixes) => {
  function createFixes(path: string, speedKmh = 36): LocationFix[] {
    return transformFixes(
      addPositionNoise(simulateDrive(path, { speedKmh }), { sigmaMeters: 4, seed: 1 }),
    );
  }

  it('stays on the main road when the error drifts toward a parallel service road', () => {
    const fixes = createFixes('0,0 0,1500').map((fix, index) => ({
      ...fix,
      ...offsetCoordinates(fix, 90, index > 60 && index < 90 ? 12 : 0),
    }));
    expect(listMatchedStreets([MAIN_ROAD, SERVICE_ROAD], fixes)).toEqual(['Main']);
  });

  it('follows the car onto a parallel service road', () => {
    const fixes = createFixes('0,0 0,300 18,330 18,1500');
    expect(listMatchedStreets([MAIN_ROAD, SERVICE_ROAD], fixes)).toEqual(['Main', 'Service']);
  });

  it('ignores a multipath burst that lands on another street', () => {
    const roads = [MAIN_ROAD, createTestRoad('40,0 40,1500', { name: 'Parallel' })];
    const fixes = createFixes('0,0 0,1000').map((fix, index) => ({
      ...fix,
      ...offsetCoordinates(fix, 90, index >= 50 && index < 54 ? 40 : 0),
    }));
    expect(listMatchedStreets(roads, fixes)).toEqual(['Main']);
  });

  it('passes under a flyover, then joins it by the ramp', () => {
    const ramp = '0,600 15,640 50,660 90,640 110,590 90,530 50,500';
    const roads = [
      MAIN_ROAD,
      createTestRoad('500,500 50,500 -500,500', { name: 'Flyover', isBridge: true }),
      createTestRoad(ramp, { name: 'Ramp', isLink: true, isOneWay: true }),
    ];
    expect(listMatchedStreets(roads, createFixes(`0,0 ${ramp} -500,500`))).toEqual([
      'Main',
      'Ramp',
      'Flyover',
    ]);
  });

  it('takes the third exit of a roundabout', () => {
    const arc = '0,-20 14,-14 20,0 14,14 0,20 -14,14 -20,0';
    const roads = [
      createTestRoad(`${arc} -14,-14 0,-20`, { name: 'Ring', isRoundabout: true, isOneWay: true }),
      createTestRoad('0,-300 0,-20', { name: 'South' }),
      createTestRoad('20,0 300,0', { name: 'East' }),
      createTestRoad('0,20 0,300', { name: 'North' }),
      createTestRoad('-20,0 -300,0', { name: 'West' }),
    ];
    expect(listMatchedStreets(roads, createFixes(`0,-300 ${arc} -300,0`, 25))).toEqual([
      'South',
      'Ring',
      'West',
    ]);
  });

  it('matches the first fix after a tunnel', () => {
    const roads = [
      createTestRoad('0,0 0,300', { name: 'Before' }),
      createTestRoad('0,300 0,1200', { name: 'Tunnel', isTunnel: true }),
      createTestRoad('0,1200 0,1500', { name: 'After' }),
    ];
    const fixes = createFixes('0,0 0,1500').filter((_, index) => index < 28 || index > 122);
    expect(listMatchedStreets(roads, fixes)).toEqual(['Before', 'After']);
  });

  it('reverses its heading after a U-turn', () => {
    const fixes = createFixes('0,700 0,900 0,700', 20);
    const { states } = runDrive({ network: createTestNetwork([MAIN_ROAD]), fixes });
    expect(states[30]?.headingDegrees).toBeCloseTo(0);
    expect(states[42]?.headingDegrees).toBeCloseTo(180);
  });

  it('reports the speed', () => {
    const { states } = runDrive({
      network: createTestNetwork([MAIN_ROAD]),
      fixes: createFixes('0,0 0,1000', 72),
    });
    expect(Math.abs(states.at(-1)!.speedKmh! - 72)).toBeLessThan(8);
  });
});

it('holds its position and heading at a red light despite the drift', () => {
  const roads = [MAIN_ROAD, createTestRoad('-300,600 0,600 300,600', { name: 'Cross' })];
  const exactFixes = insertStop(simulateDrive('0,0 0,900', { speedKmh: 18 }), 118, 120);
  const fixes = addPositionNoise(exactFixes, { sigmaMeters: 10, seed: 1 });
  const { states } = runDrive({ network: createTestNetwork(roads), fixes });

  for (const state of states.slice(118, 238)) {
    expect(state).toMatchObject({ street: { name: 'Main' }, headingDegrees: 0 });
    expect(getDistanceMeters(state.position, exactFixes[118]!)).toBeLessThan(12);
  }
});

it('stands still when the speed is missing after a deceleration, as on Android', () => {
  const exactFixes = insertStop(simulateDrive('0,0 0,400', { speedKmh: 10 }), 30, 90);
  const fixes = addPositionNoise(exactFixes, { sigmaMeters: 10, seed: 1 }).map((fix) => ({
    ...fix,
    speedMps: fix.speedMps || null,
  }));
  const { states } = runDrive({ network: createTestNetwork([MAIN_ROAD]), fixes });
  expect(new Set(states.slice(31, 121).map((state) => state.speedKmh))).toEqual(new Set([0]));
});

it('derives the speed again when a slow car drives on without a measured one', () => {
  const exactFixes = simulateDrive('0,0 0,400', { speedKmh: 10 });
  const fixes = [...exactFixes.slice(0, 30), ...removeVelocity(exactFixes.slice(30))];
  const { states } = runDrive({ network: createTestNetwork([MAIN_ROAD]), fixes });
  expect(states[70]?.speedKmh).toBeCloseTo(10, -1);
});

it('keeps the match around a sharp corner between fixes that are 5 s apart', () => {
  const path = '0,0 0,440 300,290';
  const fixes = removeVelocity(simulateDrive(path, { speedKmh: 36 }));
  const sparseFixes = fixes.filter((_, index) => index % 5 === 0);
  expect(listMatchedStreets([createTestRoad(path, { name: 'Bend' })], sparseFixes)).toEqual([
    'Bend',
  ]);
});

it('reports zero speed at a standstill when the receiver reports none', () => {
  const fixes = removeVelocity(insertStop(simulateDrive('0,0 0,200', { speedKmh: 18 }), 20, 30));
  const { states } = runDrive({ network: createTestNetwork([MAIN_ROAD]), fixes });
  expect(states[40]).toMatchObject({ speedKmh: 0, headingDegrees: 0 });
});
