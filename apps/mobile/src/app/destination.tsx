import { ParkingNearby } from '../features/parking';
import { DestinationScreen } from '../features/places';
import { NavigateButton } from '../features/trip';

export default function DestinationRoute() {
  return (
    <DestinationScreen
      renderNavigation={(destination) => <NavigateButton destination={destination} />}
      renderParking={(destination) => <ParkingNearby destination={destination} />}
    />
  );
}
