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

const CARD_WIDTH_DP = 188;

interface PlaceCarouselProps {
  title: string;
  results: readonly PlaceResult[];
  showsDistance: boolean;
  /** The screen with the whole list. */
  listHref: Href;
}

export function PlaceCarousel({ title, results, showsDistance, listHref }: PlaceCarouselProps) {
  const { t } = useTranslation('discover');
  const isSingle = results.length === 1;
  const cards = results.map((result) => (
    <PlaceCard key={result.place.id} {...result} showsDistance={showsDistance} isWide={isSingle} />
  ));
  return (
    <View role="group" aria-label={title}>
      <View style={styles.header}>
        <Text role="heading" aria-level={2} variant="heading" style={styles.fill}>
          {title}
        </Text>
        <Button
          label={t('showAll')}
          accessibilityLabel={`${t('showAll')}: ${title}`}
          variant="text"
          onPress={() => router.push(listHref)}
        />
      </View>
      <MaxFontScaleContext value={FIXED_TEXT_MAX_FONT_SCALE}>
        {isSingle ? (
          cards
        ) : (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.cards}
          >
            {cards}
          </ScrollView>
        )}
      </MaxFontScaleContext>
    </View>
  );
}

interface PlaceCardProps extends PlaceResult {
  showsDistance: boolean;
  /** Fills the screen's width, with the texts beside the picture. */
  isWide: boolean;
}

function PlaceCard({ place, distanceMeters, showsDistance, isWide }: PlaceCardProps) {
  const { t } = useTranslation('places');
  const { formatDistance } = useFormatter();
  const { summarizeEventPeriod } = useEventDateFormatter();
  return (
    <Pressable
      role="button"
      onPress={ignoreRepeatedTaps(() => openPlace(place.id))}
      style={({ pressed }) => [isWide ? styles.wideCard : styles.card, pressed && PRESSED_STYLE]}
    >
      <PlacePicture place={place} style={[styles.picture, isWide && styles.fill]} />
      <View style={isWide && styles.fill}>
        <Text weight="medium" numberOfLines={3}>
          {getPlaceName(place, t)}
        </Text>
        <Text variant="caption" color={place.event ? 'primary' : 'textMuted'}>
          {place.event ? summarizeEventPeriod(place.event) : getPlaceType(place, t)}
        </Text>
      </View>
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
  fill: { flex: 1 },
  cards: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  card: { width: CARD_WIDTH_DP, gap: SPACING.sm },
  wideCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SPACING.lg,
  },
  distance: { position: 'absolute', top: SPACING.sm, left: SPACING.sm },
  picture: { height: 118, borderRadius: RADIUS.sheet },
});
