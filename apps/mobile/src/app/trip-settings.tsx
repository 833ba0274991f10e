export { TripSettingsScreen as default } from '../features/trip';
