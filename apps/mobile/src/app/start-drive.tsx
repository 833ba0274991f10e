export { StartDriveLink as default } from '../features/trip';
