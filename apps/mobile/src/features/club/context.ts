import { createRequiredContext } from '../../hooks/create-required-context';
import type { createCardRequestService } from './card-request-service';

export const [CardRequestContext, useCardRequestService] =
  createRequiredContext<Awaited<ReturnType<typeof createCardRequestService>>>('CardRequestContext');
