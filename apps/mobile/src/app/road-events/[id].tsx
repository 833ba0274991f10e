import { useLocalSearchParams } from 'expo-router';
import { RoadEventScreen } from '../../features/road-events';

export default function RoadEventRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RoadEventScreen eventId={id} />;
}
