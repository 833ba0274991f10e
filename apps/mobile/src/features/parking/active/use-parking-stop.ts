import { formatPlate, isRunning, type ParkingSession } from '@guide/core/parking';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../hooks/use-runtime';
import { useAsyncAction, useConfirm, useToast } from '../../../ui';
import { useIsSendingMessage, useUnresolvedSession } from '../use-parking-state';

function useStopConfirmation(): (session: ParkingSession) => Promise<boolean> {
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
function useStopRequest(): (session: ParkingSession) => Promise<void> {
  const { t } = useTranslation(['parking', 'common']);
  const { parking } = useRuntime();
  const requestConfirmation = useConfirm();

  return async function requestStop(session): Promise<void> {
    try {
      await parking.stopSession(session.id);
    } catch {
      const shouldRetry = await requestConfirmation({
        title: t('active.stopNotStoredTitle'),
        message: t('active.stopNotStoredMessage', { phoneNumber: session.smsNumber }),
        confirmLabel: t('common:actions.retry'),
      });
      if (shouldRetry) await requestStop(session);
    }
  };
}

/** A composer is its own confirmation. Without one, a stray tap would leave the car unpaid. */
export function useParkingStop() {
  const { t } = useTranslation('parking');
  const { parking, platform } = useRuntime();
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

/** Handles `/parking?stop=<session id>`, which a reminder opens. */
export function useStopLink(): void {
  const { stop: sessionId } = useLocalSearchParams<{ stop?: string }>();
  // The global router rejects calls during the first render of a cold start.
  const navigation = useNavigation<{ setParams(params: { stop: undefined }): void }>();
  const session = useUnresolvedSession();
  const isSendingMessage = useIsSendingMessage();
  const stop = useParkingStop();

  const handleLink = useEffectEvent(() => {
    navigation.setParams({ stop: undefined });
    if (session && session.id === sessionId && session.state !== 'stopping') stop.run(session);
  });

  useEffect(() => {
    // Android reports the result of an earlier composer only once the app is back in front.
    if (sessionId && !isSendingMessage) handleLink();
  }, [sessionId, isSendingMessage]);
}

/**
 * Returns a function that asks a driver who is leaving whether to stop the running session. It
 * resolves when nothing is left to answer, at once if no session runs.
 */
export function useParkingStopOffer(): () => Promise<void> {
  const { t } = useTranslation('parking');
  const { parking, platform } = useRuntime();
  const confirmStop = useStopConfirmation();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const requestStop = useStopRequest();
  const getSession = () => parking.store.getState().session;

  async function verifyPendingStop(): Promise<void> {
    if (getSession()?.state !== 'stopping') return;
    const wasSent = await requestConfirmation({
      title: t('verify.stopTitle'),
      confirmLabel: t('verify.sent'),
      cancelLabel: t('verify.notSent'),
    });
    // A dismissed dialog is no answer, so only the Parking screen records an unsent STOP.
    if (wasSent) await parking.updateSession({ type: 'messageVerified', wasSent });
  }

  return async () => {
    const session = getSession();
    if (!session || !isRunning(session)) return;
    if (session.state !== 'stopping') {
      if (!(await confirmStop(session))) return;
      await requestStop(session);
    }
    // A failed write must not keep the driver from drive mode.
    await verifyPendingStop().catch(platform.reportError);
    const state = getSession()?.state;
    const failureKey = state === 'stopping' ? 'active.stopUnverified' : 'active.stopNotSent';
    showToast({
      message: t(state === 'ended' ? 'active.stopSent' : failureKey),
      isError: state !== 'ended',
    });
  };
}
