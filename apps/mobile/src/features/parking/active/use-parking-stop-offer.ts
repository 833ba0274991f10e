import { isRunning } from '@guide/core/parking';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../hooks/use-runtime';
import { useConfirm, useToast } from '../../../ui';
import { useParkingService } from '../context';
import { useStopConfirmation, useStopRequest } from './use-parking-stop';

/**
 * Returns a function that prompts whether to stop the running session. It resolves when the last
 * dialog has closed, or immediately if no session is running. `isConfirmed` skips the prompt.
 */
export function useParkingStopOffer() {
  const { t } = useTranslation('parking');
  const { platform } = useRuntime();
  const parking = useParkingService();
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
    // Dismissing the dialog has no result, so only the Parking screen records an unsent STOP.
    if (wasSent) await parking.updateSession({ type: 'messageVerified', wasSent });
  }

  return async ({ isConfirmed = false } = {}): Promise<void> => {
    const session = getSession();
    if (!session || !isRunning(session)) return;
    if (session.state !== 'stopping') {
      if (!isConfirmed && !(await confirmStop(session))) return;
      await requestStop(session);
    }
    // A failed write must not block drive mode.
    await verifyPendingStop().catch(platform.reportError);
    const state = getSession()?.state;
    const failureKey = state === 'stopping' ? 'active.stopUnverified' : 'active.stopNotSent';
    showToast({
      message: t(state === 'ended' ? 'active.stopSent' : failureKey),
      isError: state !== 'ended',
    });
  };
}
