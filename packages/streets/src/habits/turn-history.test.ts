import { DAY_MS, MINUTE_MS } from '@guide/core/time';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { UNITS_PER_DEGREE } from '../format/grid';
import { decodeTrip, encodeTrip, type Trip } from './trip';
import { createTurnHistory } from './turn-history';

function createTrip(startedAtMs: number, lon: number, turnCount = 1): Trip {
  const turns = Array.from({ length: turnCount }, (_, index) => ({
    lat: 47 + index / 1000,
    lon,
    entryBearingDegrees: 0,
    exitBearingDegrees: 0,
  }));
  return { startedAtMs, turns };
}

it('decodes any trip as it was encoded', () => {
  const createDegrees = (max: number) =>
    fc
      .integer({ min: -max * UNITS_PER_DEGREE, max: max * UNITS_PER_DEGREE })
      .map((units) => units / UNITS_PER_DEGREE);
  const turnArbitrary = fc.record({
    lat: createDegrees(85),
    lon: createDegrees(180),
    entryBearingDegrees: fc.nat(360),
    exitBearingDegrees: fc.nat(360),
  });
  const tripArbitrary = fc.record({
    startedAtMs: fc.nat().map((minutes) => minutes * MINUTE_MS),
    turns: fc.array(turnArbitrary),
  });
  fc.assert(
    fc.property(tripArbitrary, (trip) => {
      expect(decodeTrip(encodeTrip(trip))).toEqual(trip);
    }),
  );
});

it('decodes format version 1, which phones have stored', () => {
  const bytes = Uint8Array.of(1, 120, 1, 128, 241, 4, 255, 240, 4, 90, 180, 1);
  expect(decodeTrip(bytes)).toEqual({
    startedAtMs: 60 * MINUTE_MS,
    turns: [{ lat: 1 / 9, lon: -1 / 9, entryBearingDegrees: 90, exitBearingDegrees: 180 }],
  });
});

it('rejects a trip of another format version', () => {
  expect(() => decodeTrip(Uint8Array.of(2, 0, 0))).toThrow('must be 1, received 2');
});

it.each([
  { limit: 'trips', tripCount: 520, turnCount: 1, intervalMs: MINUTE_MS, keptCount: 500 },
  { limit: 'turns', tripCount: 14, turnCount: 5000, intervalMs: DAY_MS, keptCount: 12 },
  { limit: 'days', tripCount: 6, turnCount: 1, intervalMs: 100 * DAY_MS, keptCount: 4 },
])(
  'drops the oldest trips past its limit of $limit',
  ({ tripCount, turnCount, intervalMs, keptCount }) => {
    const history = createTurnHistory();
    const trips = Array.from({ length: tripCount }, (_, index) =>
      createTrip(index * intervalMs, 19 + index / 100, turnCount),
    );
    for (const trip of trips) history.addTrip(trip);

    expect(history.trips).toHaveLength(keptCount);
    expect(trips.map(({ turns }) => history.findTurnsNear(turns[0]!, 10).length)).toEqual(
      trips.map((_, index) => Number(index >= tripCount - keptCount)),
    );
  },
);

it('keeps a turn for a later trip when it drops one that made the turn twice', () => {
  const history = createTurnHistory();
  const { turns } = createTrip(0, 19);
  history.addTrip({ startedAtMs: 0, turns: [...turns, ...turns] });
  history.addTrip({ startedAtMs: 400 * DAY_MS, turns });
  expect(history.findTurnsNear(turns[0]!, 10)).toMatchObject([
    { trips: [{ startedAtMs: 400 * DAY_MS }] },
  ]);
});
