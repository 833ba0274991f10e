export { EndDriveLink as default } from '../features/trip';
