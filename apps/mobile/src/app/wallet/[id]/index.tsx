import { useLocalSearchParams } from 'expo-router';
import { CardScreen } from '../../../features/wallet';

export default function CardRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CardScreen key={id} initialCardId={id} />;
}
