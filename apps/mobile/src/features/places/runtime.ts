export { createPlacesService, type PlacesService } from './places-service';
export { placeTable } from './storage/place-table';
