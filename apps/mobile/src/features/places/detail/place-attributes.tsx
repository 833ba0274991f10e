import type { Place } from '@guide/core/places';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCompactDateFormatter } from '../../../hooks/use-formatter';
import { Badge, SPACING, Text } from '../../../ui';
import { OpeningStatusText } from '../opening-status-text';
import { PlaceBadges } from '../place-badges';

export function PlaceAttributes({ place, timeMs }: { place: Place; timeMs: number }) {
  const { t } = useTranslation('places');
  const { formatPeriod } = useCompactDateFormatter();
  const { event } = place;
  return (
    <View style={styles.attributes}>
      {event && (
        <Text weight="medium" color="primary">
          {formatPeriod(event)}
        </Text>
      )}
      {event && Date.parse(event.endAt) <= timeMs && (
        <Badge tone="danger" label={t('detail.ended')} />
      )}
      <OpeningStatusText place={place} timeMs={timeMs} variant="body" />
      <PlaceBadges place={place} />
    </View>
  );
}

const styles = StyleSheet.create({
  attributes: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
});
