import type { Place } from '@guide/core/places';
import { useTranslation } from 'react-i18next';
import { CategoryIcon, ListRow } from '../../ui';
import { usePlaceAddress } from './hooks/use-place-address';
import { getPlaceName } from './place-labels';

/** Shows the name and address of the `place` to which a form applies. */
export function PlaceHeader({ place }: { place: Place }) {
  const { t } = useTranslation('places');
  const address = usePlaceAddress(place);
  return (
    <ListRow
      title={getPlaceName(place, t)}
      subtitle={address}
      leading={<CategoryIcon kind={`place:${place.category}`} />}
    />
  );
}
