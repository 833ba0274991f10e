import { createRequiredContext } from '../../hooks/create-required-context';
import type { createPreferenceService } from './preference-service';

export const [PreferenceContext, usePreferenceService] =
  createRequiredContext<Awaited<ReturnType<typeof createPreferenceService>>>('PreferenceContext');
