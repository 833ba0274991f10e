import { DriveScreen } from '../features/drive';
import { TripOfferCard } from '../features/trip';

export default function DriveRoute() {
  return <DriveScreen renderOffer={(props) => <TripOfferCard {...props} size="drive" />} />;
}
