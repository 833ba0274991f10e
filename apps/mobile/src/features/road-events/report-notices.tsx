import { router } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useUser } from '../../hooks/use-user';
import { Banner, useAsyncAction } from '../../ui';
import { useRoadEventService } from './context';

interface ReportNoticesProps {
  /** A guest is asked to sign in only while the car stands. */
  isMoving?: boolean;
  /** Shown while there is no notice. */
  fallback?: ReactNode;
}

/** Explains why a report, uploaded after its form had closed, is rejected or not sent yet. */
export function ReportNotices({ isMoving = false, fallback }: ReportNoticesProps) {
  const { t } = useTranslation(['roadEvents', 'common']);
  const roadEvents = useRoadEventService();
  const user = useUser();
  const { entries, retryCode } = useStore(roadEvents.reportStore);
  const { run: discardReport } = useAsyncAction(roadEvents.discardReport);
  const { run: discardWithdrawal } = useAsyncAction(roadEvents.discardWithdrawal);
  const rejectedReport = entries.find((entry) => entry.rejectionCode !== null);
  const rejectedWithdrawal = useStore(roadEvents.withdrawalStore, (state) =>
    state.entries.find((entry) => entry.rejectionCode !== null),
  );
  const rejectedEntry = rejectedReport ?? rejectedWithdrawal;

  if (rejectedReport?.rejectionCode === 'event-not-active') {
    return (
      <Banner
        tone="warning"
        title={t('rejections.expiredTitle', { type: t(`types.${rejectedReport.payload.type}`) })}
        message={t('rejections.expired')}
        dismissAction={{
          label: t('common:actions.close'),
          onPress: () => discardReport(rejectedReport.id),
        }}
      />
    );
  }
  if (rejectedEntry?.rejectionCode) {
    return (
      <Banner
        tone="danger"
        title={
          rejectedReport
            ? t('rejections.title', { type: t(`types.${rejectedReport.payload.type}`) })
            : t('rejections.withdrawal')
        }
        message={
          rejectedEntry.rejectionCode === 'already-decided'
            ? t('rejections.alreadyDecided')
            : t(`common:problems.${rejectedEntry.rejectionCode}`)
        }
        dismissAction={{
          label: t('common:actions.close'),
          onPress: () => (rejectedReport ? discardReport : discardWithdrawal)(rejectedEntry.id),
        }}
      />
    );
  }
  if (!user && entries.length > 0 && !isMoving) {
    return (
      <Banner
        tone="warning"
        icon={Megaphone}
        message={t('report.signInToSend', { count: entries.length })}
        action={{ label: t('common:actions.signIn'), onPress: () => router.push('/sign-in') }}
      />
    );
  }
  if (retryCode !== 'report-limit-reached') return fallback;
  return <Banner tone="warning" message={t('rejections.limitReached')} />;
}
