import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useLocationPermission } from '../../../hooks/use-location';
import { useRuntime } from '../../../hooks/use-runtime';
import { LocationBanner, SPACING, useAsyncAction } from '../../../ui';
import { MapUpdateBanner } from '../../map-update';
import { ParkedCarButton } from '../../parked-car';
import { CurrentZoneBar, RunningParkingBar } from '../../parking';
import { FavoriteButtons, SearchButton } from '../../places';
import { ReportNotices } from '../../road-events';
import { TripOfferCard } from '../../trip';
import { NearbyCardButton } from '../../wallet';
import { UpdateBanner } from './update-banner';

/** "Where to?", followed by what matters at this place and time, most urgent first. */
export function HomePanel() {
  const { t } = useTranslation('map');
  return (
    <View style={styles.panel}>
      <View style={styles.row}>
        <View style={styles.fill}>
          <SearchButton prompt={t('whereTo')} />
        </View>
        <FavoriteButtons />
      </View>
      <TripOfferCard
        fallback={
          <>
            <CurrentZoneBar />
            <RunningParkingBar />
          </>
        }
      />
      <ReportNotices />
      <View style={styles.shortcuts}>
        <NearbyCardButton style={styles.shortcut} />
        <ParkedCarButton style={styles.shortcut} />
      </View>
      <UpdateBanner />
      <DismissibleLocationBanner />
      <MapUpdateBanner />
    </View>
  );
}

/** Stays dismissed until the cause changes. The button that centres the map still asks for access. */
function DismissibleLocationBanner() {
  const { t } = useTranslation();
  const { settings } = useRuntime();
  const permission = useLocationPermission();
  const isDismissed = useStore(
    settings.store,
    (state) => state.dismissedLocationPermission === permission,
  );
  const { run: dismissBanner } = useAsyncAction(() =>
    settings.updateState({ dismissedLocationPermission: permission }),
  );
  if (isDismissed) return null;
  return <LocationBanner dismissAction={{ label: t('actions.close'), onPress: dismissBanner }} />;
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.sm, padding: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
  // The margins cancel the panel's gap while the row is empty.
  shortcuts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    marginTop: -SPACING.sm,
  },
  shortcut: { flexGrow: 1, maxWidth: '100%', marginTop: SPACING.sm },
});
