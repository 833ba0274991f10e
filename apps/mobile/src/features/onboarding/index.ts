export { OnboardingScreen } from './onboarding-screen';
export { OnboardingGuard, useIsOnboardingVisible } from './onboarding-visibility';
