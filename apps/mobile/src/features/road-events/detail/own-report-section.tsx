import { getRoadEventPhase } from '@guide/core/road-events';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ListRow, SectionHeading } from '../../../ui';
import { useRoadEventService } from '../context';
import { useReportWithdrawal } from '../use-report-withdrawal';

interface OwnReportSectionProps {
  eventId: string;
  /** Selects among several own reports of the event. The default is the newest. */
  reportId: string;
  timeMs: number;
}

/** Lets a reporter correct or withdraw their report, until a moderator has approved or removed it. */
export function OwnReportSection({ eventId, reportId, timeMs }: OwnReportSectionProps) {
  const { t } = useTranslation('roadEvents');
  const roadEvents = useRoadEventService();
  const reports = useStore(roadEvents.store, (state) => state.ownReports).filter(
    (report) => report.eventId === eventId && !report.isReviewed && report.status !== 'removed',
  );
  const withdrawReport = useReportWithdrawal(() => {
    if (router.canGoBack()) router.back();
  });
  const report = reports.find(({ id }) => id === reportId) ?? reports[0];
  if (!report) return null;

  return (
    <>
      <SectionHeading title={t('ownReport.title')} />
      {getRoadEventPhase(report, timeMs) !== 'ended' && (
        <ListRow
          icon={Pencil}
          title={t('ownReport.correct')}
          onPress={() => router.push({ pathname: '/report', params: { reportId: report.id } })}
        />
      )}
      <ListRow
        icon={Undo2}
        title={t('ownReport.withdraw')}
        isDestructive
        onPress={() => withdrawReport(report.id)}
      />
    </>
  );
}
