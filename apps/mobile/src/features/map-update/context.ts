import { createRequiredContext } from '../../hooks/create-required-context';
import type { MapUpdateService } from './map-update-service';

export const [MapUpdateContext, useMapUpdateService] =
  createRequiredContext<MapUpdateService>('MapUpdateContext');
