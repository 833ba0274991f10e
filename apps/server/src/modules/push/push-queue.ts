import { randomUUID } from 'node:crypto';
import { DAY_MS, formatTimestamp, MINUTE_MS, SECOND_MS, type Clock } from '@guide/core/time';
import { eq, lte } from 'drizzle-orm';
import { z } from 'zod';
import type { SqlExecutor, Transaction } from '../../infrastructure/database';
import { defineCronJob, defineJob, enqueueJob } from '../../infrastructure/jobs';
import { selectRecipients, sendPush, type PushContent } from './send-push';
import { devices, queuedPushes } from './tables';

const MESSAGE_LIFETIME_MS = 2 * DAY_MS;
const DELIVERY_LEASE_MS = 2 * MINUTE_MS;

export const sendQueuedPushJob = defineJob({
  name: 'send-queued-push',
  payloadSchema: z.object({ id: z.uuid() }),
  maxAttemptCount: 5,
  runJob: ({ id }, context) =>
    context.database.transaction(async (transaction) => {
      const [push] = await transaction
        .delete(queuedPushes)
        .where(eq(queuedPushes.id, id))
        .returning();
      if (!push) return;
      const recipients = await selectRecipients(transaction, eq(devices.userId, push.userId));
      await sendPush(transaction, recipients, push.content, context);
    }),
});

function enqueueDelivery(executor: SqlExecutor, id: string): Promise<void> {
  return enqueueJob(executor, sendQueuedPushJob, { id }, { jobKey: `push:${id}` });
}

/** Queues a message to every device of a member. It is sent only if `transaction` commits. */
export async function enqueuePush(
  transaction: Transaction,
  { userId, ...message }: Pick<PushContent, 'channel' | 'path' | 'texts'> & { userId: string },
  clock: Clock,
): Promise<void> {
  const id = randomUUID();
  await transaction.insert(queuedPushes).values({
    id,
    userId,
    content: { ...message, collapseId: id, ttlSeconds: MESSAGE_LIFETIME_MS / SECOND_MS },
    createdAt: formatTimestamp(clock.getTimeMs()),
  });
  await enqueueDelivery(transaction, id);
}

/** The job queue keeps the job of a killed worker locked for four hours, so this replaces it. */
export const requeuePushesJob = defineCronJob(
  'requeue-pushes',
  '*/5 * * * *',
  async ({ database, clock }) => {
    const isOlderThan = (ageMs: number) =>
      lte(queuedPushes.createdAt, formatTimestamp(clock.getTimeMs() - ageMs));
    await database.delete(queuedPushes).where(isOlderThan(MESSAGE_LIFETIME_MS));
    const rows = await database
      .select({ id: queuedPushes.id })
      .from(queuedPushes)
      .where(isOlderThan(DELIVERY_LEASE_MS));
    for (const { id } of rows) await enqueueDelivery(database, id);
  },
);
