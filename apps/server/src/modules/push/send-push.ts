import { PUSH_ID_PREFIX } from '@guide/core/notifications';
import type { PromotionCategory } from '@guide/core/promotions';
import type { Language } from '@guide/core/text';
import { formatTimestamp } from '@guide/core/time';
import { and, arrayContains, eq, gt, inArray, sql, type SQL } from 'drizzle-orm';
import { isAnyOf, type SqlExecutor, type Transaction } from '../../infrastructure/database';
import type {
  PushMessage,
  PushReceipt,
  PushText,
  PushTicket,
} from '../../infrastructure/push/push-gateway';
import type { ServerContext } from '../../server-module';
import { userView } from '../accounts';
import { devices, notificationPreferences, pushTickets } from './tables';

export interface PushContent extends Omit<PushMessage, 'pushToken' | keyof PushText> {
  texts: Record<Language, PushText>;
}

interface Recipient {
  deviceId: string;
  pushToken: string;
  language: Language;
}

export function selectRecipients(executor: SqlExecutor, condition: SQL | undefined) {
  return executor
    .select({ deviceId: devices.id, pushToken: devices.pushToken, language: userView.language })
    .from(devices)
    .innerJoin(userView, eq(userView.id, devices.userId))
    .leftJoin(notificationPreferences, eq(notificationPreferences.userId, devices.userId))
    .where(condition);
}

/** Returns the next devices, in id order, whose member has opted in to `category` at this moment. */
export function listSubscribers(
  executor: SqlExecutor,
  page: { category: PromotionCategory; afterDeviceId: string; maxCount: number },
): Promise<Recipient[]> {
  const isSubscribed = arrayContains(notificationPreferences.promoCategories, [page.category]);
  return selectRecipients(executor, and(isSubscribed, gt(devices.id, page.afterDeviceId)))
    .orderBy(devices.id)
    .limit(page.maxCount);
}

/** Counts the members of `deviceIds` who have no device in the pages up to `afterDeviceId`. */
export async function countNewRecipients(
  executor: SqlExecutor,
  deviceIds: string[],
  afterDeviceId: string,
): Promise<number> {
  const { id, userId } = devices;
  const userIds = executor.select({ userId }).from(devices).where(isAnyOf(id, deviceIds));
  const rows = await executor
    .select({ userId })
    .from(devices)
    .where(inArray(userId, userIds))
    .groupBy(userId)
    .having(sql`bool_and(${gt(id, afterDeviceId)})`);
  return rows.length;
}

/** Deletes the registrations that the gateway reports as invalid, and logs the other failures. */
export async function handlePushFailures(
  executor: SqlExecutor,
  results: { pushToken: string; result?: PushTicket | PushReceipt }[],
  { logger }: ServerContext,
): Promise<void> {
  const invalidTokens = results.flatMap(({ pushToken, result }) =>
    result?.status === 'unregistered' ? pushToken : [],
  );
  if (invalidTokens.length > 0)
    await executor.delete(devices).where(isAnyOf(devices.pushToken, invalidTokens));

  const errorCodes = results.flatMap(({ result }) =>
    result?.status === 'failed' ? result.errorCode : [],
  );
  if (errorCodes.length > 0) {
    logger.warn(
      { failureCount: errorCodes.length, errorCodes: [...new Set(errorCodes)] },
      'Push messages failed',
    );
  }
}

/** Resolves to the devices whose message the gateway accepted. */
export async function sendPush(
  transaction: Transaction,
  recipients: readonly Recipient[],
  { texts, ...options }: PushContent,
  context: ServerContext,
): Promise<string[]> {
  if (recipients.length === 0) return [];
  // The gateway's retries can outlast the pool's timeout.
  await transaction.execute(sql`SET LOCAL idle_in_transaction_session_timeout = '3min'`);
  const collapseId = PUSH_ID_PREFIX + options.collapseId;
  const tickets = await context.gateways.push.sendMessages(
    recipients.map(({ pushToken, language }) => ({
      ...options,
      ...texts[language],
      collapseId,
      pushToken,
    })),
  );
  const results = recipients.map((recipient, index) => ({ ...recipient, result: tickets[index] }));
  await handlePushFailures(transaction, results, context);

  // A device may have signed out during the request, and its ticket would violate the foreign key.
  const remainingDevices = await transaction
    .select({ id: devices.id })
    .from(devices)
    .where(
      isAnyOf(
        devices.pushToken,
        recipients.map(({ pushToken }) => pushToken),
      ),
    )
    .for('key share');
  const remainingIds = new Set(remainingDevices.map(({ id }) => id));
  const createdAt = formatTimestamp(context.clock.getTimeMs());
  const ticketRows = results.flatMap(({ deviceId, result }) =>
    result?.status === 'accepted' && remainingIds.has(deviceId)
      ? { id: result.ticketId, deviceId, createdAt }
      : [],
  );
  if (ticketRows.length > 0) await transaction.insert(pushTickets).values(ticketRows);
  return ticketRows.map(({ deviceId }) => deviceId);
}

/** Sends at once, for a caller that is itself a job. An unregistered device receives nothing. */
export function sendPushToDevice(
  { userId, deviceId, ...content }: PushContent & { userId: string; deviceId: string },
  context: ServerContext,
): Promise<void> {
  return context.database.transaction(async (transaction) => {
    const recipients = await selectRecipients(
      transaction,
      and(eq(devices.id, deviceId), eq(devices.userId, userId)),
    );
    await sendPush(transaction, recipients, content, context);
  });
}
