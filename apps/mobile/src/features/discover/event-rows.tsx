import { getDistanceMeters } from '@guide/core/geo';
import { toLocalTimeMs } from '@guide/core/time';
import { LEGEND, LEGEND_GLYPH_COLOR } from '@guide/design/map-style';
import type { EventPlace } from '@guide/replica/places';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { View } from 'react-native';
import { useFormatter } from '../../hooks/use-formatter';
import { createThemedStyles, Icon, ListRow, RADIUS, Text } from '../../ui';
import { openPlace, useEventDateFormatter, usePlaceAddress, useSearchOrigin } from '../places';

export function EventRow({ place, timeMs }: { place: EventPlace; timeMs: number }) {
  const formatter = useFormatter();
  const { summarizeEventPeriod } = useEventDateFormatter();
  const styles = useStyles();
  const address = usePlaceAddress(place);
  const { origin, isUserPosition } = useSearchOrigin();
  const nextDayMs = Math.max(timeMs, Date.parse(place.event.startAt));
  return (
    <ListRow
      title={place.name}
      subtitle={address}
      leading={
        <View style={[styles.tile, { backgroundColor: LEGEND[`place:${place.category}`].color }]}>
          <Text variant="caption" weight="medium" maxFontSizeMultiplier={1} style={styles.tileText}>
            {formatter.formatShortMonth(nextDayMs)}
          </Text>
          <Text variant="heading" maxFontSizeMultiplier={1} style={styles.tileText}>
            {new Date(toLocalTimeMs(nextDayMs)).getUTCDate()}
          </Text>
        </View>
      }
      value={
        isUserPosition && !place.event.isPositionApproximate
          ? formatter.formatDistance(getDistanceMeters(origin, place))
          : undefined
      }
      onPress={() => openPlace(place.id)}
    >
      <Text variant="caption" weight="medium" color="primary">
        {summarizeEventPeriod(place.event, { omitsDate: true })}
      </Text>
    </ListRow>
  );
}

export function NoticeRow({ place }: { place: EventPlace }) {
  const { summarizeEventPeriod } = useEventDateFormatter();
  const styles = useStyles();
  return (
    <ListRow
      title={place.name}
      leading={
        <View style={[styles.tile, styles.noticeTile]}>
          <Icon icon={Megaphone} color="warning" />
        </View>
      }
      onPress={() => openPlace(place.id)}
    >
      <Text variant="caption" weight="medium" color="primary">
        {summarizeEventPeriod(place.event)}
      </Text>
      <Text variant="caption" color="textMuted" numberOfLines={3}>
        {place.description}
      </Text>
    </ListRow>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    width: 48,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  tileText: { color: LEGEND_GLYPH_COLOR },
  noticeTile: { backgroundColor: colors.warningSurface },
}));
