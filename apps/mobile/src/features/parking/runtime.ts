export { getStopPath, PARKING_PATH } from './parking-paths';
export { createParkingService, type ParkingService } from './service/parking-service';
