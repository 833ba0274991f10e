import type { Place } from '@guide/core/places';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Badge, CategoryIcon, ListRow, SectionHeading, Text } from '../../../ui';
import { getPlaceName } from '../../places';
import { getClaimHref } from '../business-paths';

/** The shops that another member's claim took over. */
export function FormerShops({ places }: { places: Place[] }) {
  const { t } = useTranslation(['places', 'business']);
  if (places.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('business:sections.formerShops')} />
      {places.map((place) => (
        <ListRow
          key={place.id}
          title={getPlaceName(place, t)}
          leading={<CategoryIcon kind={`place:${place.category}`} isStale />}
          onPress={() => router.push(getClaimHref(place.id))}
        >
          <Badge tone="warning" label={t('business:shop.transferred')} />
          <Text variant="caption">{t('business:shop.transferredHint')}</Text>
        </ListRow>
      ))}
    </>
  );
}
