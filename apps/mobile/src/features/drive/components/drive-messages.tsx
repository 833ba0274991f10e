import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '../../../ui';
import { ReportNotices } from '../../road-events';
import { useDriveService } from '../context';
import { useLiveDriveState } from '../use-live-drive-state';
import { RouteNoticeCard } from './route-notice-card';
import { VotePrompt } from './vote-prompt';

const MAX_STANDING_SPEED_KMH = 2;

export interface DriveSlots {
  /** Renders the offer of a feature that depends on this one, or `fallback` if it has none. */
  renderOffer: (props: { hasAlert: boolean; isMoving: boolean; fallback: ReactNode }) => ReactNode;
}

/** Shows only the message with the highest priority, since a second one would cover the road ahead. */
export function DriveMessages({ renderOffer }: DriveSlots) {
  const { t } = useTranslation('drive');
  const { gpsStatus, driveState } = useLiveDriveState();
  const isPaused = gpsStatus === 'lost';
  const hasAlert = Boolean(driveState?.nextEvent);
  const isMoving = (driveState?.speedKmh ?? Infinity) > MAX_STANDING_SPEED_KMH;
  const failureBanner = <FailureBanner isMoving={isMoving} />;
  const message = <VotePrompt fallback={<RouteNoticeCard fallback={failureBanner} />} />;
  return (
    <>
      {isPaused && <Banner tone="danger" title={t('paused.title')} message={t('paused.message')} />}
      {renderOffer({
        hasAlert,
        // Without a signal, the car may stand in a garage.
        isMoving: isMoving && !isPaused,
        fallback: !isPaused && !hasAlert && message,
      })}
    </>
  );
}

/** A report's notice stays until it is closed, so it must not displace the speech failure. */
function FailureBanner({ isMoving }: { isMoving: boolean }) {
  const { t } = useTranslation('drive');
  const drive = useDriveService();
  const { hasSpeechFailed } = useStore(drive.speechStore);
  const hasNoStreetData = useStore(
    drive.store,
    ({ driveState }) => driveState?.isStreetDataUnavailable,
  );
  if (hasSpeechFailed)
    return <Banner tone="warning" {...t('speechFailure', { returnObjects: true })} />;
  const streetDataBanner = hasNoStreetData && <Banner tone="warning" message={t('noStreetData')} />;
  return <ReportNotices isMoving={isMoving} fallback={streetDataBanner} />;
}
