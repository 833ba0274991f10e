import { createRequiredContext } from '../../hooks/create-required-context';
import type { ParkedCarService } from './parked-car-service';

export const [ParkedCarContext, useParkedCarService] =
  createRequiredContext<ParkedCarService>('ParkedCarContext');
