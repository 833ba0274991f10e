export { BluetoothHelpScreen as default } from '../features/trip';
