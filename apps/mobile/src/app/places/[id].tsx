import { OwnershipRow } from '../../features/business';
import { NavigateButton, PlaceScreen } from '../../features/places';
import { PlacePromotions } from '../../features/promotions';
import { WrongInfoRow } from '../../features/submissions';

export default function PlaceRoute() {
  return (
    <PlaceScreen
      renderNavigation={(destination) => <NavigateButton destination={destination} />}
      renderOffers={(place) => <PlacePromotions place={place} />}
      renderActions={(place) => (
        <>
          <OwnershipRow place={place} />
          <WrongInfoRow placeId={place.id} />
        </>
      )}
    />
  );
}
