import { getFormatter } from '@guide/core/format';
import { getEndPushTimeMs } from '@guide/core/parking';
import { DAY_MS, formatTimestamp, SECOND_MS, timestampSchema, type Clock } from '@guide/core/time';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Transaction } from '../../infrastructure/database';
import { cancelJob, defineJob, enqueueJob } from '../../infrastructure/jobs';
import { sendPushToDevice, type PushContent } from '../push';
import { parkingSessions } from './tables';

/** After this delay the device has shown its local reminders, and may have a new session. */
const TTL_SECONDS = 600;
/** The app plans at most a day ahead, so a larger offset indicates clock skew. */
const MAX_SCHEDULING_DISTANCE_MS = 2 * DAY_MS;

/** The text has no plate, because it passes through the push services. */
function createTexts(plannedEndAt: string): PushContent['texts'] {
  const time = getFormatter('hu').formatTime(Date.parse(plannedEndAt));
  return {
    en: {
      title: 'Have you stopped your parking?',
      body: `It was planned until ${time}, and we have no record of a STOP.`,
    },
    hu: {
      title: 'Leállítottad a parkolást?',
      body: `${time}-ig terveztél parkolni, és nem tudunk róla, hogy elment volna a STOP.`,
    },
  };
}

export const endPushJob = defineJob({
  name: 'send-parking-end-push',
  payloadSchema: z.object({ pushKey: z.uuid(), dueAt: timestampSchema }),
  priority: -10,
  async runJob({ pushKey, dueAt }, context) {
    const dueAtMs = Date.parse(dueAt);
    if (context.clock.getTimeMs() > dueAtMs + TTL_SECONDS * SECOND_MS) return;

    // The push is recorded before it is sent: a retry may lose it, but never repeats it.
    const session = await context.database.transaction(async (transaction) => {
      const isSession = eq(parkingSessions.pushKey, pushKey);
      const [row] = await transaction.select().from(parkingSessions).where(isSession).for('update');
      if (!row || row.sentPushDueAt === dueAt || getEndPushTimeMs(row.record) !== dueAtMs) return;
      await transaction.update(parkingSessions).set({ sentPushDueAt: dueAt }).where(isSession);
      return row;
    });
    if (!session?.deviceId || !session.record.plannedEndAt) return;

    await sendPushToDevice(
      {
        userId: session.userId,
        deviceId: session.deviceId,
        channel: 'parking',
        path: `/parking?stop=${session.id}`,
        collapseId: `parking-end-${session.id}`,
        ttlSeconds: TTL_SECONDS,
        texts: createTexts(session.record.plannedEndAt),
      },
      context,
    );
  },
});

/** Schedules, moves or cancels the push of a stored session. */
export function updateEndPush(
  transaction: Transaction,
  { pushKey, record }: typeof parkingSessions.$inferSelect,
  clock: Clock,
): Promise<void> {
  const jobKey = `parking-end:${pushKey}`;
  const dueAtMs = getEndPushTimeMs(record);
  if (dueAtMs === null || Math.abs(dueAtMs - clock.getTimeMs()) > MAX_SCHEDULING_DISTANCE_MS) {
    return cancelJob(transaction, jobKey);
  }
  const dueAt = formatTimestamp(dueAtMs);
  return enqueueJob(transaction, endPushJob, { pushKey, dueAt }, { runAt: dueAt, jobKey });
}
