import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLocationPermission } from '../../../hooks/use-location';
import { SPACING, Text } from '../../../ui';
import { useZoneAnswer, type ZoneAnswerProps } from '../use-zone-answer';
import type { ZoneSelection } from './use-zone-selection';

function ZoneAnswer(props: ZoneAnswerProps) {
  const { t } = useTranslation('parking');
  const { headline, isFree, terms, caveat } = useZoneAnswer(props);
  return (
    <>
      <Text role="heading" aria-level={2} variant="title" color={isFree ? 'primary' : 'text'}>
        {headline}
      </Text>
      {terms !== null && (
        <Text variant="heading" weight="regular">
          {terms}
        </Text>
      )}
      {caveat !== null && (
        <Text variant="caption" weight="medium" color="warning">
          {caveat}
        </Text>
      )}
      {isFree && caveat === null && (
        <Text variant="caption" color="textMuted">
          {t('answer.reservedSpaces')}
        </Text>
      )}
    </>
  );
}

function getMissingZoneKey({ code, detection, fix }: ZoneSelection, canLocate: boolean) {
  if (code.trim() !== '' || detection.zone || detection.neighbors.length > 0) return 'enter';
  if (fix) return 'outside';
  return canLocate ? 'locating' : 'enter';
}

/** Answers whether the driver must pay now, until when, and at what price. */
export function ParkingAnswer({ selection, timeMs }: { selection: ZoneSelection; timeMs: number }) {
  const { t } = useTranslation('parking');
  const missingZoneKey = getMissingZoneKey(selection, useLocationPermission() === 'granted');
  const { zone, payment } = selection;
  return (
    <View aria-live="polite" style={styles.answer}>
      {zone && payment ? (
        <ZoneAnswer zone={zone} payment={payment} timeMs={timeMs} />
      ) : (
        <>
          <Text role="heading" aria-level={2} variant="title">
            {t(`noZone.${missingZoneKey}.title`)}
          </Text>
          <Text color="textMuted">{t(`noZone.${missingZoneKey}.message`)}</Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  answer: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
