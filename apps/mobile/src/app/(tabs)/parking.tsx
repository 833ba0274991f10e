export { ParkingScreen as default } from '../../features/parking';
