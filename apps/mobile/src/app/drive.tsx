import { DriveScreen } from '../features/drive';
import { TripOfferCard } from '../features/trip';

export default function DriveRoute() {
  return <DriveScreen prompts={<TripOfferCard size="drive" />} />;
}
