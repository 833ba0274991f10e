import { router } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, FLOATING_SHADOW, SPACING } from '../../../ui';
import { useIsDriveActive } from '../../drive';

export function HomeActions({ isFloating }: { isFloating?: boolean }) {
  const { t } = useTranslation('map');
  const isDriveActive = useIsDriveActive();
  const buttonStyle = isFloating ? FLOATING_SHADOW : styles.dockedButton;
  return (
    <View style={styles.row}>
      <Button
        label={t('report')}
        icon={Megaphone}
        variant="accent"
        onPress={() => router.push('/report')}
        style={buttonStyle}
      />
      <Button
        label={t(isDriveActive ? 'resumeDrive' : 'driveMode')}
        icon={Navigation2}
        onPress={() => router.push('/drive')}
        style={[buttonStyle, styles.mainAction]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  dockedButton: { flexGrow: 1 },
  mainAction: { flexShrink: 1 },
});
