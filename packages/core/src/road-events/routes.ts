import { defineFeedRoute } from '../feeds';
import { roadEventSchema } from './road-event';

export const roadEventRoutes = {
  listChanges: defineFeedRoute('road-events', 'public', roadEventSchema),
};
