import type { Coordinates } from '@guide/core/geo';
import { router } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import SquareParking from 'lucide-react-native/icons/square-parking';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, FLOATING_SHADOW, SPACING, TileButton } from '../../../ui';
import { useIsDriveActive } from '../../drive';
import { RunningParkingBar } from '../../parking';

interface HomeActionsProps {
  isFloating?: boolean;
  onShowCar: (position: Coordinates) => void;
}

export function HomeActions({ isFloating, onShowCar }: HomeActionsProps) {
  const { t } = useTranslation('map');
  const isDriveActive = useIsDriveActive();
  return (
    <>
      <RunningParkingBar onShowCar={onShowCar} />
      <View style={styles.row}>
        <TileButton
          label={t('report')}
          icon={Megaphone}
          color="danger"
          isFloating={isFloating}
          onPress={() => router.push('/report')}
        />
        <TileButton
          label={t('park')}
          icon={SquareParking}
          isFloating={isFloating}
          onPress={() => router.navigate('/parking')}
        />
        <Button
          label={t(isDriveActive ? 'resumeDrive' : 'driveMode')}
          icon={Navigation2}
          onPress={() => router.push('/drive')}
          style={[styles.mainAction, isFloating && FLOATING_SHADOW]}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  mainAction: { flex: 1, paddingHorizontal: SPACING.sm },
});
