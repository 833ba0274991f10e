import { useTranslation } from 'react-i18next';
import { Banner } from '../../../ui';
import { useLiveDriveState } from '../use-live-drive-state';

export function DriveNotices() {
  const { t } = useTranslation('drive');
  const { gpsStatus, driveState } = useLiveDriveState();
  if (gpsStatus === 'lost')
    return <Banner tone="danger" title={t('paused.title')} message={t('paused.message')} />;
  return (
    driveState?.isStreetDataUnavailable && <Banner tone="warning" message={t('noStreetData')} />
  );
}
