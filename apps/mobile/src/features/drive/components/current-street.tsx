import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useFormatter } from '../../../hooks/use-formatter';
import { CodeLabel, Text } from '../../../ui';
import { useDriveService } from '../context';

/** Names the road, with the settlement on a line of its own, where it does not read as a destination. */
export function CurrentStreet() {
  const { t } = useTranslation('drive');
  const { formatRoadName } = useFormatter();
  const { store } = useDriveService();
  const street = useStore(
    store,
    useShallow(({ driveState }) => driveState?.street),
  );
  const isOnBuiltUpRoad = useStore(store, ({ driveState }) => driveState?.isOnBuiltUpRoad);
  const { name, roadNumber, settlement } = street ?? { name: t('title') };
  const area = isOnBuiltUpRoad
    ? (settlement ?? t('builtUpArea'))
    : settlement && t('nearSettlement', { settlement });
  const hasOnlyNumber = name === roadNumber;
  const caption = [!hasOnlyNumber && roadNumber && formatRoadName(roadNumber), area]
    .filter(Boolean)
    .join(' · ');

  return (
    <View accessible role="heading" style={styles.street}>
      {hasOnlyNumber ? (
        <CodeLabel label={name} variant="heading" />
      ) : (
        <Text variant="heading" numberOfLines={2} align="center" style={styles.name}>
          {name || t('unnamedRoad')}
        </Text>
      )}
      {caption ? (
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  street: { flex: 1, alignItems: 'center', gap: 2 },
  // Two lines and the caption fit the height of the buttons, so the map never resizes.
  name: { lineHeight: 20 },
});
