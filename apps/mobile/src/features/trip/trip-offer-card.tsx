import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useCurrentTimeMs } from '../../hooks/use-current-time';
import {
  Button,
  CategoryIcon,
  createThemedStyles,
  getFloatingStyle,
  RADIUS,
  SPACING,
  Text,
  useAsyncAction,
  type TOUCH_TARGET,
} from '../../ui';
import { useDriveService } from '../drive/context';
import { useParkingStopOffer } from '../parking';
import { useTripService } from './context';
import type { TripOffer } from './service/trip-offers';

interface TripOfferCardProps {
  size?: keyof typeof TOUCH_TARGET;
  /** Shown while there is no offer. */
  fallback?: ReactNode;
}

/** Offers to pay after an arrival, or to send STOP after a departure. */
export function TripOfferCard({ size = 'regular', fallback = null }: TripOfferCardProps) {
  const { t } = useTranslation('trip');
  const styles = useStyles();
  const trip = useTripService();
  const { offer } = useStore(trip.store);
  const hasAlert = useStore(useDriveService().store, (state) =>
    Boolean(state.driveState?.nextEvent),
  );
  const timeMs = useCurrentTimeMs();
  const offerParkingStop = useParkingStopOffer();
  const dismissAction = useAsyncAction(trip.dismissOffer);
  const acceptAction = useAsyncAction(async ({ type, path }: TripOffer) => {
    if (type === 'stop') await offerParkingStop({ isConfirmed: true });
    else router.navigate(path);
  });
  // An alert needs the screen space. One that a parked car never reaches does not.
  if (!offer || timeMs > offer.expiresAtMs || (hasAlert && offer.type === 'stop')) return fallback;

  const { title, body, actionLabel } = offer.getTexts();
  return (
    <View role="group" aria-label={title} style={styles.card}>
      <View style={styles.titleRow}>
        <CategoryIcon kind="car" />
        <View style={styles.texts}>
          <Text weight="bold">{title}</Text>
          <Text color="textMuted">{body}</Text>
        </View>
      </View>
      <View style={styles.buttons}>
        <Button
          label={t('dismissOffer')}
          variant="secondary"
          size={size}
          onPress={() => dismissAction.run(offer.type)}
          style={styles.button}
        />
        <Button
          label={actionLabel}
          variant={offer.type === 'stop' ? 'danger' : 'primary'}
          size={size}
          isLoading={acceptAction.isRunning}
          onPress={() => acceptAction.run(offer)}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.sheet,
    ...getFloatingStyle(colors),
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
}));
