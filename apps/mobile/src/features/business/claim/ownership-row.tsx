import { isClaimable, type Place } from '@guide/core/places';
import { router } from 'expo-router';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../ui';
import { useIsOwner } from '../../submissions';
import { getClaimHref, getShopHref } from '../business-paths';

/** Links to the management screen if the member owns `place`, and otherwise to the claim form. */
export function OwnershipRow({ place }: { place: Place }) {
  const { t } = useTranslation('business');
  const isOwner = useIsOwner(place);
  // Few sights are businesses, and few takeovers are justified. Both start from My business.
  const invitesClaim = isClaimable(place) && place.category !== 'attraction' && !place.hasOwner;
  if (isOwner === null || (!isOwner && !invitesClaim)) return null;
  const promptKey = ['carpark', 'cycling'].includes(place.category)
    ? 'claim.operatorPrompt'
    : 'claim.prompt';
  return (
    <ListRow
      icon={Store}
      title={t(isOwner ? 'shop.title' : promptKey)}
      onPress={() => router.push(isOwner ? getShopHref(place.id) : getClaimHref(place.id))}
    />
  );
}
