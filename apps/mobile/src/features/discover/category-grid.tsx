import { PLACE_CATEGORIES, type PlaceCategory } from '@guide/core/places';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormatter } from '../../hooks/use-formatter';
import { CategoryIcon, ignoreRepeatedTaps, PRESSED_STYLE, SPACING, Text } from '../../ui';
import { isBankAtm, openCategory, useOwnBank, usePlaceQuery, useSearchOrigin } from '../places';

/** Attractions have carousels instead. */
const GRID_CATEGORIES = PLACE_CATEGORIES.filter((category) => category !== 'attraction');
/** The width of the longest label at the default text size. */
const LABEL_WIDTH_DP = 86;

export function CategoryGrid() {
  return (
    <View style={styles.grid}>
      {GRID_CATEGORIES.map((category) => (
        <CategoryTile key={category} category={category} />
      ))}
    </View>
  );
}

/** Shows the distance to the first result in the list of `category`. */
function CategoryTile({ category }: { category: PlaceCategory }) {
  const { t } = useTranslation('map');
  const { formatDistance } = useFormatter();
  const { origin, isUserPosition } = useSearchOrigin();
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns = width < 4 * LABEL_WIDTH_DP * fontScale;
  const bankId = useOwnBank(category);
  const { data: [nearest] = [] } = usePlaceQuery(['nearest', category, origin, bankId], (places) =>
    places.findPlaces({
      category,
      origin,
      radiusMeters: Infinity,
      limit: 1,
      predicate: bankId ? (place) => isBankAtm(place, bankId) : undefined,
    }),
  );
  return (
    <Pressable
      role="button"
      onPress={ignoreRepeatedTaps(() => openCategory(category))}
      style={({ pressed }) => [
        styles.tile,
        hasTwoColumns && styles.wideTile,
        pressed && PRESSED_STYLE,
      ]}
    >
      <CategoryIcon kind={`place:${category}`} size={48} />
      <Text variant="caption" weight="medium" style={styles.label}>
        {t(`layers.${category}`)}
      </Text>
      {nearest && isUserPosition && (
        <Text variant="caption" color="textMuted" isTabular style={styles.distance}>
          {formatDistance(nearest.distanceMeters)}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: SPACING.xs },
  tile: {
    flexGrow: 1,
    minWidth: '24.9%',
    alignItems: 'center',
    paddingHorizontal: 2,
    paddingVertical: SPACING.sm,
  },
  wideTile: { minWidth: '49.9%' },
  label: { marginTop: SPACING.xs, fontSize: 12 },
  distance: { fontSize: 12, lineHeight: 16 },
});
