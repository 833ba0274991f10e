export { createParkingService } from './service/parking-service';
