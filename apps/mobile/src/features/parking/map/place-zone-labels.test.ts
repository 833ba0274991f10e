import { offsetCoordinates } from '@guide/core/geo';
import { createZoneIndex } from '@guide/core/parking';
import { createSquare, createTestZone, ZONE_CENTER } from '@guide/core/test/parking-fixtures';
import { expect, it } from 'vitest';
import { getVisibleRegion } from '../../../platform/map/map-geometry';
import { placeZoneLabels } from './place-zone-labels';

it('labels each visible zone inside its own area, also one that surrounds another', () => {
  const index = createZoneIndex([
    createTestZone({ code: 'INNER', polygon: createSquare(ZONE_CENTER, 250) }),
    createTestZone({ code: 'OUTER', polygon: createSquare(ZONE_CENTER, 3000) }),
    createTestZone({ polygon: createSquare(offsetCoordinates(ZONE_CENTER, 90, 9000), 500) }),
  ]);
  const region = getVisibleRegion({ center: ZONE_CENTER, zoom: 14 }, { width: 390, height: 600 });

  const labels = placeZoneLabels(index, region, [ZONE_CENTER]);

  expect(labels.map(({ zone }) => zone.code).sort()).toEqual(['INNER', 'OUTER']);
  for (const { zone, position } of labels) expect(index.detectZone(position, 0).zone).toBe(zone);

  const pins = labels.map(({ position }) => position);
  const movedLabels = placeZoneLabels(index, region, pins);
  expect(movedLabels).toHaveLength(2);
  for (const { position } of movedLabels) expect(pins).not.toContainEqual(position);
});
