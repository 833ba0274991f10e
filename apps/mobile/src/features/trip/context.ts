import { createRequiredContext } from '../../hooks/create-required-context';
import type { createTripService } from './service/trip-service';

export const [TripContext, useTripService] =
  createRequiredContext<Awaited<ReturnType<typeof createTripService>>>('TripContext');
