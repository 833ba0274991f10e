export { CarDetails } from './car-details';
export { NavigateToCarButton } from './navigate-to-car-button';
export { ParkedCarButton } from './parked-car-button';
export { ParkedCarScreen } from './parked-car-screen';
export { useCarDistance, useParkedCarMarker } from './use-parked-car';
