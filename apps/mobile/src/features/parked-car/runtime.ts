export {
  createParkedCarService,
  type ParkedCar,
  type ParkedCarService,
} from './parked-car-service';
