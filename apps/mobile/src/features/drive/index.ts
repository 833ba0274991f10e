export { DriveScreen } from './drive-screen';
export { useIsDriveActive } from './use-is-drive-active';
