export { VehiclesScreen as default } from '../../features/parking';
