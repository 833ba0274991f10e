export { createPreferenceService, type PreferenceService } from './preference-service';
export { startPushRegistration } from './push-registration';
