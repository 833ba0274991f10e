export { createMapUpdateService } from './map-update-service';
