import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../hooks/use-runtime';
import { useAsyncAction, useToast } from '../../../ui';
import { useRoadEventService } from '../context';
import { OutsideCoverageError, type ReportInput } from '../road-event-service';

/** Returns the action that queues a report, shows a toast and calls `onSubmitted`. */
export function useReportSubmission(onSubmitted?: () => void) {
  const { t } = useTranslation(['roadEvents', 'common']);
  const { connectivity } = useRuntime();
  const roadEvents = useRoadEventService();
  const showToast = useToast();

  function getResultKey() {
    const { isOffline, isUpdateRequired } = connectivity.store.getState();
    if (isUpdateRequired) return 'report.queuedUntilUpdate';
    return isOffline ? 'report.queued' : 'report.sent';
  }

  return useAsyncAction(
    async (report: ReportInput) => {
      const { isDuplicate } = await roadEvents.submitReport(report);
      showToast({ message: t(isDuplicate ? 'report.duplicate' : getResultKey()) });
      onSubmitted?.();
    },
    (error) =>
      error instanceof OutsideCoverageError ? t('common:problems.outside-coverage') : undefined,
  );
}
