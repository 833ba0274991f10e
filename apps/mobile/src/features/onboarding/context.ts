import { createRequiredContext } from '../../hooks/create-required-context';
import type { OnboardingService } from './onboarding-service';

export const [OnboardingContext, useOnboardingService] =
  createRequiredContext<OnboardingService>('OnboardingContext');
