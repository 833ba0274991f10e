export { createRoadEventService, type RoadEventService } from './road-event-service';
