import { isClaimable, type Place } from '@guide/core/places';
import { router } from 'expo-router';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../../hooks/use-user';
import { ListRow } from '../../../ui';
import { getClaimHref, getShopHref } from '../business-paths';
import { useOwnPlaces } from '../own-places';

/** Leads from a place's page to its management for the owner, and to a claim for anyone else. */
export function OwnershipRow({ place }: { place: Place }) {
  const user = useUser();
  return user && place.hasOwner ? <OwnedPlaceRow place={place} /> : <ClaimRow place={place} />;
}

function OwnedPlaceRow({ place }: { place: Place }) {
  const { t } = useTranslation('business');
  const { data: shops, isPending } = useOwnPlaces({ refetchInterval: false });
  if (isPending) return null;
  if (!shops?.some((shop) => shop.place.id === place.id)) return <ClaimRow place={place} />;
  return (
    <ListRow
      icon={Store}
      title={t('shop.title')}
      onPress={() => router.push(getShopHref(place.id))}
    />
  );
}

function ClaimRow({ place }: { place: Place }) {
  const { t } = useTranslation('business');
  if (!isClaimable(place)) return null;
  return (
    <ListRow
      icon={Store}
      title={t('claim.prompt')}
      onPress={() => router.push(getClaimHref(place.id))}
    />
  );
}
