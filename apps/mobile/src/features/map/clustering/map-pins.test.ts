import { getBoundingBox, offsetCoordinates } from '@guide/core/geo';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createTestPlace, TEST_ORIGIN } from '../../../../test/test-places';
import type { MapMarker, MapRegion } from '../../../platform/map/map-component';
import { arrangePins, createPoint } from './map-pins';

const CAMERA_MARKER: MapMarker = {
  ...TEST_ORIGIN,
  id: 'camera',
  kind: 'event:speedcam',
  label: 'Speed camera',
};

function createRegion(zoom: number): MapRegion {
  return { center: TEST_ORIGIN, zoom, bounds: getBoundingBox(TEST_ORIGIN, 1000) };
}

describe('arrangePins', () => {
  const points = [0, 10, 200, 5000].map((distanceMeters) =>
    createPoint(createTestPlace(`at-${distanceMeters}`, distanceMeters)),
  );

  it('merges only overlapping places at street level, and never hides a road event there', () => {
    expect(arrangePins(createRegion(16), points, [CAMERA_MARKER])).toMatchObject({
      clusters: [{ count: 2 }],
      places: [{ id: 'at-200' }],
      roadEventMarkers: [CAMERA_MARKER],
    });
  });

  it('merges road events too in a view of the country', () => {
    expect(arrangePins(createRegion(7), points, [CAMERA_MARKER])).toMatchObject({
      clusters: [{ count: 5 }],
      places: [],
      roadEventMarkers: [],
    });
  });

  it('shows or counts every place in view exactly once', () => {
    const positionArbitrary = fc
      .tuple(fc.nat(359), fc.nat(1000))
      .map(([heading, distanceMeters]) => offsetCoordinates(TEST_ORIGIN, heading, distanceMeters));
    fc.assert(
      fc.property(
        fc.array(positionArbitrary, { size: 'medium' }),
        fc.integer({ min: 4, max: 19 }),
        (positions, zoom) => {
          const placePoints = positions.map((position, index) =>
            createPoint(createTestPlace(String(index), 0, position)),
          );

          const { places, clusters } = arrangePins(createRegion(zoom), placePoints, []);

          expect(clusters.reduce((sum, { count }) => sum + count, places.length)).toBe(
            positions.length,
          );
        },
      ),
    );
  });
});
