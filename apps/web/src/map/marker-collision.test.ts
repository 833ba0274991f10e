import { createMapStyle } from '@guide/design/map-style';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { MARKER_COLLISION_LAYER, MARKER_SIZE_PIXELS } from './marker-collision';

/** The properties that decide where a name is placed, with MapLibre's defaults. */
const placementSchema = z.object({
  'text-size': z.number(),
  'text-padding': z.number().default(2),
  'text-allow-overlap': z.boolean().default(false),
  'text-overlap': z.string().default('never'),
  'text-ignore-placement': z.boolean().default(false),
  'text-variable-anchor-offset': z.array(z.string().or(z.array(z.number()))).default([]),
});

const { layers } = createMapStyle({ serverUrl: '', colorScheme: 'light', fontFamily: 'serif' });
const marker = placementSchema.parse(MARKER_COLLISION_LAYER.layout);

describe.each(['city', 'town', 'village', 'district'])('the name of a %s', (kind) => {
  const label = placementSchema.parse(layers.find(({ id }) => id === `${kind}-label`)?.layout);
  const clearancePixels = marker['text-padding'] + label['text-padding'];

  it('collides with the whole area of every marker', () => {
    expect(marker).toMatchObject({ 'text-allow-overlap': true, 'text-ignore-placement': false });
    expect(label).toMatchObject({ 'text-allow-overlap': false, 'text-overlap': 'never' });
    expect(clearancePixels).toBeGreaterThanOrEqual(MARKER_SIZE_PIXELS / 2);
  });

  it('has 8 free positions around a marker at its own position', () => {
    const freeOffsets = label['text-variable-anchor-offset']
      .filter((entry) => Array.isArray(entry))
      .map((offsetEms) => Math.max(...offsetEms.map(Math.abs)) * label['text-size'])
      .filter((offsetPixels) => offsetPixels > clearancePixels + marker['text-size'] / 2);

    expect(freeOffsets).toHaveLength(8);
  });
});
