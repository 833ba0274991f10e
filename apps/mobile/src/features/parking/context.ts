import { createRequiredContext } from '../../hooks/create-required-context';
import type { createParkingService } from './service/parking-service';

export const [ParkingContext, useParkingService] =
  createRequiredContext<Awaited<ReturnType<typeof createParkingService>>>('ParkingContext');
