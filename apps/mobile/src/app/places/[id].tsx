import { OwnershipRow } from '../../features/business';
import { ParkingNearby } from '../../features/parking';
import { PlaceScreen } from '../../features/places';
import { PlacePromotions } from '../../features/promotions';
import { TariffRow, WrongInfoRow } from '../../features/submissions';
import { NavigateButton } from '../../features/trip';

export default function PlaceRoute() {
  return (
    <PlaceScreen
      renderNavigation={(destination) => <NavigateButton destination={destination} />}
      renderParking={(destination) => <ParkingNearby destination={destination} />}
      renderOffers={(place) => (
        <>
          <TariffRow place={place} />
          <PlacePromotions place={place} />
        </>
      )}
      renderActions={(place) => (
        <>
          <OwnershipRow place={place} />
          <WrongInfoRow placeId={place.id} />
        </>
      )}
    />
  );
}
