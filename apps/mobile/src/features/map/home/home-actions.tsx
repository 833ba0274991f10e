import { router } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import SquareParking from 'lucide-react-native/icons/square-parking';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, FLOATING_SHADOW, SPACING, TileButton } from '../../../ui';
import { useIsDriveActive } from '../../drive';
import { RunningParkingBar } from '../../parking';
import { TripOfferCard } from '../../trip';

export function HomeActions({ isFloating }: { isFloating?: boolean }) {
  const { t } = useTranslation('map');
  const isDriveActive = useIsDriveActive();
  return (
    <>
      <TripOfferCard />
      <RunningParkingBar />
      <View style={styles.row}>
        <TileButton
          label={t('report')}
          icon={Megaphone}
          color="danger"
          isFloating={isFloating}
          onPress={() => router.push('/report')}
          style={styles.tile}
        />
        <TileButton
          label={t('park')}
          icon={SquareParking}
          isFloating={isFloating}
          onPress={() => router.navigate('/parking')}
          style={styles.tile}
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
  // With large text the main action takes a line of its own, and the tiles share the first.
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: { flexGrow: 1 },
  mainAction: { flexGrow: 8, flexShrink: 1, paddingHorizontal: SPACING.sm },
});
