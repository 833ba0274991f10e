import { describe, expect, it } from 'vitest';
import { createSquare, createTestZone, ZONE_CENTER } from '../../../test/parking-fixtures';
import { offsetCoordinates } from '../../lib/geo';
import { createZoneIndex } from './zone-index';

const moveEast = (distanceMeters: number) => offsetCoordinates(ZONE_CENTER, 90, distanceMeters);

describe('createZoneIndex', () => {
  const westZone = createTestZone({ code: 'Z1' });
  const eastZone = createTestZone({ code: '0601', polygon: createSquare(moveEast(200), 100) });
  const index = createZoneIndex([westZone, eastZone]);

  it('lists a neighbour within the accuracy plus 25 m', () => {
    expect(index.detectZone(moveEast(64), 10)).toEqual({ zone: westZone, neighbors: [] });
    expect(index.detectZone(moveEast(66), 10)).toEqual({ zone: westZone, neighbors: [eastZone] });
  });

  it('detects no zone just outside one, but lists it', () => {
    expect(index.detectZone(moveEast(310), 5)).toEqual({ zone: null, neighbors: [eastZone] });
  });

  it('prefers the smaller of nested zones', () => {
    const outerZone = createTestZone({ code: 'Z2', polygon: createSquare(ZONE_CENTER, 1000) });
    expect(createZoneIndex([outerZone, westZone]).detectZone(ZONE_CENTER, 5)).toEqual({
      zone: westZone,
      neighbors: [outerZone],
    });
  });

  it('finds the zone at a position, or else the nearest within a radius', () => {
    expect(index.findNearestZone(ZONE_CENTER, 0)).toEqual({ zone: westZone, distanceMeters: 0 });
    expect(index.findNearestZone(moveEast(350), 60)?.distanceMeters).toBeCloseTo(50, 0);
    expect(index.findNearestZone(moveEast(350), 40)).toBeNull();
  });

  it('excludes a hole', () => {
    const rings = [500, 100].flatMap(
      (halfSideMeters) => createSquare(ZONE_CENTER, halfSideMeters).coordinates[0]!,
    );
    const zone = createTestZone({ polygon: { type: 'MultiPolygon', coordinates: [rings] } });
    expect(createZoneIndex([zone]).detectZone(ZONE_CENTER, 5).zone).toBeNull();
  });

  it('finds a code in any case, but not without its leading zero', () => {
    expect(index.findZoneByCode(' z1 ', null)).toBe(westZone);
    expect(index.findZoneByCode('601', null)).toBeNull();
  });

  it('resolves a code that two cities use to the nearer zone', () => {
    const distantZone = createTestZone({ polygon: createSquare(moveEast(9000), 100) });
    expect(createZoneIndex([distantZone, westZone]).findZoneByCode('Z1', moveEast(500))).toBe(
      westZone,
    );
  });

  it('accepts an empty zone list', () => {
    expect(createZoneIndex([]).detectZone(ZONE_CENTER, 5)).toEqual({ zone: null, neighbors: [] });
  });
});
