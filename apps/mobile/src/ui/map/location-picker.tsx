import type { Coordinates } from '@guide/core/geo';
import {
  LEGEND,
  LEGEND_GLYPH_COLOR,
  STALE_LEGEND_COLOR,
  type LegendKind,
} from '@guide/design/map-style';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLocationFix } from '../../hooks/use-location';
import type { MapRegion } from '../../platform/map/map-component';
import { isSameCamera } from '../../platform/map/map-geometry';
import { CategoryIcon } from '../category-icon';
import { IconButton } from '../controls/icon-button';
import { Field, type FieldProps } from '../forms/field';
import { RADIUS, SPACING } from '../theme';
import { LocationBanner } from './location-banner';
import { useIsMapAvailable } from './map-provider';
import { MapView } from './map-view';

const INITIAL_ZOOM = 16;
const PIN_SIZE_DP = 40;
const STEM_HEIGHT_DP = 14;

interface LocationPickerProps extends Omit<FieldProps, 'hint'> {
  value: Coordinates;
  onChange: (coordinates: Coordinates) => void;
  /** The symbol on the pin, which is plain without one. */
  kind?: LegendKind;
}

/** A map with a pin at its centre. Dragging or tapping the map moves the pin. */
export function LocationPicker({ label, error, value, onChange, kind }: LocationPickerProps) {
  const { t } = useTranslation();
  const fix = useLocationFix();
  const isMapAvailable = useIsMapAvailable();
  const [zoom, setZoom] = useState(INITIAL_ZOOM);
  const userPosition = fix && { lat: fix.lat, lon: fix.lon };

  function handleRegionChange(region: MapRegion): void {
    setZoom(region.zoom);
    if (!isSameCamera(region, { center: value, zoom: region.zoom })) onChange(region.center);
  }

  const hint = isMapAvailable
    ? t('map.pickerHint')
    : `${value.lat.toFixed(5)}, ${value.lon.toFixed(5)}`;

  return (
    <Field label={label} hint={hint} error={error}>
      {!isMapAvailable && <LocationBanner />}
      <View style={styles.frame}>
        <MapView
          label={label}
          camera={{ center: value, zoom }}
          userPosition={userPosition}
          onPress={onChange}
          onRegionChange={handleRegionChange}
        />
        {isMapAvailable && (
          <View style={styles.pin}>
            {kind ? (
              <>
                <CategoryIcon kind={kind} size={PIN_SIZE_DP} isOutlined />
                <View style={[styles.stem, { backgroundColor: LEGEND[kind].color }]} />
              </>
            ) : (
              <MapPin
                aria-hidden
                size={PIN_SIZE_DP}
                color={LEGEND_GLYPH_COLOR}
                fill={STALE_LEGEND_COLOR}
              />
            )}
          </View>
        )}
        {userPosition && (
          <IconButton
            icon={LocateFixed}
            label={t('map.useMyPosition')}
            isFloating
            onPress={() => onChange(userPosition)}
            style={styles.locateButton}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { height: 220, overflow: 'hidden', borderRadius: RADIUS.control },
  pin: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: '50%',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  stem: { width: 3, height: STEM_HEIGHT_DP, marginTop: -2, borderRadius: 2 },
  locateButton: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});
