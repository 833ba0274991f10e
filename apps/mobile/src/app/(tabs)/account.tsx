import { AccountScreen } from '../../features/account';
import { MapUpdateRow } from '../../features/map-update';

export default function AccountRoute() {
  return <AccountScreen mapRow={<MapUpdateRow />} />;
}
