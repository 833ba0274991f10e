export { createPreferenceService } from './preference-service';
export { startPushRegistration } from './push-registration';
