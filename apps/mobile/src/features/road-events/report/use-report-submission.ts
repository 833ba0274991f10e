import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../hooks/use-runtime';
import { useAsyncAction, useToast } from '../../../ui';
import { useRoadEventService } from '../context';
import { OutsideCoverageError, type ReportInput } from '../road-event-service';

/** Returns the action that queues a report, shows a toast and calls `onSubmitted`. */
export function useReportSubmission(onSubmitted?: () => void) {
  const { t } = useTranslation('roadEvents');
  const { connectivity } = useRuntime();
  const roadEvents = useRoadEventService();
  const showToast = useToast();
  return useAsyncAction(
    async (report: ReportInput) => {
      const { isDuplicate } = await roadEvents.submitReport(report);
      const resultKey = connectivity.store.getState().isOffline ? 'report.queued' : 'report.sent';
      showToast({ message: t(isDuplicate ? 'report.duplicate' : resultKey) });
      onSubmitted?.();
    },
    (error) =>
      error instanceof OutsideCoverageError ? t('rejections.outsideCoverage') : undefined,
  );
}
