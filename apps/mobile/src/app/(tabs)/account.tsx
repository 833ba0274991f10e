import { AccountScreen } from '../../features/account';
import { DriveSettingsRow } from '../../features/drive';
import { MapUpdateRow } from '../../features/map-update';

export default function AccountRoute() {
  return <AccountScreen driveRow={<DriveSettingsRow />} mapRow={<MapUpdateRow />} />;
}
