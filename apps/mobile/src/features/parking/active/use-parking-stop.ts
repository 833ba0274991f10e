import { formatPlate, type ParkingSession } from '@guide/core/parking';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../hooks/use-runtime';
import { useAsyncAction, useConfirm, useToast } from '../../../ui';
import { useParkingService } from '../context';
import { formatSmsNumber } from '../format-sms-number';

export function useStopConfirmation(): (session: ParkingSession) => Promise<boolean> {
  const { t } = useTranslation('parking');
  const requestConfirmation = useConfirm();
  return ({ plate, zoneCode }) =>
    requestConfirmation({
      title: t('active.stopQuestion'),
      message: t('active.stopQuestionMessage', { plate: formatPlate(plate), zoneCode }),
      confirmLabel: t('active.sendStop'),
      cancelLabel: t('active.keepParking'),
      isDestructive: true,
    });
}

/** Returns a function that sends STOP, or explains how to if the request cannot be stored. */
export function useStopRequest(): (session: ParkingSession) => Promise<void> {
  const { t } = useTranslation(['parking', 'common']);
  const parking = useParkingService();
  const requestConfirmation = useConfirm();

  return async function requestStop(session): Promise<void> {
    try {
      await parking.stopSession(session.id);
    } catch {
      const shouldRetry = await requestConfirmation({
        title: t('active.stopNotStoredTitle'),
        message: t('active.stopNotStoredMessage', {
          phoneNumber: formatSmsNumber(session.smsNumber),
        }),
        confirmLabel: t('common:actions.retry'),
      });
      if (shouldRetry) await requestStop(session);
    }
  };
}

/** Asks for confirmation only if no composer opens: an accidental tap would leave the car unpaid. */
export function useParkingStop() {
  const { t } = useTranslation('parking');
  const { platform } = useRuntime();
  const parking = useParkingService();
  const confirmStop = useStopConfirmation();
  const requestStop = useStopRequest();
  const showToast = useToast();
  return useAsyncAction(async (session: ParkingSession) => {
    if (platform.sms.canSendUnattended && !(await confirmStop(session))) return;
    await requestStop(session);
    if (parking.store.getState().session?.state === session.state) {
      showToast({ message: t('active.stopNotSent'), isError: true });
    }
  });
}
