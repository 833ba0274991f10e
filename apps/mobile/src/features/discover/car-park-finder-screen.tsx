import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ChipRow,
  IconButton,
  Screen,
  SearchField,
  Section,
  SegmentedControl,
  useIsMapAvailable,
} from '../../ui';
import { PlaceMap } from '../map';
import { PlaceFilterChips, PlaceList, usePlaceSearch } from '../places';

const MAP_CATEGORIES = ['carpark'] as const;

export function CarParkFinderScreen() {
  const { t } = useTranslation(['discover', 'places']);
  const isMapAvailable = useIsMapAvailable();
  const [isMapShown, setIsMapShown] = useState(false);
  const [order, setOrder] = useState<'distance' | 'price'>('distance');
  const search = usePlaceSearch({ category: 'carpark', order });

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
      <Section>
        <SearchField
          label={t('places:search.inCategory')}
          value={search.searchText}
          onChangeText={search.setSearchText}
        />
        {!isMapShown && (
          <SegmentedControl
            label={t('carParks.order')}
            options={[
              { value: 'distance', label: t('carParks.nearest') },
              { value: 'price', label: t('carParks.cheapest') },
            ]}
            value={order}
            onChange={setOrder}
          />
        )}
      </Section>
      <ChipRow>
        <PlaceFilterChips search={search} filters={['openNow', 'discount', 'parkAndRide']} />
      </ChipRow>
      {isMapShown ? (
        <PlaceMap categories={MAP_CATEGORIES} search={search} />
      ) : (
        <PlaceList search={search} />
      )}
    </Screen>
  );
}
