import { router, useLocalSearchParams } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Banner,
  EmptyState,
  MapView,
  Screen,
  Section,
  SPACING,
  useIsMapAvailable,
} from '../../../ui';
import { FavoriteChips } from '../search/favorites';
import { destinationSchema, type Destination } from './destination';
import { DestinationHeading } from './destination-heading';
import type { DestinationSlots } from './destination-slots';

/** Shows the address that the route's parameters describe. */
export function DestinationScreen({ renderNavigation, renderParking }: DestinationSlots) {
  const { t } = useTranslation('places');
  const isMapAvailable = useIsMapAvailable();
  const params = useLocalSearchParams<Partial<Record<keyof Destination, string>>>();
  const { data: destination } = destinationSchema.safeParse({
    name: params.name || t('destination.unnamed'),
    area: params.area ?? '',
    lat: Number(params.lat || NaN),
    lon: Number(params.lon || NaN),
    missingHouseNumber: params.missingHouseNumber,
  });

  if (!destination) {
    return (
      <Screen title={t('destination.title')}>
        <EmptyState
          icon={MapPinOff}
          title={t('destination.invalid')}
          action={{ label: t('search.title'), onPress: () => router.replace('/search') }}
        />
      </Screen>
    );
  }

  const { name, lat, lon, missingHouseNumber } = destination;
  return (
    <Screen title={t('destination.title')} footer={renderNavigation(destination)}>
      {isMapAvailable && (
        <MapView
          label={t('detail.map')}
          camera={{ center: { lat, lon }, zoom: 15 }}
          markers={[{ id: 'destination', kind: 'address', label: name, lat, lon }]}
          isInteractive={false}
          style={styles.map}
        />
      )}
      <Section style={styles.summary}>
        <DestinationHeading destination={destination} />
        {missingHouseNumber ? (
          <Banner
            message={t('destination.missingHouseNumber', { houseNumber: missingHouseNumber })}
          />
        ) : null}
      </Section>
      <FavoriteChips destination={destination} />
      {renderParking?.(destination)}
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { height: 200 },
  summary: { paddingTop: SPACING.lg },
});
