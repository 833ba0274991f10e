import { createRequiredContext } from '../../hooks/create-required-context';
import type { createSubmissionService } from './service/submission-service';

export const [SubmissionContext, useSubmissionService] =
  createRequiredContext<Awaited<ReturnType<typeof createSubmissionService>>>('SubmissionContext');
