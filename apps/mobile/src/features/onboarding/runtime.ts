export { createOnboardingService } from './onboarding-service';
