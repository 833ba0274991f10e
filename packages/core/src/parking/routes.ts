import { swappedDaySchema } from '../calendar';
import { defineFeedRoute } from '../feeds';
import { parkingZoneSchema } from './parking-zone';

export const parkingRoutes = {
  listZoneChanges: defineFeedRoute('parking-zones', 'public', parkingZoneSchema),
  listSwappedDayChanges: defineFeedRoute('swapped-days', 'public', swappedDaySchema),
};
