export { NotificationPreferencesScreen } from './notification-preferences-screen';
