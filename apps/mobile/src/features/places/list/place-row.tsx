import { getPricePerHour, type Place } from '@guide/core/places';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../hooks/use-formatter';
import { CategoryIcon, ListRow, SPACING, Text } from '../../../ui';
import { useEventDateFormatter } from '../hooks/use-event-date-formatter';
import { usePlaceAddress } from '../hooks/use-place-address';
import { OpeningStatusText } from '../opening-status-text';
import { PlacePicture } from '../picture/place-picture';
import { PlaceBadges } from '../place-badges';
import { formatCarParkTariff, formatPricePerHour, getPlaceName } from '../place-labels';
import { openPlace } from '../place-routes';

/** Without its postcode, an address usually fits one line of a row. */
const POSTCODE_PATTERN = /^\d{4},? (?=[A-ZÁÉÍÓÖŐÚÜŰ])/;

interface PlaceRowProps {
  place: Place;
  distanceMeters?: number;
  timeMs: number;
  /** A picture is wider than a legend key, so all rows of a list need the same value. */
  hasPicture?: boolean;
  /** Defaults to `openPlace`. */
  onPress?: (placeId: string) => void;
}

export const PlaceRow = memo(function PlaceRow({
  place,
  distanceMeters,
  timeMs,
  hasPicture,
  onPress = openPlace,
}: PlaceRowProps) {
  const { t } = useTranslation('places');
  const formatter = useFormatter();
  const { summarizeEventPeriod } = useEventDateFormatter();
  const address = usePlaceAddress(place);
  const price = getPricePerHour(place);
  const priceText = price === undefined ? undefined : formatPricePerHour(price, t, formatter);
  const distanceText =
    distanceMeters === undefined ? undefined : formatter.formatDistance(distanceMeters);
  return (
    <ListRow
      title={getPlaceName(place, t)}
      subtitle={address.replace(POSTCODE_PATTERN, '')}
      leading={
        hasPicture ? (
          <PlacePicture place={place} style={styles.picture} />
        ) : (
          <CategoryIcon kind={`place:${place.category}`} />
        )
      }
      value={priceText ?? distanceText}
      secondaryValue={priceText && distanceText}
      onPress={() => onPress(place.id)}
    >
      <View style={styles.attributes}>
        {place.event && (
          <Text variant="caption" weight="medium" color="primary">
            {summarizeEventPeriod(place.event)}
          </Text>
        )}
        {place.category === 'carpark' && price === undefined && (
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {formatCarParkTariff(place, t, formatter)}
          </Text>
        )}
        <OpeningStatusText place={place} timeMs={timeMs} variant="caption" />
        <PlaceBadges place={place} />
      </View>
    </ListRow>
  );
});

const styles = StyleSheet.create({
  picture: { width: 60, height: 60 },
  attributes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
});
