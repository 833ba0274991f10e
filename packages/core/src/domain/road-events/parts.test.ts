import fc from 'fast-check';
import { expect, test } from 'vitest';
import { offsetCoordinates } from '../../lib/geo';
import { formatTimestamp, HOUR_MS } from '../../lib/time';
import { combineReports, splitEvent } from './parts';
import { roadEventSchema, type RoadEvent } from './road-event';
import { isRoadEventActive } from './validity';

const hourArbitrary = fc.integer({ min: 0, max: 6 });
const reportArbitrary = fc
  .record({
    street: fc.constantFrom('Main', 'Cross'),
    heading: fc.constantFrom(undefined, 0, 180),
    note: fc.constantFrom(undefined, 'Left lane'),
    speedLimit: fc.constantFrom(undefined, 50),
    offsetMeters: fc.constantFrom(0, 5, 90),
    startHour: hourArbitrary,
    hourCount: fc.integer({ min: 1, max: 4 }),
  })
  .map(({ offsetMeters, startHour, hourCount, ...fields }): RoadEvent => ({
    ...fields,
    ...offsetCoordinates({ lat: 47.5, lon: 19 }, 0, offsetMeters),
    id: 'event',
    type: 'speedcam',
    isFixed: false,
    isReviewed: false,
    createdAt: formatTimestamp(0),
    validFrom: formatTimestamp(startHour * HOUR_MS),
    validTo: formatTimestamp((startHour + hourCount) * HOUR_MS),
    confirmations: 0,
    goneVotes: 0,
    status: 'active',
  }));

/** Lists each street and direction that alerts at `timeMs`, alone and with its note and limit. */
function listStatements(events: RoadEvent[], timeMs: number): Set<string> {
  return new Set(
    events
      .filter((event) => isRoadEventActive(event, timeMs))
      .flatMap(({ street, heading, note, speedLimit }) =>
        (heading === undefined ? [0, 180] : [heading]).flatMap((direction) =>
          [undefined, note, speedLimit].map((detail) => `${street} ${direction} ${detail}`),
        ),
      ),
  );
}

test('a published event states exactly what its reports state, at every instant', () => {
  fc.assert(
    fc.property(
      reportArbitrary,
      fc.array(reportArbitrary),
      hourArbitrary,
      (first, others, hour) => {
        const event = roadEventSchema.parse(
          JSON.parse(JSON.stringify(combineReports([first, ...others]))),
        );
        const expected = listStatements([first, ...others], hour * HOUR_MS);

        expect(listStatements(splitEvent(event), hour * HOUR_MS)).toEqual(expected);
        expect(isRoadEventActive(event, hour * HOUR_MS)).toBe(expected.size > 0);
      },
    ),
  );
});
