import { submissionRoutes } from '@guide/core/contracts/submissions';
import { submissionSchema } from '@guide/core/submissions';
import { z } from 'zod';
import type { OutboxEntry } from '../../../sync/outbox';

export const queuedSubmissionSchema = submissionRoutes.createSubmission.body.extend({
  ...submissionSchema.pick({ title: true, createdAt: true }).shape,
  /** The entry sends a withdrawal instead, since an earlier attempt may have reached the server. */
  isWithdrawn: z.boolean().optional(),
});
export type QueuedSubmission = z.infer<typeof queuedSubmissionSchema>;

export interface SubmissionQueueState {
  /** The submissions that are unsent or that the server rejected, oldest first. */
  entries: OutboxEntry<QueuedSubmission>[];
  /** The submissions that a pending entry replaces or withdraws. */
  supersededIds: string[];
}

export function listSupersededIds({ id, replacesId, isWithdrawn }: QueuedSubmission): string[] {
  return [isWithdrawn ? id : undefined, replacesId].filter((value) => value !== undefined);
}

export function computeQueueState(entries: OutboxEntry<QueuedSubmission>[]): SubmissionQueueState {
  return {
    entries: entries.filter(({ payload }) => !payload.isWithdrawn),
    supersededIds: entries
      .filter(({ rejectionCode }) => rejectionCode === null)
      .flatMap(({ payload }) => listSupersededIds(payload)),
  };
}
