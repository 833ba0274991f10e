import { useLocalSearchParams } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../hooks/use-runtime';
import { EmptyState, QueryStatus, Screen } from '../../../ui';
import { usePlaceQuery } from '../hooks/use-place-query';
import { PlaceDetail, type PlaceDetailSlots } from './place-detail';

export function PlaceScreen(slots: PlaceDetailSlots) {
  const { t } = useTranslation('places');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { publicData } = useRuntime();
  const query = usePlaceQuery(['place', id], async (places) => {
    const place = await places.getPlace(id);
    if (place) return place;
    // The `id` from a notification or a link can be newer than the replica.
    await publicData.places.synchronizeData();
    return places.getPlace(id);
  });

  if (query.data) return <PlaceDetail place={query.data} {...slots} />;
  return (
    <Screen title={t('detail.title')}>
      <QueryStatus
        queries={[query]}
        emptyState={
          <EmptyState
            icon={MapPinOff}
            title={t('detail.missing')}
            message={t('detail.missingHint')}
          />
        }
      />
    </Screen>
  );
}
