export { createParkedCarService, type ParkedCarService } from './parked-car-service';
