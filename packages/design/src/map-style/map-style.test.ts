import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { describe, expect, it } from 'vitest';
import { createMapStyle } from './create-map-style';
import { getEventLegendKind, LEGEND, STALE_LEGEND_COLOR } from './legend';

/** The WCAG 2 contrast ratio between `#RRGGBB` and white. */
function getContrastWithWhite(color: string): number {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = Number.parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 1.05 / (0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05);
}

describe('createMapStyle', () => {
  it.each(['light', 'dark'] as const)('returns a valid %s style', (colorScheme) => {
    const style = createMapStyle({
      serverUrl: 'http://localhost',
      colorScheme,
      fontFamily: 'serif',
    });

    expect(validateStyleMin(style)).toEqual([]);
  });
});

it.each([
  ['speedcam', undefined, 'event:speedcam'],
  ['speedcam', 'averageSpeed', 'event:averageSpeed'],
  ['speedcam', 'speedAndRedLight', 'event:redLight'],
  ['hazard', 'pothole', 'event:hazard'],
] as const)('a %s with subtype %s has the legend kind %s', (type, subtype, expectedKind) => {
  expect(getEventLegendKind({ type, subtype })).toBe(expectedKind);
});

describe('legend colours', () => {
  it('have a contrast ratio of at least 4.5 with white', () => {
    const colors = [...Object.values(LEGEND).map(({ color }) => color), STALE_LEGEND_COLOR];

    expect(colors.filter((color) => getContrastWithWhite(color) < 4.5)).toEqual([]);
  });
});
