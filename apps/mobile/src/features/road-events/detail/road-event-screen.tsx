import { getProblemCode } from '@guide/core/api';
import { roadEventRoutes } from '@guide/core/contracts/road-events';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../hooks/use-runtime';
import { EmptyState, QueryStatus, Screen } from '../../../ui';
import { useLocalRoadEvent } from '../use-local-road-event';
import { RoadEventDetails } from './road-event-details';

export function RoadEventScreen({ eventId: requestedId }: { eventId: string }) {
  const { t } = useTranslation(['roadEvents', 'common']);
  const { api } = useRuntime();
  const { eventId, event: localEvent } = useLocalRoadEvent(requestedId);
  // The id in a shared link can belong to an ended event, or be newer than the replica.
  const query = useQuery({
    queryKey: ['road-event', eventId],
    queryFn: () => api.request(roadEventRoutes.getEvent, { params: { id: eventId } }),
    enabled: !localEvent,
    meta: { isPublic: true },
  });

  const event = localEvent ?? (query.isError ? undefined : query.data?.event);
  if (event) return <RoadEventDetails event={event} requestedId={requestedId} />;
  return (
    <Screen title={t('detail.title')}>
      {getProblemCode(query.error) === 'not-found' ? (
        <EmptyState
          icon={MapPinOff}
          title={t('detail.removed')}
          message={t('detail.notFoundHint')}
          action={{ label: t('common:notFound.openMap'), onPress: () => router.dismissTo('/') }}
        />
      ) : (
        <QueryStatus queries={[query]} />
      )}
    </Screen>
  );
}
