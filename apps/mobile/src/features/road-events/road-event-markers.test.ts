import { getFormatter } from '@guide/core/format';
import { getBoundingBox } from '@guide/core/geo';
import { createTestEvent } from '@guide/streets/test';
import { expect, it } from 'vitest';
import { createI18n } from '../../i18n/create-i18n';
import { createRoadEventMarkers } from './road-event-markers';

it.each([
  { omitsFixedCameras: false, expectedIds: ['fixed', 'mobile'] },
  { omitsFixedCameras: true, expectedIds: ['mobile'] },
])(
  'returns the cameras $expectedIds with omitsFixedCameras $omitsFixedCameras',
  async ({ omitsFixedCameras, expectedIds }) => {
    const fixedCamera = createTestEvent([0, 0], { id: 'fixed' });
    const mobileCamera = createTestEvent([200, 0], { id: 'mobile', isFixed: false });
    const timeMs = Date.parse(mobileCamera.validFrom);

    const markers = createRoadEventMarkers([fixedCamera, mobileCamera], {
      bounds: getBoundingBox(fixedCamera, 1000),
      omitsFixedCameras,
      timeMs,
      syncedAtMs: timeMs,
      t: (await createI18n('en')).getFixedT(null, 'roadEvents'),
      formatter: getFormatter('en'),
    });

    expect(markers.map(({ id }) => id)).toEqual(expectedIds);
  },
);
