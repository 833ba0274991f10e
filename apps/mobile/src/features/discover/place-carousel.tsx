import type { PlaceResult } from '@guide/replica/places';
import { router, type Href } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useFormatter } from '../../hooks/use-formatter';
import {
  Badge,
  Button,
  FIXED_TEXT_MAX_FONT_SCALE,
  ignoreRepeatedTaps,
  MaxFontScaleContext,
  PRESSED_STYLE,
  RADIUS,
  SPACING,
  Text,
} from '../../ui';
import {
  getPlaceName,
  getPlaceType,
  openPlace,
  PlacePicture,
  useEventDateFormatter,
} from '../places';

const CARD_WIDTH_DP = 180;

interface PlaceCarouselProps {
  title: string;
  results: readonly PlaceResult[];
  showsDistance: boolean;
  /** The screen with the whole list. */
  listHref: Href;
}

export function PlaceCarousel({ title, results, showsDistance, listHref }: PlaceCarouselProps) {
  const { t } = useTranslation('discover');
  return (
    <View role="group" aria-label={title}>
      <View style={styles.header}>
        <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
          {title}
        </Text>
        <Button
          label={t('showAll')}
          accessibilityLabel={`${t('showAll')}: ${title}`}
          variant="text"
          onPress={() => router.push(listHref)}
        />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.cards}
      >
        <MaxFontScaleContext value={FIXED_TEXT_MAX_FONT_SCALE}>
          {results.map((result) => (
            <PlaceCard key={result.place.id} {...result} showsDistance={showsDistance} />
          ))}
        </MaxFontScaleContext>
      </ScrollView>
    </View>
  );
}

function PlaceCard({
  place,
  distanceMeters,
  showsDistance,
}: PlaceResult & { showsDistance: boolean }) {
  const { t } = useTranslation('places');
  const { formatDistance } = useFormatter();
  const { summarizeEventPeriod } = useEventDateFormatter();
  return (
    <Pressable
      role="button"
      onPress={ignoreRepeatedTaps(() => openPlace(place.id))}
      style={({ pressed }) => [styles.card, pressed && PRESSED_STYLE]}
    >
      <PlacePicture place={place} style={styles.picture} />
      <Text weight="medium" numberOfLines={3}>
        {getPlaceName(place, t)}
      </Text>
      <Text variant="caption" color={place.event ? 'primary' : 'textMuted'}>
        {place.event ? summarizeEventPeriod(place.event) : getPlaceType(place, t)}
      </Text>
      {showsDistance && !place.event?.isPositionApproximate && (
        <View style={styles.distance}>
          <Badge label={formatDistance(distanceMeters)} />
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: SPACING.sm,
    paddingLeft: SPACING.lg,
  },
  title: { flex: 1 },
  cards: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  card: { width: CARD_WIDTH_DP },
  distance: { position: 'absolute', top: SPACING.sm, left: SPACING.sm },
  picture: { height: 116, marginBottom: SPACING.sm, borderRadius: RADIUS.sheet },
});
