import { ReportNotices } from '../../road-events';
import { useLiveDriveState } from '../use-live-drive-state';

const MAX_STANDING_SPEED_KMH = 2;

/** An alert takes priority, and a guest is asked to sign in only while the car stands. */
export function DriveReportNotices() {
  const { driveState } = useLiveDriveState();
  if (driveState?.nextEvent) return null;
  return <ReportNotices isMoving={(driveState?.speedKmh ?? Infinity) > MAX_STANDING_SPEED_KMH} />;
}
