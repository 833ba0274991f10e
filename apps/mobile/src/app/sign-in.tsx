import { useLocalSearchParams } from 'expo-router';
import { SignInScreen } from '../features/account';

export default function SignInRoute() {
  const { reason } = useLocalSearchParams<{ reason?: string }>();
  return <SignInScreen isSessionExpired={reason === 'expired'} />;
}
