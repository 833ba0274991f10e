import { DAY_MS, formatTimestamp, MINUTE_MS } from '@guide/core/time';
import { and, eq, gt, lte } from 'drizzle-orm';
import { isAnyOf } from '../../infrastructure/database';
import { defineCronJob } from '../../infrastructure/jobs';
import { handlePushFailures } from './send-push';
import { devices, pushTickets } from './tables';

/** Expo provides a receipt within 15 minutes, and retains it for a day. */
const RECEIPT_DELAY_MS = 15 * MINUTE_MS;
const RECEIPT_LIFETIME_MS = DAY_MS;
const TICKET_BATCH_SIZE = 900;

export const readReceiptsJob = defineCronJob(
  'read-push-receipts',
  '*/15 * * * *',
  async (context) => {
    const { database, clock, gateways } = context;
    const isOlderThan = (ageMs: number) =>
      lte(pushTickets.createdAt, formatTimestamp(clock.getTimeMs() - ageMs));

    let afterTicketId: string | undefined = '';
    while (afterTicketId !== undefined) {
      const tickets: { id: string; pushToken: string }[] = await database
        .select({ id: pushTickets.id, pushToken: devices.pushToken })
        .from(pushTickets)
        .innerJoin(devices, eq(devices.id, pushTickets.deviceId))
        .where(and(isOlderThan(RECEIPT_DELAY_MS), gt(pushTickets.id, afterTicketId)))
        .orderBy(pushTickets.id)
        .limit(TICKET_BATCH_SIZE);
      const receipts = await gateways.push.getReceipts(tickets.map(({ id }) => id));
      const results = tickets.map(({ id, pushToken }) => ({ pushToken, result: receipts.get(id) }));
      await handlePushFailures(database, results, context);
      await database.delete(pushTickets).where(isAnyOf(pushTickets.id, [...receipts.keys()]));
      afterTicketId = tickets[TICKET_BATCH_SIZE - 1]?.id;
    }
    await database.delete(pushTickets).where(isOlderThan(RECEIPT_LIFETIME_MS));
  },
);
