export { BluetoothHelpScreen } from './links/bluetooth-help-screen';
export { EndDriveLink, StartDriveLink } from './links/drive-links';
export { useShortcuts } from './links/use-shortcuts';
export { NavigateButton } from './navigate/navigate-button';
export { TripOfferCard } from './trip-offer-card';
export { TripSettingsScreen } from './trip-settings-screen';
