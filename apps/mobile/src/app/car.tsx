export { ParkedCarScreen as default } from '../features/parked-car';
