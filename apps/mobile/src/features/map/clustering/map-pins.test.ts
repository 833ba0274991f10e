import { getBoundingBox, offsetCoordinates } from '@guide/core/geo';
import { createTestPlace, TEST_ORIGIN } from '@guide/replica/test';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { MapMarker, MapRegion } from '../../../platform/map/map-component';
import { getLonDegreesPerDp } from '../../../platform/map/map-geometry';
import { arrangePlacePins, arrangeRoadEventPins, createPlacePoint } from './map-pins';

const CAMERA_MARKER: MapMarker = {
  ...TEST_ORIGIN,
  id: 'camera',
  kind: 'event:speedcam',
  label: 'Speed camera',
};

function createRegion(zoom: number): MapRegion {
  return { center: TEST_ORIGIN, zoom, bounds: getBoundingBox(TEST_ORIGIN, 1000) };
}

describe('arrangePlacePins', () => {
  const points = [0, 10, 200, 5000].map((distanceMeters) =>
    createPlacePoint(createTestPlace(`at-${distanceMeters}`, distanceMeters)),
  );

  it('merges only overlapping places at street level', () => {
    expect(arrangePlacePins(createRegion(16), points)).toMatchObject({
      clusters: [{ count: 2, kind: 'place:pharmacy' }],
      items: [{ id: 'at-200' }],
    });
  });

  it('an overview cluster has the kind of its places', () => {
    expect(arrangePlacePins(createRegion(7), points)).toMatchObject({
      clusters: [{ count: 4, kind: 'place:pharmacy' }],
      items: [],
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
            createPlacePoint(createTestPlace(String(index), 0, position)),
          );

          const { items, clusters } = arrangePlacePins(createRegion(zoom), placePoints);

          expect(clusters.reduce((sum, { count }) => sum + count, items.length)).toBe(
            positions.length,
          );
        },
      ),
    );
  });
});

describe('arrangeRoadEventPins', () => {
  const markers: MapMarker[] = [
    CAMERA_MARKER,
    { ...CAMERA_MARKER, id: 'opposite-camera' },
    { ...CAMERA_MARKER, id: 'accident', kind: 'event:accident' },
  ];

  it('gives a cluster the kind of most of its events, not that of the first', () => {
    const roadworks = ['a', 'b'].map((id): MapMarker => ({
      ...CAMERA_MARKER,
      id,
      kind: 'event:roadworks',
    }));
    expect(
      arrangeRoadEventPins(createRegion(7), [CAMERA_MARKER, ...roadworks]).clusters,
    ).toMatchObject([{ count: 3, kind: 'event:roadworks' }]);
  });

  it('shows every event in a view of a city, and those at one position side by side', () => {
    const spacingDegrees = 44 * getLonDegreesPerDp(12);
    expect(arrangeRoadEventPins(createRegion(12), markers)).toEqual({
      items: markers.map((marker, index) => ({
        ...marker,
        lon: marker.lon + (index - 1) * spacingDegrees,
      })),
      clusters: [],
    });
  });

  it('clusters events with an event kind at country zoom', () => {
    expect(arrangeRoadEventPins(createRegion(7), markers)).toMatchObject({
      items: [],
      clusters: [{ count: 3, kind: 'event:speedcam' }],
    });
  });
});
