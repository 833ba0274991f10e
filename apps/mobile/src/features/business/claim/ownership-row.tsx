import { isClaimable, type Place } from '@guide/core/places';
import { router } from 'expo-router';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../../hooks/use-user';
import { ListRow } from '../../../ui';
import { getClaimHref, getShopHref } from '../business-paths';
import { useOwnPlaces } from '../own-places';

/** Links to the management screen if the member owns `place`, and otherwise to the claim form. */
export function OwnershipRow({ place }: { place: Place }) {
  const { t } = useTranslation('business');
  const mayBeOwner = useUser() !== null && place.hasOwner === true;
  const { data: shops, isPending } = useOwnPlaces({ refetchInterval: false, enabled: mayBeOwner });
  const isOwner = mayBeOwner && shops?.some((shop) => shop.place.id === place.id);
  if ((mayBeOwner && isPending) || (!isOwner && !isClaimable(place))) return null;
  return (
    <ListRow
      icon={Store}
      title={t(isOwner ? 'shop.title' : 'claim.prompt')}
      onPress={() => router.push(isOwner ? getShopHref(place.id) : getClaimHref(place.id))}
    />
  );
}
