import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import {
  createThemedStyles,
  getFloatingStyle,
  RADIUS,
  CodeLabel,
  SPACING,
  Text,
} from '../../../ui';
import { useDriveService } from '../context';

/** A longer name can take two lines, which at full size would cover the car. */
const MAX_LARGE_TITLE_LENGTH = 20;

export function StreetPlate() {
  const { t } = useTranslation('drive');
  const styles = useStyles();
  const street = useStore(
    useDriveService().store,
    useShallow(({ driveState }) => driveState?.street),
  );

  function getTitle(): string | undefined {
    if (!street) return t('title');
    // The code label names a road that has only a number.
    return street.name === street.roadNumber ? street.settlement : street.name || t('unnamedRoad');
  }

  const title = getTitle();
  return (
    <View accessible role="heading" style={styles.plate}>
      {street?.roadNumber ? <CodeLabel label={street.roadNumber} /> : null}
      {title ? (
        <Text
          variant="heading"
          numberOfLines={2}
          align="center"
          style={[styles.title, title.length > MAX_LARGE_TITLE_LENGTH && styles.longTitle]}
        >
          {title}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  plate: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    ...getFloatingStyle(colors),
  },
  title: { flexShrink: 1, fontSize: 22, lineHeight: 26 },
  longTitle: { fontSize: 17, lineHeight: 20 },
}));
