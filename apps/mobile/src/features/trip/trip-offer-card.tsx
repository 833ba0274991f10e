import { MINUTE_MS, SECOND_MS } from '@guide/core/time';
import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useCurrentTimeMs } from '../../hooks/use-current-time';
import {
  Button,
  createThemedStyles,
  IconButton,
  MapCard,
  RADIUS,
  SPACING,
  Text,
  useAsyncAction,
  type TOUCH_TARGET,
} from '../../ui';
import { useParkingStopOffer } from '../parking';
import { useTripService } from './context';
import { isOfferVisible, type DriveConditions, type TripOffer } from './service/trip-offers';

interface TripOfferCardProps extends DriveConditions {
  size?: keyof typeof TOUCH_TARGET;
  /** Shown while there is no offer. */
  fallback?: ReactNode;
}

/** Offers to pay after an arrival, or to send STOP after a departure. */
export function TripOfferCard({
  size = 'regular',
  fallback = null,
  ...conditions
}: TripOfferCardProps) {
  const { t } = useTranslation('trip');
  const styles = useStyles();
  const trip = useTripService();
  const { offer } = useStore(trip.store);
  const timeMs = useCurrentTimeMs(offer && conditions.isMoving ? SECOND_MS : MINUTE_MS);
  const offerParkingStop = useParkingStopOffer();
  const dismissAction = useAsyncAction(trip.dismissOffer);
  const acceptAction = useAsyncAction(async ({ type, path }: TripOffer) => {
    if (type === 'stop') await offerParkingStop({ isConfirmed: true });
    else router.navigate(path);
  });
  if (!offer || !isOfferVisible(offer, timeMs, conditions)) return fallback;

  const { title, body, actionLabel } = offer.getTexts();
  const dismissButtonProps = {
    label: t('dismissOffer'),
    onPress: () => dismissAction.run(offer.type),
  };
  const acceptButton = (
    <Button
      label={actionLabel}
      variant={offer.type === 'stop' ? 'danger' : 'primary'}
      size={size}
      isLoading={acceptAction.isRunning}
      onPress={() => acceptAction.run(offer)}
      style={size === 'drive' ? styles.fill : styles.compactButton}
    />
  );
  if (size === 'drive') {
    return (
      <MapCard role="group" aria-label={title}>
        <View style={styles.texts}>
          <Text weight="bold">{title}</Text>
          <Text variant="caption" color="textMuted">
            {body}
          </Text>
        </View>
        <View style={styles.row}>
          <Button {...dismissButtonProps} variant="secondary" size={size} />
          {acceptButton}
        </View>
      </MapCard>
    );
  }
  return (
    <View role="group" aria-label={title} style={styles.compactCard}>
      <View style={styles.row}>
        <Text weight="bold" style={styles.fill}>
          {title}
        </Text>
        <IconButton {...dismissButtonProps} icon={X} color="textMuted" style={styles.closeButton} />
      </View>
      <View style={styles.row}>
        <Text variant="caption" color="textMuted" style={styles.fill}>
          {body}
        </Text>
        {acceptButton}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  compactCard: {
    gap: SPACING.xs,
    padding: SPACING.sm,
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
  texts: { paddingHorizontal: SPACING.xs },
  compactButton: { maxWidth: '55%', paddingHorizontal: SPACING.md },
  closeButton: { margin: -SPACING.sm },
}));
