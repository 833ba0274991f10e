export { RunningParkingBar } from './active/running-parking-bar';
export { useParkingStopOffer } from './active/use-parking-stop-offer';
export { ParkingHistoryScreen } from './history/parking-history-screen';
export { useZoneOverlay } from './map/use-zone-overlay';
export { ParkingNearby } from './nearby/parking-nearby';
export { ParkingScreen } from './parking-screen';
export { VehicleFormScreen } from './vehicles/vehicle-form-screen';
export { VehiclesScreen } from './vehicles/vehicles-screen';
