import type { ManagedPlace } from '@guide/core/contracts/places';
import { router } from 'expo-router';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryStatus, Screen } from '../../ui';
import { useOwnPlaces } from '../submissions';

interface OwnPlaceLoaderProps {
  placeId: string;
  children: (managedPlace: ManagedPlace) => ReactNode;
}

export function OwnPlaceLoader({ placeId, children }: OwnPlaceLoaderProps) {
  const { t } = useTranslation('business');
  const query = useOwnPlaces();
  const managedPlace = query.data?.find(({ place }) => place.id === placeId);
  if (managedPlace) return children(managedPlace);
  return (
    <Screen title={t('title')}>
      <QueryStatus
        queries={[query]}
        emptyState={
          <EmptyState
            icon={Store}
            title={t('shop.notOwned')}
            action={{ label: t('title'), onPress: () => router.dismissTo('/business') }}
          />
        }
      />
    </Screen>
  );
}
