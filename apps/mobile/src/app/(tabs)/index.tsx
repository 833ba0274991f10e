import { HomeScreen } from '../../features/map';
import { OnboardingScreen, useIsOnboardingVisible } from '../../features/onboarding';

export default function HomeRoute() {
  return useIsOnboardingVisible() ? <OnboardingScreen /> : <HomeScreen />;
}
