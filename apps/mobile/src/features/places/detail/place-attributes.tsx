import type { Place } from '@guide/core/places';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, SPACING, Text } from '../../../ui';
import { useEventDateFormatter } from '../hooks/use-event-date-formatter';
import { OpeningStatusText } from '../opening-status-text';
import { PlaceBadges } from '../place-badges';

export function PlaceAttributes({ place, timeMs }: { place: Place; timeMs: number }) {
  const { t } = useTranslation('places');
  const { formatEventPeriod } = useEventDateFormatter();
  const { event } = place;
  return (
    <View style={styles.attributes}>
      {event && (
        <Text weight="medium" color="primary">
          {formatEventPeriod(event)}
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
