import type { Coordinates } from '@guide/core/geo';
import { getPaymentState, isTariffCurrent } from '@guide/core/parking';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentTimeMs } from '../../../hooks/use-current-time';
import { useFormatter } from '../../../hooks/use-formatter';
import type { MapComponentProps, MapRegion } from '../../../platform/map/map-component';
import { formatOldPrice } from '../format-old-price';
import { useRuleIndex, useSwappedDays, useZoneIndex } from '../use-parking-state';
import { placeZoneLabels } from './place-zone-labels';

/** Below it a city's zones are hundreds of polygons, each smaller than its label. */
const MIN_ZONE_ZOOM = 13;

interface ZoneOverlayOptions {
  selectedCode?: string;
  /** No label covers a pin at one of these. */
  excludedPositions?: readonly Coordinates[];
}

/** Returns the map properties that draw the zones in `region`, with what each costs now. */
export function useZoneOverlay(
  region: MapRegion | null,
  { selectedCode, excludedPositions }: ZoneOverlayOptions = {},
): Pick<MapComponentProps, 'polygons' | 'textLabels'> {
  const { t } = useTranslation('parking');
  const { formatPrice } = useFormatter();
  const timeMs = useCurrentTimeMs();
  const zoneIndex = useZoneIndex();
  const ruleIndex = useRuleIndex();
  const swappedDays = useSwappedDays();
  const zoneRegion = region && region.zoom >= MIN_ZONE_ZOOM ? region : null;

  const polygons = useMemo(
    () =>
      (zoneRegion ? zoneIndex.listPolygonsInBox(zoneRegion.bounds) : []).map(
        ({ zone, rings, partIndex }) => ({
          id: `${zone.id}/${partIndex}`,
          geometry: { type: 'MultiPolygon' as const, coordinates: [rings] },
          isSelected: zone.code === selectedCode,
        }),
      ),
    [zoneIndex, zoneRegion, selectedCode],
  );
  const placements = useMemo(
    () => (zoneRegion ? placeZoneLabels(zoneIndex, zoneRegion, excludedPositions) : []),
    [zoneIndex, zoneRegion, excludedPositions],
  );
  const textLabels = useMemo(
    () =>
      placements.map(({ zone, position }) => {
        const terms = ruleIndex.getTerms(zone, timeMs);
        const price = t('tariff.perHour', { price: formatPrice(terms.tariffPerHour) });
        const label = { ...position, id: zone.id };
        if (!isTariffCurrent(terms, timeMs)) {
          return { ...label, text: formatOldPrice(price, terms) };
        }
        const isFree = getPaymentState(terms, timeMs, swappedDays).status === 'unpaid';
        return { ...label, text: isFree ? t('cost.freeNow') : price };
      }),
    [placements, ruleIndex, swappedDays, timeMs, t, formatPrice],
  );
  return { polygons, textLabels };
}
