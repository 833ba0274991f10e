import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useRuntime } from '../../../hooks/use-runtime';
import { IconButton, Shield, SPACING, Text } from '../../../ui';

export function StreetHeader() {
  const { t } = useTranslation('drive');
  const street = useStore(
    useRuntime().drive.store,
    useShallow(({ driveState }) => driveState?.street),
  );
  return (
    <View style={styles.header}>
      {street?.roadNumber && street.roadNumber !== street.name ? (
        <Shield label={street.roadNumber} />
      ) : null}
      <View style={styles.names}>
        <Text role="heading" variant="title" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {street ? street.name || t('unnamedRoad') : t('title')}
        </Text>
        {street?.settlement ? (
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {street.settlement}
          </Text>
        ) : null}
      </View>
      <IconButton
        icon={ChevronDown}
        size="drive"
        color="textMuted"
        label={t('minimize')}
        onPress={() => router.dismissTo('/')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingLeft: SPACING.lg },
  names: { flex: 1 },
});
