import { useLocalSearchParams } from 'expo-router';
import { ReportScreen } from '../features/road-events';

export default function ReportRoute() {
  const { reportId } = useLocalSearchParams<{ reportId?: string }>();
  return <ReportScreen key={reportId} reportId={reportId} />;
}
