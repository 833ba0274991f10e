import { OwnershipRow } from '../../features/business';
import { PlaceScreen } from '../../features/places';
import { PlacePromotions } from '../../features/promotions';

export default function PlaceRoute() {
  return (
    <PlaceScreen
      renderOffers={(place) => <PlacePromotions place={place} />}
      renderActions={(place) => <OwnershipRow place={place} />}
    />
  );
}
