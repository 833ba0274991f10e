import type { RoadEvent } from '@guide/core/road-events';
import {
  createTestEvent,
  createTestRoad,
  encodeTestRoads,
  simulateDrive,
} from '@guide/streets/test';
import { expect, test } from 'vitest';
import { createTestDevice } from '../../../../test/test-device';

const streetFile = encodeTestRoads([createTestRoad('0,0 0,2000')]);
const REPORT = { isFixed: false, isReviewed: false, speedLimit: 130 };

test.each<[string, string, Partial<RoadEvent>[]]>([
  [
    'Average speed camera in 450 metres. Speed limit 90.',
    'en',
    [{ subtype: 'averageSpeed', speedLimit: 90 }],
  ],
  [
    'Átlagsebesség-mérő 450 méter múlva. A sebességhatár 90!',
    'hu',
    [{ subtype: 'averageSpeed', speedLimit: 90 }],
  ],
  ['Red-light camera in 450 metres.', 'en', [{ subtype: 'redLight' }]],
  ['Traffipax és piroslámpa-kamera 450 méter múlva.', 'hu', [{ subtype: 'redLight' }, {}]],
  ['Speed camera in 450 metres. Speed limit 70.', 'en', [{ speedLimit: 70 }, REPORT]],
  ['Speed camera in 450 metres.', 'en', [REPORT]],
])('a camera site is spoken once as "%s"', async (text, language, cameras) => {
  const roadEvents = cameras.map((camera, index) =>
    createTestEvent([0, 1000 + 20 * index], { ...camera, id: `camera-${index}` }),
  );
  const device = createTestDevice({ bundle: { streetFile, roadEvents }, localeTags: [language] });
  await (await device.launchApp()).drive.startDrive();

  await device.playDrive(simulateDrive('0,400 0,1100'));

  expect(device.audio.store.getState().announcements).toMatchObject([{ text, language }]);
});
