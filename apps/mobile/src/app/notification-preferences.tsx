export { NotificationPreferencesScreen as default } from '../features/notification-preferences';
