export { getStopPath, getZonePath } from './parking-paths';
export { createParkingService, type ParkingService } from './service/parking-service';
