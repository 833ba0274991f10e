import { usePathname } from 'expo-router';
import { useLayoutEffect } from 'react';
import { useStore } from 'zustand';
import { useIsDriveActive } from '../drive';
import { useUnresolvedSession } from '../parking';
import { useOnboardingService } from './context';

/** The onboarding replaces only the home screen, so every other route opens as usual. */
export function useIsOnboardingVisible(): boolean {
  return useStore(useOnboardingService().store, (state) => state.isVisible);
}

/** Postpones the onboarding for a user who has arrived by a link, is driving or has parked. */
export function OnboardingGuard(): null {
  const { postponeOnboarding } = useOnboardingService();
  const pathname = usePathname();
  const isDriveActive = useIsDriveActive();
  const session = useUnresolvedSession();
  const shouldPostpone = pathname !== '/' || isDriveActive || session !== null;
  useLayoutEffect(() => {
    if (shouldPostpone) postponeOnboarding();
  }, [postponeOnboarding, shouldPostpone]);
  return null;
}
