import { useTranslation } from 'react-i18next';
import { useAsyncAction, useConfirm } from '../../ui';
import { useRoadEventService } from './context';

/** Returns the function that withdraws one of the member's reports, after their confirmation. */
export function useReportWithdrawal(onWithdrawn?: () => void) {
  const { t } = useTranslation('roadEvents');
  const roadEvents = useRoadEventService();
  const requestConfirmation = useConfirm();
  return useAsyncAction(async (id: string) => {
    const isConfirmed = await requestConfirmation({
      title: t('ownReport.confirmTitle'),
      message: t('ownReport.confirmMessage'),
      confirmLabel: t('ownReport.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await roadEvents.withdrawReport(id);
    onWithdrawn?.();
  }).run;
}
