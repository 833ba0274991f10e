export { createTripService } from './service/trip-service';
