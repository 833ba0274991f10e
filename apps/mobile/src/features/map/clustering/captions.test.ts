import { BUDAPEST_CENTER, offsetCoordinates } from '@guide/core/geo';
import { expect, it } from 'vitest';
import type { MapMarker } from '../../../platform/map/map-component';
import { getMetersPerDp, getVisibleRegion } from '../../../platform/map/map-geometry';
import { omitCrowdedCaptions, selectUncrowdedMarkers } from './captions';

const REGION = getVisibleRegion({ center: BUDAPEST_CENTER, zoom: 16 }, { width: 360, height: 640 });

function createMarker(id: string, southwardOffsetDp: number): MapMarker {
  const position = offsetCoordinates(
    BUDAPEST_CENTER,
    180,
    southwardOffsetDp * getMetersPerDp(REGION),
  );
  return { ...position, id, kind: 'place:shop', label: id, caption: id };
}

const MARKERS = [createMarker('first', 0), createMarker('below', 40), createMarker('apart', 200)];

it('drops a marker that is too close to an earlier one or another pin', () => {
  expect(selectUncrowdedMarkers(REGION, MARKERS, [])).toMatchObject([
    { id: 'first' },
    { id: 'apart' },
  ]);
  expect(selectUncrowdedMarkers(REGION, MARKERS, [createMarker('camera', 230)])).toMatchObject([
    { id: 'first' },
  ]);
});

it('keeps a marker whose caption would lie under a pin, without the caption', () => {
  expect(omitCrowdedCaptions(REGION, MARKERS, []).map(({ caption }) => caption)).toEqual([
    undefined,
    'below',
    'apart',
  ]);
});
