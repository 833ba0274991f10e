export { startPushRegistration } from './push-registration';
