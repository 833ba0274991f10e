import { getCardNumber, isCardExpired } from '@guide/core/cards';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import Star from 'lucide-react-native/icons/star';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useRuntime } from '../../../hooks/use-runtime';
import { formatPhotoDataUri } from '../../../platform/photos/photo-data-uri';
import {
  Badge,
  createThemedStyles,
  FIXED_TEXT_MAX_FONT_SCALE,
  ignoreRepeatedTaps,
  PRESSED_STYLE,
  RADIUS,
  selectTextColor,
  SPACING,
  Text,
} from '../../../ui';
import { ContourLines } from '../components/contour-lines';
import { useCardPhoto } from '../hooks/use-card-photo';
import { useSyncBadge } from '../hooks/use-sync-badge';
import type { WalletCard } from '../service/card-table';

const ICON_SIZE_DP = 16;

/** Selects the largest style in which a tile on a 360 dp screen breaks no word of `name`. */
function selectNameProps(name: string) {
  if (/\S{15}|.{29}/.test(name))
    return { variant: 'caption', numberOfLines: 3, maxFontSizeMultiplier: 1.2 } as const;
  const variant = /\S{13}|.{23}/.test(name) ? 'body' : 'heading';
  return {
    variant,
    numberOfLines: variant === 'body' ? 3 : 2,
    maxFontSizeMultiplier: 1.15,
  } as const;
}

interface CardTileProps {
  card: WalletCard;
  isNearby: boolean;
  /** Large text can make the row higher. */
  rowHeight: number;
}

export const CardTile = memo(function CardTile({ card, isNearby, rowHeight }: CardTileProps) {
  const { t } = useTranslation('wallet');
  const styles = useStyles();
  const syncBadge = useSyncBadge(card.id);
  const photoBase64 = useCardPhoto(card.photoId);
  const color = selectTextColor(card.color);
  const lastDigits = /\d{4}$/.exec(getCardNumber(card))?.[0];
  const isExpired = isCardExpired(card, useRuntime().platform.clock.getTimeMs());
  const labels = [
    card.name,
    isExpired && t('grid.expired'),
    isNearby && t('grid.nearby'),
    card.isFavorite && t('grid.favorite'),
    syncBadge.label,
  ];
  const badge = isExpired ? (
    <Badge label={t('grid.expired')} tone="warning" />
  ) : (
    isNearby && <Badge label={t('grid.nearby')} icon={MapPin} tone="success" />
  );

  return (
    <Pressable
      role="button"
      aria-label={labels.filter(Boolean).join(', ')}
      onPress={ignoreRepeatedTaps(() => router.push(`/wallet/${card.id}`))}
      style={({ pressed }) => [
        styles.tile,
        { minHeight: rowHeight - 2 * SPACING.xs, backgroundColor: card.color },
        pressed && PRESSED_STYLE,
      ]}
    >
      <ContourLines color={color} />
      <View style={styles.artwork}>
        {photoBase64 ? (
          <Image
            accessibilityLabel=""
            source={formatPhotoDataUri(photoBase64)}
            recyclingKey={card.photoId}
            cachePolicy="memory"
            style={styles.fill}
          />
        ) : (
          <Text {...selectNameProps(card.name)} weight="bold" style={[styles.name, { color }]}>
            {card.name}
          </Text>
        )}
        {photoBase64 !== null && badge && <View style={styles.photoBadge}>{badge}</View>}
      </View>
      <View style={styles.footer}>
        <View style={styles.fill}>
          {badge && photoBase64 === null ? (
            badge
          ) : (
            <Text
              variant="caption"
              weight="medium"
              isTabular
              numberOfLines={1}
              maxFontSizeMultiplier={FIXED_TEXT_MAX_FONT_SCALE}
              style={{ color }}
            >
              {photoBase64 ? card.name : lastDigits && `•• ${lastDigits}`}
            </Text>
          )}
        </View>
        {card.isFavorite && <Star aria-hidden color={color} fill={color} size={ICON_SIZE_DP} />}
        <syncBadge.icon aria-hidden color={color} size={ICON_SIZE_DP} />
      </View>
    </Pressable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    margin: SPACING.xs,
    overflow: 'hidden',
    borderRadius: RADIUS.sheet,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  // A press that starts on the name would be lost when the photo replaces it.
  artwork: { flexGrow: 1, pointerEvents: 'none' },
  photoBadge: { position: 'absolute', top: SPACING.sm, left: SPACING.md },
  fill: { flex: 1 },
  name: { marginHorizontal: SPACING.md, marginTop: SPACING.md },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
}));
