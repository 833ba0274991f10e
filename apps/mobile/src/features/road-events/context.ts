import { createRequiredContext } from '../../hooks/create-required-context';
import type { RoadEventService } from './road-event-service';

export const [RoadEventContext, useRoadEventService] =
  createRequiredContext<RoadEventService>('RoadEventContext');
