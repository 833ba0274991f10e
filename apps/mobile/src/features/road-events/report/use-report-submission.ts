import { useTranslation } from 'react-i18next';
import { useAsyncAction, useToast } from '../../../ui';
import { useRoadEventService } from '../context';
import { OutsideCoverageError, type ReportInput } from '../road-event-service';

/** Returns the action that queues a report, calls `onSubmitted`, and later shows the outcome. */
export function useReportSubmission(onSubmitted?: () => void) {
  const { t } = useTranslation(['roadEvents', 'common']);
  const roadEvents = useRoadEventService();
  const showToast = useToast();

  async function showOutcome(reportId: string): Promise<void> {
    const outcome = await roadEvents.waitForOutcome(reportId);
    // `ReportNotices` shows a rejection, since it can also arrive much later.
    if (outcome !== 'rejected') showToast({ message: t(`report.${outcome}`) });
  }

  return useAsyncAction(
    async (report: ReportInput) => {
      void showOutcome(await roadEvents.submitReport(report));
      onSubmitted?.();
    },
    (error) =>
      error instanceof OutsideCoverageError ? t('common:problems.outside-coverage') : undefined,
  );
}
