import { getEventNameKey } from '@guide/core/road-events';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFormatter } from '../../../hooks/use-formatter';
import { Banner } from '../../../ui';
import { useDriveService } from '../context';

const MAX_SHOWN_NOTICE_COUNT = 3;

export function RouteNoticeBanner() {
  const { t } = useTranslation(['drive', 'roadEvents', 'common']);
  const { formatRoadName } = useFormatter();
  const drive = useDriveService();
  const { notices } = useStore(drive.noticeStore);
  const hasAlert = useStore(drive.store, ({ driveState }) => Boolean(driveState?.nextEvent));
  // An alert needs the screen space.
  if (notices.length === 0 || hasAlert) return null;

  const lines = notices
    .slice(-MAX_SHOWN_NOTICE_COUNT)
    .map(({ event, streetName }) =>
      [t(`roadEvents:${getEventNameKey(event)}`), formatRoadName(streetName)]
        .filter(Boolean)
        .join(', '),
    );
  return (
    <Banner
      tone="warning"
      title={t('routeNotice.title')}
      message={lines.join('\n')}
      action={{ label: t('common:actions.close'), onPress: () => void drive.dismissNotices() }}
    />
  );
}
