import { readdirSync } from 'node:fs';
import { BUDAPEST_CENTER } from '@guide/core/geo';
import { LEGEND, type LegendKind } from '@guide/design/map-style';
import { describe, expect, it } from 'vitest';
import { CLUSTER_COUNT_STEPS, formatClusterCount, USER_POSITION_SVG } from './marker-appearance';
import {
  getClusterImageName,
  getMarkerImageName,
  SELECTION_IMAGE_NAME,
} from './marker-image-names';
import { fromNativeRegion, toNativeCamera, toNativeRegion } from './native-camera';

const VIEW_SIZE = { width: 390, height: 700 };

describe('native regions', () => {
  it.each([6, 12.1, 17.5])('keep the camera at zoom %d', (zoom) => {
    const region = toNativeRegion({ center: BUDAPEST_CENTER, zoom }, VIEW_SIZE);

    expect(fromNativeRegion(region, VIEW_SIZE)).toMatchObject({
      center: BUDAPEST_CENTER,
      zoom: expect.closeTo(zoom),
    });
  });

  it.each([-100, 0, 360])(
    'give a valid zoom for a world view with a span of %d',
    (longitudeDelta) => {
      const region = { latitude: 0, longitude: 170, latitudeDelta: 120, longitudeDelta };

      expect(Math.floor(fromNativeRegion(region, VIEW_SIZE).zoom)).toBe(0);
    },
  );
});

it('a tilted camera keeps its distance from the centre', () => {
  const camera = { center: BUDAPEST_CENTER, zoom: 15 };
  const flatCamera = toNativeCamera(camera, VIEW_SIZE, 0);

  expect(toNativeCamera(camera, VIEW_SIZE, 60)).toEqual({
    ...flatCamera,
    pitch: 60,
    altitude: expect.closeTo(flatCamera.altitude / 2),
  });
});

describe('marker images', () => {
  it('exist for every marker, cluster and position, and for nothing else', () => {
    const expectedNames = [
      ...(Object.keys(LEGEND) as LegendKind[]).flatMap((kind) =>
        ([undefined, 'stale', 'pending'] as const).map((appearance) =>
          getMarkerImageName({ kind, appearance }),
        ),
      ),
      ...CLUSTER_COUNT_STEPS.map(getClusterImageName),
      ...Object.keys(USER_POSITION_SVG),
      SELECTION_IMAGE_NAME,
    ];

    const names = readdirSync(new URL('../../../assets/markers', import.meta.url))
      .filter((fileName) => fileName.endsWith('.png'))
      .map((fileName) => fileName.replace(/(@3x)?\.png$/, ''));

    expect(new Set(names)).toEqual(new Set(expectedNames));
  });

  it('round the count of a cluster down', () => {
    expect([2, 9, 19, 75, 999, 40_000].map(formatClusterCount)).toEqual([
      '2',
      '9',
      '10+',
      '50+',
      '99+',
      '1k+',
    ]);
  });
});
