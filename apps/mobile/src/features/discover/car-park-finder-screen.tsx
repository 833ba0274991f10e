import ArrowUpNarrowWide from 'lucide-react-native/icons/arrow-up-narrow-wide';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, Screen } from '../../ui';
import { PlaceMap } from '../map';
import { MapToggleButton, PlaceList, PlaceSearchBar, usePlaceSearch } from '../places';

const MAP_CATEGORIES = ['carpark'] as const;

export function CarParkFinderScreen() {
  const { t } = useTranslation(['discover', 'places']);
  const [isMapShown, setIsMapShown] = useState(false);
  const [isSortedByPrice, setIsSortedByPrice] = useState(false);
  const search = usePlaceSearch({
    category: 'carpark',
    order: isSortedByPrice ? 'price' : 'distance',
  });

  return (
    <Screen
      title={t('places:categories.carpark.plural')}
      isScrollable={false}
      headerActions={<MapToggleButton isMapShown={isMapShown} onChange={setIsMapShown} />}
    >
      <PlaceSearchBar
        search={search}
        filters={['discount', 'parkAndRide', 'openNow']}
        leadingChip={
          !isMapShown && (
            <Chip
              label={t('carParks.cheapest')}
              icon={ArrowUpNarrowWide}
              isSelected={isSortedByPrice}
              onPress={() => setIsSortedByPrice(!isSortedByPrice)}
            />
          )
        }
      />
      {isMapShown ? (
        <PlaceMap categories={MAP_CATEGORIES} search={search} />
      ) : (
        <PlaceList search={search} />
      )}
    </Screen>
  );
}
