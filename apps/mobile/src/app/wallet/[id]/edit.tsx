import { useLocalSearchParams } from 'expo-router';
import { EditCardScreen } from '../../../features/wallet';

export default function EditCardRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditCardScreen cardId={id} />;
}
