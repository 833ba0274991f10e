import { SECOND_MS } from '@guide/core/time';
import { useEffect } from 'react';
import { z } from 'zod';
import { useMap } from './viewport';

const RETRY_DELAY_MS = 10 * SECOND_MS;

const tileIdSchema = z.object({ x: z.int(), y: z.int(), z: z.int() });
const tileErrorSchema = z.object({
  sourceId: z.string(),
  tile: z.object({ tileID: z.object({ canonical: tileIdSchema }) }),
});

/** Requests a failed tile again, because MapLibre leaves it blank while it is in view. */
export function TileRetry() {
  const map = useMap()?.getMap();
  useEffect(() => {
    let isMounted = true;
    const subscription = map?.on('error', (event) => {
      const tileError = tileErrorSchema.safeParse(event).data;
      if (!tileError) return;
      const { sourceId, tile } = tileError;
      setTimeout(() => {
        if (isMounted && map.getSource(sourceId))
          map.refreshTiles(sourceId, [tile.tileID.canonical]);
      }, RETRY_DELAY_MS);
    });
    return () => {
      isMounted = false;
      subscription?.unsubscribe();
    };
  }, [map]);
  return null;
}
