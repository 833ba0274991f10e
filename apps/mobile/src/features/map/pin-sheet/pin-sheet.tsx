import type { Place } from '@guide/core/places';
import { useFocusEffect } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet } from 'react-native';
import type { MapMarker } from '../../../platform/map/map-component';
import { IconButton, SlideIn, SPACING } from '../../../ui';
import { CarSummary, PlaceSummary, RoadEventSummary } from './pin-summaries';

export interface PinSelection {
  marker: MapMarker;
  /** Absent for a road event and for the car. */
  place?: Place;
}

/** Summarizes a pin and offers its main action. Unlike a `BottomSheet`, it leaves the map usable. */
export function PinSheet({ marker, place, onClose }: PinSelection & { onClose: () => void }) {
  const { t } = useTranslation();
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [onClose]),
  );

  return (
    <SlideIn
      from="bottom"
      role="group"
      aria-label={marker.label}
      aria-live="polite"
      style={styles.sheet}
    >
      {marker.kind === 'car' && <CarSummary title={marker.label} />}
      {place && <PlaceSummary marker={marker} place={place} />}
      {marker.kind.startsWith('event:') && <RoadEventSummary marker={marker} />}
      <IconButton
        icon={X}
        label={t('actions.close')}
        color="textMuted"
        onPress={onClose}
        style={styles.closeButton}
      />
    </SlideIn>
  );
}

const styles = StyleSheet.create({
  sheet: { gap: SPACING.md, padding: SPACING.lg, paddingBottom: SPACING.md },
  closeButton: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
});
