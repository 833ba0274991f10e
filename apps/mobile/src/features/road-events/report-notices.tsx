import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner, useAsyncAction } from '../../ui';
import { useRoadEventService } from './context';

/** Explains why a report, uploaded after its form had closed, is rejected or delayed. */
export function ReportNotices() {
  const { t } = useTranslation(['roadEvents', 'common']);
  const roadEvents = useRoadEventService();
  const { entries, retryCode } = useStore(roadEvents.reportStore);
  const { run: discardReport } = useAsyncAction(roadEvents.discardReport);
  const rejectedEntry = entries.find((entry) => entry.rejectionCode !== null);

  if (rejectedEntry?.rejectionCode) {
    return (
      <Banner
        tone="danger"
        title={t('rejections.title', { type: t(`types.${rejectedEntry.payload.type}`) })}
        message={t(`common:problems.${rejectedEntry.rejectionCode}`)}
        action={{
          label: t('common:actions.close'),
          onPress: () => discardReport(rejectedEntry.id),
        }}
      />
    );
  }
  return (
    retryCode === 'report-limit-reached' && (
      <Banner tone="warning" message={t('rejections.limitReached')} />
    )
  );
}
