import { eq } from 'drizzle-orm';
import type { ServerModule } from '../../server-module';
import { requeuePushesJob, sendQueuedPushJob } from './push-queue';
import { readReceiptsJob } from './read-receipts-job';
import { getPreferences } from './preferences';
import { registerPushRoutes } from './routes';
import { devices, queuedPushes } from './tables';

export { enqueuePush } from './push-queue';
export { listSubscribers, sendPush, sendPushToDevice, type PushContent } from './send-push';

export const pushModule: ServerModule = {
  registerRoutes: registerPushRoutes,
  jobs: [sendQueuedPushJob, requeuePushesJob, readReceiptsJob],
  exportAccountData: async (userId, { database }) => ({
    notificationPreferences: await getPreferences(database, userId),
    devices: await database
      .select({ id: devices.id, pushToken: devices.pushToken })
      .from(devices)
      .where(eq(devices.userId, userId)),
  }),
  /** Waits for a message in flight now. The cascade would wait while the feeds are locked. */
  async deleteAccountData(transaction, userId) {
    await transaction.delete(queuedPushes).where(eq(queuedPushes.userId, userId));
  },
};
