import { HOUR_MS } from '@guide/core/time';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  createTestEngine,
  createTestEvent,
  createTestNetwork,
  createTestRoad,
  encodeTestRoads,
  feedFixes,
  removeVelocity,
  runDrive,
  simulateDrive,
} from '../../test';
import { openStreetNetwork } from '../network/street-network';

const ROADS = [
  createTestRoad('0,0 0,5000', { name: 'First' }),
  createTestRoad('0,5000 0,9000', { name: 'Second' }),
];
const network = createTestNetwork(ROADS);
/** The car is within the lead from fix 37, and passes between fixes 66 and 67. */
const camera = createTestEvent([0, 1000]);
const events = [camera];
const fixes = simulateDrive('0,0 0,9000');

function getFixTime(index: number): string {
  return new Date(fixes[index]!.timestampMs).toISOString();
}

function openObservedNetwork(onRead: () => void) {
  const bytes = encodeTestRoads(ROADS);
  return openStreetNetwork({
    readBytes(offset, length) {
      onRead();
      return bytes.subarray(offset, offset + length);
    },
  });
}

describe('batches', () => {
  it('alerts with the distance at the newest fix of a batch in any order', () => {
    const update = createTestEngine({ network, events }).processFixes(fixes.slice(0, 51).reverse());
    expect(update?.alerts).toMatchObject([
      { distanceMeters: expect.closeTo(250, -1), streetName: 'First' },
    ]);
  });

  it('never alerts for an event that the car passed within the batch', () => {
    const engine = createTestEngine({ network, events });
    expect(engine.processFixes(fixes.slice(0, 70))?.alerts).toEqual([]);
    expect(feedFixes(engine, fixes.slice(70)).alerts).toEqual([]);
  });

  it('reports a pass that happened within a batch', () => {
    const engine = createTestEngine({ network, events });
    engine.processFixes(fixes.slice(0, 50));
    expect(engine.processFixes(fixes.slice(50, 80))?.passedEvents).toEqual([camera]);
  });

  it('ignores repeated, late and approximate fixes', () => {
    const engine = createTestEngine({ network, events });
    engine.processFixes(fixes.slice(70, 80));
    expect(
      engine.processFixes([fixes[79]!, fixes[50]!, { ...fixes[80]!, accuracyMeters: 2000 }]),
    ).toBeNull();
  });

  it('derives no speed, and so no long lead, from a jump in position', () => {
    const jump = removeVelocity([
      fixes[0]!,
      { ...fixes[200]!, timestampMs: fixes[1]!.timestampMs },
    ]);
    const drive = runDrive({ network: null, events: [createTestEvent([0, 8000])], fixes: jump });
    expect(drive).toMatchObject({ alerts: [], states: [{ speedKmh: null }, { speedKmh: null }] });
  });

  it('returns a finite state for arbitrary measurements, and recovers from them', () => {
    const measurement = fc.option(fc.oneof(fc.double(), fc.nat(400)));
    const corruption = fc.record(
      {
        lat: fc.double(),
        lon: fc.double(),
        accuracyMeters: measurement,
        headingDegrees: measurement,
        speedMps: measurement,
      },
      { requiredKeys: [] },
    );
    fc.assert(
      fc.property(fc.array(corruption, { maxLength: 20 }), (corruptions) => {
        const corruptFixes = fixes
          .slice(0, 200)
          .map((fix, index) => ({ ...fix, ...corruptions[index] }));
        const { states, alerts } = runDrive({
          network,
          events: [createTestEvent([0, 2900])],
          fixes: corruptFixes,
        });
        const sums = states.map(
          ({ position, speedKmh, headingDegrees }) =>
            position.lat + position.lon + (speedKmh ?? 0) + (headingDegrees ?? 0),
        );
        expect(sums.every(Number.isFinite)).toBe(true);
        expect(alerts.length).toBeGreaterThan(0);
        expect(states.at(-1)?.isMatched).toBe(true);
      }),
    );
  });
});

describe('the clock', () => {
  it('defers an alert from stale fixes to the first current one', () => {
    const engine = createTestEngine({
      network,
      events,
      clock: { getTimeMs: () => fixes[60]!.timestampMs },
    });
    expect(feedFixes(engine, fixes.slice(0, 49)).alerts).toEqual([]);
    expect(engine.processFixes(fixes.slice(49, 61))?.alerts).toHaveLength(1);
  });

  it('does not alert for an event that the car has reached since the fix', () => {
    const engine = createTestEngine({
      network,
      events,
      clock: { getTimeMs: () => fixes[68]!.timestampMs },
    });
    expect(engine.processFixes(fixes.slice(0, 65))?.alerts).toEqual([]);
  });

  it('recovers from a fix that is dated in the future', () => {
    const engine = createTestEngine({
      network,
      events,
      clock: { getTimeMs: () => fixes[50]!.timestampMs },
    });
    engine.processFixes([{ ...fixes[0]!, timestampMs: fixes[0]!.timestampMs + HOUR_MS }]);
    expect(feedFixes(engine, fixes.slice(48, 51)).alerts).toHaveLength(1);
  });
});

describe('changes during a drive', () => {
  it('announces a new event at once, and not again when the list is refreshed', () => {
    const engine = createTestEngine({ network });
    feedFixes(engine, fixes.slice(0, 50));
    engine.setEvents([camera]);
    expect(feedFixes(engine, fixes.slice(50, 51)).alerts).toHaveLength(1);

    engine.setEvents([{ ...camera, confirmations: 1 }]);
    const { alerts, states } = feedFixes(engine, fixes.slice(51, 80));
    expect(alerts).toEqual([]);
    expect(states[0]?.nextEvent?.event.confirmations).toBe(1);
  });

  it('neither shows nor reports a pass of an event that was removed', () => {
    const engine = createTestEngine({ network, events });
    feedFixes(engine, fixes.slice(0, 50));
    engine.setEvents([]);
    const { states, passedIds } = feedFixes(engine, fixes.slice(50, 80));
    expect(states[0]?.nextEvent).toBeNull();
    expect(passedIds).toEqual([]);
  });

  it('judges validity at the time of each fix', () => {
    const timedEvents = [
      { ...camera, id: 'expired', validTo: getFixTime(30) },
      { ...camera, id: 'starting', validFrom: getFixTime(55) },
      { ...camera, id: 'planned', validFrom: getFixTime(70) },
      { ...camera, id: 'removed', status: 'removed' as const },
    ];
    const { alertedIds, states } = runDrive({ network, events: timedEvents, fixes });
    expect(alertedIds).toEqual(['starting']);
    expect(states.findIndex((state) => state.nextEvent)).toBe(55);
  });

  it('applies new settings from the next fix', () => {
    const engine = createTestEngine({
      network,
      events: [camera, { ...camera, id: 'police', type: 'police' }],
    });
    feedFixes(engine, fixes.slice(0, 35));
    engine.setSettings({ isBuiltUpModeEnabled: false, alertTypes: ['police'] });
    expect(feedFixes(engine, fixes.slice(35, 80)).alertedIds).toEqual(['police']);
  });
});

describe('lookup failures', () => {
  it('reuses the previous street when a lookup takes longer than 2 s', () => {
    let timeMs = 0;
    let readDurationMs = 0;
    const engine = createTestEngine({
      network: openObservedNetwork(() => (timeMs += readDurationMs)),
      clock: { getTimeMs: () => timeMs },
    });
    feedFixes(engine, fixes.slice(0, 10));

    readDurationMs = 2001;
    expect(engine.processFixes([fixes[500]!])?.state.street?.name).toBe('First');
    readDurationMs = 0;
    expect(engine.processFixes([fixes[501]!])?.state.street?.name).toBe('Second');
  });

  it('starts no block read after the 2 s timeout, alerts by the cone, and matches at a later fix', () => {
    const readDurationMs = 1100;
    let timeMs = fixes[50]!.timestampMs;
    let isSlow = false;
    const engine = createTestEngine({
      network: openObservedNetwork(() => (timeMs += isSlow ? readDurationMs : 0)),
      events,
      clock: { getTimeMs: () => timeMs },
    });

    isSlow = true;
    const update = engine.processFixes([fixes[50]!]);

    // A block takes two reads: its header and its payload.
    expect(timeMs - fixes[50]!.timestampMs).toBe(2 * readDurationMs);
    expect(update).toMatchObject({ alerts: [{ event: camera }], state: { isMatched: false } });
    const laterUpdates = fixes
      .slice(53, 110)
      .filter((_, index) => index % 3 === 0)
      .map((fix) => {
        timeMs = fix.timestampMs;
        return engine.processFixes([fix]);
      });
    expect(laterUpdates.some((laterUpdate) => laterUpdate?.state.isMatched)).toBe(true);
  });

  it('keeps alerting, and sets isStreetDataUnavailable, when the street file becomes unreadable', () => {
    let isReadable = true;
    const failingNetwork = openObservedNetwork(() => {
      if (!isReadable) throw new Error('EIO');
    });
    const engine = createTestEngine({
      network: failingNetwork,
      events: [createTestEvent([0, 7000])],
    });
    feedFixes(engine, fixes.slice(0, 10));

    isReadable = false;
    const { alerts, states } = feedFixes(engine, fixes.slice(10));
    expect(alerts).toHaveLength(1);
    expect(states.at(-1)).toMatchObject({
      isStreetDataUnavailable: true,
      street: { name: 'First' },
    });
  });
});
