import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '../../../ui';
import { useDriveService } from '../context';
import { useLiveDriveState } from '../use-live-drive-state';

export function DriveNotices() {
  const { t } = useTranslation('drive');
  const { gpsStatus, driveState } = useLiveDriveState();
  const { hasSpeechFailed } = useStore(useDriveService().speechStore);
  if (gpsStatus === 'lost')
    return <Banner tone="danger" title={t('paused.title')} message={t('paused.message')} />;
  // An alert needs the screen space.
  if (hasSpeechFailed && !driveState?.nextEvent)
    return (
      <Banner
        tone="warning"
        title={t('speechFailure.title')}
        message={t('speechFailure.message')}
      />
    );
  return (
    driveState?.isStreetDataUnavailable && <Banner tone="warning" message={t('noStreetData')} />
  );
}
