export { ParkingHistoryScreen as default } from '../features/parking';
