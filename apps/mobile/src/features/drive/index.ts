export { DriveSettingsRow } from './components/drive-settings-row';
export { SoundTest } from './components/sound-test';
export { DriveScreen } from './drive-screen';
export { useDriveStartFlow } from './use-drive-start';
export { useIsDriveActive } from './use-is-drive-active';
