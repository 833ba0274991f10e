import ArrowUpNarrowWide from 'lucide-react-native/icons/arrow-up-narrow-wide';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, IconButton, Screen, useIsMapAvailable } from '../../ui';
import { PlaceMap } from '../map';
import { PlaceList, PlaceSearchBar, usePlaceSearch } from '../places';

const MAP_CATEGORIES = ['carpark'] as const;

export function CarParkFinderScreen() {
  const { t } = useTranslation(['discover', 'places']);
  const isMapAvailable = useIsMapAvailable();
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
      headerActions={
        isMapAvailable && (
          <IconButton
            icon={isMapShown ? List : MapIcon}
            label={t(isMapShown ? 'carParks.showList' : 'carParks.showMap')}
            onPress={() => setIsMapShown(!isMapShown)}
          />
        )
      }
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
