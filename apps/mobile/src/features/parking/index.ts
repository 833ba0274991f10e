export { RunningParkingBar } from './active/running-parking-bar';
export { useParkedCarMarker } from './active/use-parked-car-marker';
export { useParkingStopOffer } from './active/use-parking-stop-offer';
export { ParkingHistoryScreen } from './history/parking-history-screen';
export { ParkingScreen } from './parking-screen';
export { VehicleFormScreen } from './vehicles/vehicle-form-screen';
export { VehiclesScreen } from './vehicles/vehicles-screen';
