import { Image } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import Star from 'lucide-react-native/icons/star';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  createThemedStyles,
  FIXED_TEXT_MAX_FONT_SCALE,
  Icon,
  IconButton,
  RADIUS,
  SPACING,
  Text,
} from '../../../ui';
import { usePhotoUri } from '../../submissions';

interface PhotoTileProps {
  id: string;
  index: number;
  pickedBase64?: string;
  onMakeCover: () => void;
  onRemove: () => void;
}

export function PhotoTile({ id, index, pickedBase64, onMakeCover, onRemove }: PhotoTileProps) {
  const { t } = useTranslation('business');
  const styles = useStyles();
  const uri = usePhotoUri(id, pickedBase64);
  const number = index + 1;
  return (
    <View style={styles.tile}>
      <View style={styles.frame}>
        <Icon icon={ImageIcon} color="outline" size={32} />
        {uri !== null && (
          <Image
            source={uri}
            cachePolicy="none"
            accessible
            accessibilityLabel={t('photos.photo', { number })}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <View style={styles.actions}>
        {index === 0 ? (
          <Text
            variant="caption"
            weight="medium"
            color="primary"
            maxFontSizeMultiplier={FIXED_TEXT_MAX_FONT_SCALE}
            style={styles.coverLabel}
          >
            {t('photos.cover')}
          </Text>
        ) : (
          <IconButton icon={Star} label={t('photos.makeCover', { number })} onPress={onMakeCover} />
        )}
        <IconButton
          icon={X}
          label={t('photos.remove', { number })}
          color="textMuted"
          onPress={onRemove}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    width: '49%',
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  frame: { aspectRatio: 3 / 2, alignItems: 'center', justifyContent: 'center' },
  actions: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  coverLabel: { flex: 1, paddingLeft: SPACING.md },
}));
