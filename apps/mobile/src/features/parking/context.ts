import { createRequiredContext } from '../../hooks/create-required-context';
import type { ParkingService } from './service/parking-service';

export const [ParkingContext, useParkingService] =
  createRequiredContext<ParkingService>('ParkingContext');
