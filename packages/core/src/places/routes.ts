import { defineFeedRoute } from '../feeds';
import { placeSchema } from './place';

export const placeRoutes = {
  listChanges: defineFeedRoute('places', 'public', placeSchema),
};
