export { createPreferenceService, type PreferenceService } from './preference-service';
