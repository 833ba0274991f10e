import { eq } from 'drizzle-orm';
import type { ServerModule } from '../../server-module';
import { getPreferences } from './preferences';
import { devices, queuedPushes } from './tables';

export const accountHooks: ServerModule = {
  exportAccountData: async (userId, { database }) => ({
    notificationPreferences: await getPreferences(database, userId),
    devices: await database
      .select({ id: devices.id, pushToken: devices.pushToken })
      .from(devices)
      .where(eq(devices.userId, userId)),
  }),
  // `sendQueuedPushJob` locks its row during a send. The cascade would wait for it under feed locks.
  async deleteAccountData(transaction, userId) {
    await transaction.delete(queuedPushes).where(eq(queuedPushes.userId, userId));
  },
};
