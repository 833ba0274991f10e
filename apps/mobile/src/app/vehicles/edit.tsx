export { VehicleFormScreen as default } from '../../features/parking';
